import { create } from "zustand";

/** A queue of `{ id, Content, props, resolve }`. Only the first dialog is visible. */
export const useDialogStore = create(() => ({ dialogs: [] }));

let nextDialogId = 1;

/** Resolves with the value that `Content` passes to its `onClose` prop, or with null when it is dismissed. */
export function openDialog(Content, props) {
  return new Promise((resolve) => {
    const dialog = { id: nextDialogId++, Content, props, resolve };
    useDialogStore.setState(({ dialogs }) => ({ dialogs: [...dialogs, dialog] }));
  });
}

export function closeDialog(dialog, value) {
  useDialogStore.setState(({ dialogs }) => ({ dialogs: dialogs.filter(({ id }) => id !== dialog.id) }));
  dialog.resolve(value);
}

export function resetDialogs() {
  useDialogStore.setState({ dialogs: [] });
}
