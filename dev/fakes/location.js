import { createListenerSet } from "./listenerSet";

const PLAYBACK_INTERVAL_MS = 120;

/** Location from scripted walks. With `isAutoPlaying`, starting a watch plays the selected walk fix by fix. */
export function createFakeLocation({ clock, permissions, walkScripts = {}, isAutoPlaying = false }) {
  const watchers = createListenerSet();
  const errorListeners = createListenerSet();
  let hasServicesEnabled = true;
  let selectedWalkName = Object.keys(walkScripts)[0];
  let playbackTimer;

  function createWalkFixes(walkName) {
    if (!walkScripts[walkName]) {
      throw new Error(`walkName must be one of ${Object.keys(walkScripts)}, received ${walkName}`);
    }
    return walkScripts[walkName].createFixes(clock.now().getTime());
  }

  function startPlayback() {
    const fixes = createWalkFixes(selectedWalkName);
    clearInterval(playbackTimer);
    playbackTimer = setInterval(() => {
      if (fixes.length === 0 || watchers.getCount() === 0) clearInterval(playbackTimer);
      else watchers.emit(fixes.shift());
    }, PLAYBACK_INTERVAL_MS);
  }

  const emitFixes = (fixes) => fixes.forEach(watchers.emit);

  return {
    adapter: {
      async requestPermission() {
        const permission = permissions.requestPermission("location");
        return { ...permission, isPrecise: permission.status === "granted" && !permissions.isApproximate("location") };
      },
      hasServicesEnabled: async () => hasServicesEnabled,
      async watchFixes(onFix, onError) {
        if (permissions.getPermission("location").status !== "granted") throw new Error("Location is not permitted");
        const removers = [watchers.subscribe(onFix), errorListeners.subscribe(endWatch)];
        const unsubscribe = () => removers.forEach((removeListener) => removeListener());
        function endWatch(error) {
          unsubscribe();
          onError?.(error);
        }
        if (isAutoPlaying) startPlayback();
        return unsubscribe;
      },
    },
    controls: {
      emitFixes,
      playWalk(walkName = selectedWalkName) {
        selectedWalkName = walkName;
        if (isAutoPlaying) startPlayback();
        else emitFixes(createWalkFixes(walkName));
      },
      setLocationServicesEnabled(isEnabled) {
        hasServicesEnabled = isEnabled;
        if (!isEnabled) errorListeners.emit(new Error("Location services are disabled"));
      },
    },
  };
}
