import { createFakeClock } from "./clock";
import { createFakeImages } from "./images";
import { instrumentDevice } from "./instrumentDevice";
import { createListenerSet } from "./listenerSet";
import { createFakeLocation } from "./location";
import { createFakeNotifications } from "./notifications";
import { createFakeOutputs } from "./outputs";
import { createFakePermissions } from "./permissions";
import { createFakePickers } from "./pickers";

/**
 * Builds a device from `adapters` (at least database, files and ids), with a fake for each adapter that is missing.
 * `options` go to the fakes. The result also has `controls`, which the app never uses.
 */
export function createFakeDevice(adapters, options = {}) {
  const { files, ids } = adapters;
  const permissions = createFakePermissions();
  const clock = createFakeClock(options);
  const location = createFakeLocation({ ...options, clock: clock.adapter, permissions });
  const notifications = createFakeNotifications({ clock: clock.adapter, permissions });
  const { controls: pickerControls, ...pickers } = createFakePickers({ ...options, files, ids, permissions });
  const { controls: outputControls, ...outputs } = createFakeOutputs({ ...options, files, ids });
  const appStateListeners = createListenerSet();

  const instrumented = instrumentDevice({
    clock: clock.adapter,
    location: location.adapter,
    notifications: notifications.adapter,
    appState: { subscribe: appStateListeners.subscribe },
    keepAwake: { activate: async () => {}, deactivate: async () => {} },
    images: createFakeImages({ files, ids }),
    ...pickers,
    ...outputs,
    ...adapters,
  });

  return {
    ...instrumented.adapters,
    controls: {
      ...instrumented.controls,
      ...clock.controls,
      ...location.controls,
      ...notifications.controls,
      ...pickerControls,
      ...outputControls,
      setPermission: permissions.setPermission,
      setForeground: appStateListeners.emit,
    },
  };
}
