import { BUSINESS_PROFILE_ID } from "../../database/repositories/businessProfileRepository";
import { getSetting, putSetting } from "../../database/repositories/settingRepository";
import { businessProfileTable } from "../../database/tables";
import { INITIAL_SETUP_VALUES, toProfileColumns } from "../../domain/business/profileForm";
import { seedLibrary } from "../library/seedLibrary";

const DRAFT_KEY = "setupDraft";

/** Returns `{ stepIndex, values }`, where `values` is the form's text as last typed. */
export async function getSetupDraft({ database }) {
  const draft = await database.runQuery((handle) => getSetting(handle, DRAFT_KEY));
  return { stepIndex: draft?.stepIndex ?? 0, values: { ...INITIAL_SETUP_VALUES, ...draft?.values } };
}

export function saveSetupDraft({ database }, { stepIndex, values }) {
  return database.runTransaction((handle) => putSetting(handle, DRAFT_KEY, { stepIndex, values }));
}

/** Creates the profile and seeds the library. `values` is the output of `setupSchema`. */
export function completeSetup(context, { values }) {
  return context.database.runTransaction(async (handle) => {
    await businessProfileTable.insert(handle, { id: BUSINESS_PROFILE_ID, ...toProfileColumns(values) });
    await seedLibrary(handle, { trades: values.trades, unitSystem: values.unitSystem });
    await putSetting(handle, DRAFT_KEY, null);
  });
}
