import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { createFakeDevice } from "../fakes/createFakeDevice";
import { ids } from "../fakes/ids";
import { createNodeDatabase } from "./nodeDatabase";
import { createNodeFiles } from "./nodeFiles";

const undisposedDevices = new Set();

export const createRootDirectory = () => mkdtempSync(join(tmpdir(), "spadework-"));

globalThis.afterAll?.(() => undisposedDevices.forEach((device) => device.controls.dispose()));

/**
 * A device for plain Node: real SQLite and real files in a temporary directory, and fakes for everything else.
 * Under Jest it is disposed after the test file; elsewhere call `controls.dispose()`.
 */
export function createTestDevice({ date, views = {}, walkScripts, rootDirectory = createRootDirectory() } = {}) {
  const database = createNodeDatabase(join(rootDirectory, "spadework.db"));
  const files = createNodeFiles(rootDirectory);
  const device = createFakeDevice(
    { database: database.adapter, files: files.adapter, ids, views },
    { date, walkScripts },
  );

  Object.assign(device.controls, files.controls, {
    dispose() {
      undisposedDevices.delete(device);
      database.closeAll();
      rmSync(rootDirectory, { recursive: true, force: true });
    },
  });
  undisposedDevices.add(device);
  return device;
}
