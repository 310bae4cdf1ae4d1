import { createDevice } from "../src/device/createDevice";
import { createFakeDevice } from "./fakes/createFakeDevice";

/** The real adapters, apart from the clock and location, on a database and files of their own. */
export function createPhoneDevice({ databaseName, ...options }) {
  const { clock, location, ...realAdapters } = createDevice({ databaseName, filesRootName: "dev" });
  return createFakeDevice(realAdapters, options);
}
