import { getRandomValues } from "expo-crypto";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { AppState } from "react-native";
import { v7 as createUuid } from "uuid";

const KEEP_AWAKE_TAG = "spadework";

export const clock = { now: () => new Date() };

// Version 7 ids ascend with time, so that new rows share index pages. Hermes has no global crypto to draw from.
export const ids = { createId: () => createUuid({ random: getRandomValues(new Uint8Array(16)) }) };

export const keepAwake = {
  activate: () => activateKeepAwakeAsync(KEEP_AWAKE_TAG),
  deactivate: () => deactivateKeepAwake(KEEP_AWAKE_TAG),
};

export const appState = {
  /** Calls `listener(isForeground)` on each change. The "inactive" state of iOS, as under a system dialog, is not one. */
  subscribe(listener) {
    let isForeground = AppState.currentState !== "background";
    const subscription = AppState.addEventListener("change", (state) => {
      if (state !== (isForeground ? "background" : "active")) return;
      isForeground = !isForeground;
      listener(isForeground);
    });
    return () => subscription.remove();
  },
};
