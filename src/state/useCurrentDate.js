import { useCallback, useSyncExternalStore } from "react";

import { toDateString } from "../utils/dates";
import { useDevice } from "./DeviceProvider";

const POLL_INTERVAL_MS = 30_000;

/** Returns the local date, and renders again when it changes. */
export function useCurrentDate() {
  const { appState, clock } = useDevice();
  const subscribe = useCallback(
    (listener) => {
      const intervalId = setInterval(listener, POLL_INTERVAL_MS);
      const unsubscribeFromAppState = appState.subscribe(listener);
      return () => {
        clearInterval(intervalId);
        unsubscribeFromAppState();
      };
    },
    [appState],
  );
  return useSyncExternalStore(subscribe, () => toDateString(clock.now()));
}
