import { getSetting, putSetting } from "../../database/repositories/settingRepository";

const FORM_DRAFT_KEY = "formDraft";

/** Returns the `{ routeName, params, values }` of the form that was open with unsaved text, or null. */
export function getFormDraft({ database }) {
  return database.runQuery((handle) => getSetting(handle, FORM_DRAFT_KEY));
}

/** A null `draft` removes the stored one. */
export function saveFormDraft({ database }, { draft }) {
  return database.runTransaction((handle) => putSetting(handle, FORM_DRAFT_KEY, draft));
}
