import { getSetting, putSetting } from "../../database/repositories/settingRepository";

const FORM_DRAFT_KEY = "formDraft";

/**
 * Removes and returns the `{ routeName, params, values }` of the form that was open with unsaved text, or null. The
 * form stores it again once it is open, so a draft that can no longer be opened is tried only once.
 */
export function takeFormDraft({ database }) {
  return database.runTransaction(async (handle) => {
    const draft = await getSetting(handle, FORM_DRAFT_KEY);
    if (draft) await putSetting(handle, FORM_DRAFT_KEY, null);
    return draft;
  });
}

/** A null `draft` removes the stored one. It runs for each typed key, so it refetches no query. */
export function saveFormDraft({ database }, { draft }) {
  return database.runTransaction((handle) => putSetting(handle, FORM_DRAFT_KEY, draft), { notification: "none" });
}
