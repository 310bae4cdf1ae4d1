import { createStore } from "zustand";

import { isFixAccepted, MAX_FIX_COUNT, measureWalk, removeLastSegment } from "../domain/measurement/measureWalk";

const FIX_TIMEOUT_MS = 15_000;

async function requestAccess(location) {
  const { status, isPrecise } = await location.requestPermission();
  // With location services off, iOS reports the permission as denied.
  if (!(await location.hasServicesEnabled())) return "servicesOff";
  if (status !== "granted") return "denied";
  return isPrecise ? "granted" : "approximate";
}

const createWalkState = (fixes) => ({ fixes, walk: measureWalk(fixes) });

/**
 * The store of one visit to the Walk screen. `openSession()` asks for location and returns the function that releases it.
 * The receiver runs from then on, so that it has settled, and delivered any cached fix, before recording starts.
 *
 * access: requesting | granted | denied | approximate | servicesOff | failed
 * signal: searching | usable | poor | lost
 * phase: ready | recording | paused | interrupted | stopped
 * unrecordedFix: the latest fix while not recording, which shows the way back to the end of the line
 */
export function createWalkSession({ appState, keepAwake, links, location }) {
  let activeWatch = null;
  let fixTimeoutId;
  let isRestartPending = false;

  return createStore((set, get) => {
    function restartFixTimer() {
      clearTimeout(fixTimeoutId);
      fixTimeoutId = setTimeout(() => set({ signal: "lost" }), FIX_TIMEOUT_MS);
    }

    function receiveFix(fix) {
      restartFixTimer();
      if (!isFixAccepted(fix)) return set({ signal: "poor" });
      const signal = { signal: "usable", accuracyM: fix.accuracyM };
      if (get().phase !== "recording") return set({ ...signal, unrecordedFix: fix });
      const fixes = [...get().fixes, fix];
      const phase = fixes.length < MAX_FIX_COUNT ? "recording" : "stopped";
      return set({ ...signal, ...createWalkState(fixes), phase, unrecordedFix: null });
    }

    // iOS ends the watch at an error, such as location being turned off in Settings.
    function handleWatchError() {
      isRestartPending = true;
      set({ signal: "lost" });
    }

    function stopWatching() {
      clearTimeout(fixTimeoutId);
      activeWatch?.unsubscribe?.();
      activeWatch = null;
    }

    async function startWatching() {
      stopWatching();
      const watch = {};
      activeWatch = watch;
      set({ access: "requesting" });
      try {
        const access = await requestAccess(location);
        if (activeWatch !== watch) return;
        if (access === "granted") {
          watch.unsubscribe = await location.watchFixes(receiveFix, handleWatchError);
          // The subscription can arrive after the screen has closed.
          if (activeWatch !== watch) return watch.unsubscribe();
          restartFixTimer();
        }
        set({ access });
      } catch {
        if (activeWatch === watch) set({ access: "failed" });
      }
    }

    // Android leaves the foreground for a permission request, so only a return from Settings asks again.
    function handleAppStateChange(isForeground) {
      if (!isForeground && get().phase === "recording") set({ phase: "interrupted" });
      if (isForeground && isRestartPending) {
        isRestartPending = false;
        startWatching();
      }
    }

    return {
      access: "requesting",
      signal: "searching",
      accuracyM: null,
      unrecordedFix: null,
      phase: "ready",
      ...createWalkState([]),
      openSession() {
        const unsubscribe = appState.subscribe(handleAppStateChange);
        // Without keep-awake the walk still works: a screen lock interrupts it.
        keepAwake.activate().catch(() => {});
        startWatching();
        return () => {
          unsubscribe();
          stopWatching();
          keepAwake.deactivate().catch(() => {});
        };
      },
      retryAccess: startWatching,
      openSettings() {
        isRestartPending = true;
        return links.openSettings();
      },
      startRecording: () => set({ phase: "recording" }),
      pauseRecording: () => set({ phase: "paused" }),
      stopRecording: () => set({ phase: "stopped" }),
      // Undo pauses, so that the walk back to the last good point is not recorded.
      undoSegment: () => set({ ...createWalkState(removeLastSegment(get().fixes)), phase: "paused" }),
      resetWalk: () => set({ ...createWalkState([]), phase: "ready" }),
    };
  });
}
