import { createDevice } from "../src/device/createDevice";
import { createFakeDevice } from "./fakes/createFakeDevice";

/** The real adapters, apart from the clock and location, on a database and files of their own. */
export function createPhoneDevice({ databaseName, ...options }) {
  const { clock, location, ...realAdapters } = createDevice({ databaseName, filesRootName: "dev" });
  const device = createFakeDevice(realAdapters, options);

  // The system schedules by the real clock, so a reminder keeps its distance from the fake one.
  const { schedule } = device.notifications;
  device.notifications.schedule = (notification) => {
    const delayMs = notification.fireAt - device.clock.now();
    return schedule({ ...notification, fireAt: new Date(clock.now().getTime() + delayMs) });
  };
  return device;
}
