import { create } from "zustand";

/** Unlike native focus, `lastFocusedFieldId` survives a press on a button. */
export const useFieldFocusStore = create(() => ({ lastFocusedFieldId: null }));

export function recordFieldFocus(fieldId) {
  useFieldFocusStore.setState({ lastFocusedFieldId: fieldId });
}
