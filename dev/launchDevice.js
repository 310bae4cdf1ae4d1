import { Platform } from "react-native";

import { createServiceContext } from "../src/services/createServiceContext";
import { STORED_FILE_DIRECTORY } from "../src/services/files/storeFile";
import { readDevSettings, writeDevSettings } from "./devSettings";
import { WALK_SCRIPTS } from "./fakeLocation";
import { DEFAULT_DATE } from "./fakes/clock";
import { SCENARIOS } from "./sampleData";

// Each module is loaded only where it runs: the phone's native modules throw on import in a browser.
const createDevice =
  Platform.OS === "web"
    ? require("./browser/createBrowserDevice").createBrowserDevice
    : require("./createPhoneDevice").createPhoneDevice;

const openMemoryConnection =
  Platform.OS === "web"
    ? (device) => device.database.openInMemory()
    : () => require("expo-sqlite").openDatabaseAsync(":memory:", { useNewConnection: true });

/** Builds the scenario in memory, which is faster than on disk, and then replaces the stored data with it. */
async function loadScenario(device, scenarioName) {
  await device.files.remove(device.files.getDocumentUri(STORED_FILE_DIRECTORY));
  const memoryConnection = await openMemoryConnection(device);
  const context = await createServiceContext({ ...device, database: { open: async () => memoryConnection } });
  await SCENARIOS[scenarioName](context);

  const liveConnection = await device.database.open();
  await device.database.importDatabase(memoryConnection);
  await liveConnection.closeAsync();
  await memoryConnection.closeAsync();
}

/** Creates the device of the dev entry, with its scenario loaded. `testSettings` is set only by end-to-end tests. */
export async function launchDevice(testSettings) {
  const device = await createDevice({
    databaseName: "spadework-dev.db",
    walkScripts: WALK_SCRIPTS,
    isRunning: true,
    isInteractive: !testSettings,
    isAutoPlaying: !testSettings,
  });

  const settings = (await readDevSettings(device)) ?? { pendingScenario: testSettings?.scenario ?? "sample" };
  if (settings.pendingScenario) {
    await loadScenario(device, settings.pendingScenario);
    await writeDevSettings(device, {});
  }

  device.controls.setDate(settings.date ?? DEFAULT_DATE);
  for (const [name, ...args] of testSettings?.launchControls ?? []) device.controls[name](...args);
  return device;
}
