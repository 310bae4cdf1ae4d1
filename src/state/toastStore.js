import { create } from "zustand";

export const useToastStore = create(() => ({ toast: null }));

/** Replaces the visible toast. With `onUndo` it has an Undo button. */
export function showToast({ message, onUndo }) {
  useToastStore.setState({ toast: { message, onUndo } });
}

export function hideToast() {
  useToastStore.setState({ toast: null });
}
