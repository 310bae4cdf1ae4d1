import { BUSINESS_PROFILE_ID, findBusinessProfile } from "../../database/repositories/businessProfileRepository";
import { businessProfileTable } from "../../database/tables";
import { toProfileColumns } from "../../domain/business/profileForm";
import { seedLibrary } from "../library/seedLibrary";

/** `values` is the output of `profileSchema`. A new unit system adds unpriced library items in its units. */
export function updateBusinessProfile(context, { values }) {
  return context.database.runTransaction(async (handle) => {
    await businessProfileTable.update(handle, BUSINESS_PROFILE_ID, toProfileColumns(values));
    await seedLibrary(handle, { unitSystem: values.unitSystem });
  });
}

/** Stores `values` for the profile's unit system, and keeps those of the other. */
export function updateMaterialDefaults({ database }, { values }) {
  return database.runTransaction(async (handle) => {
    const { materialDefaults, unitSystem } = await findBusinessProfile(handle);
    const changes = { materialDefaults: { ...materialDefaults, [unitSystem]: values } };
    await businessProfileTable.update(handle, BUSINESS_PROFILE_ID, changes);
  });
}
