import { strToU8, unzipSync, zipSync } from "fflate";

import {
  addUndecodedPhoto,
  createArchiveBytes,
  createFilledContext,
  dumpData,
  listCachedFiles,
  restoreArchiveBytes,
  stageArchiveBytes,
} from "../../../dev/testing/backupFixtures";
import { createTestContext } from "../../../dev/testing/createTestContext";
import { createTestCustomer, createTestEstimate } from "../../../dev/testing/fixtures";
import { allocateNumber } from "../../database/repositories/counterRepository";
import { createServiceContext } from "../createServiceContext";
import { deleteCustomer } from "../customers/editCustomer";
import { listCustomers } from "../customers/listCustomers";
import { getBackupStatus } from "./backupStatus";
import { commitRestore } from "./commitRestore";
import { discardStagedRestore } from "./stagingArea";

let source;

beforeEach(async () => {
  source = await createFilledContext();
});

async function restoreOnCleanInstall(bytes) {
  const target = await createTestContext({ profile: null });
  await restoreArchiveBytes(target, bytes);
  return target;
}

test("reproduces every row and file on a clean install", async () => {
  const target = await restoreOnCleanInstall(await createArchiveBytes(source));
  expect(await dumpData(target)).toEqual(await dumpData(source));
});

test("keeps the restored data after the next launch", async () => {
  const target = await restoreOnCleanInstall(await createArchiveBytes(source));
  await target.database.close();
  expect(await dumpData(await createServiceContext(target.device))).toEqual(await dumpData(source));
});

test("a search finds the restored customers, and not those that they replaced", async () => {
  const deletedId = await createTestCustomer(source, { name: "Deleted Lindqvist" });
  await createTestCustomer(source, { name: "Restored Lindqvist" });
  await deleteCustomer(source, { customerId: deletedId });
  const target = await createTestContext();
  await createTestCustomer(target, { name: "Replaced Lindqvist" });

  await restoreArchiveBytes(target, await createArchiveBytes(source));

  expect(await listCustomers(target, { searchText: "lindq", limit: 10 })).toMatchObject([
    { name: "Restored Lindqvist" },
  ]);
});

test("restores a photo that contains zip signatures", async () => {
  const signatures = "PK\x03\x04 PK\x01\x02 PK\x07\x08 PK\x05\x06 PK\x06\x07".repeat(20);
  await addUndecodedPhoto(source, Uint8Array.from([...strToU8(signatures), ...zipSync({ inner: strToU8("zip") })]));
  const target = await restoreOnCleanInstall(await createArchiveBytes(source));
  expect(await dumpData(target)).toEqual(await dumpData(source));
});

test("restores a photo that spans several chunks", async () => {
  await addUndecodedPhoto(
    source,
    Uint8Array.from({ length: 2_500_000 }, (_value, index) => index % 251),
  );
  const target = await restoreOnCleanInstall(await createArchiveBytes(source));
  expect(await dumpData(target)).toEqual(await dumpData(source));
});

test("restores a backup that was unpacked and compressed again", async () => {
  const entries = unzipSync(await createArchiveBytes(source));
  const target = await restoreOnCleanInstall(zipSync({ "files/": new Uint8Array(), ...entries }, { level: 6 }));
  expect(await dumpData(target)).toEqual(await dumpData(source));
});

test("restores a database with another page size", async () => {
  await source.database.runQuery((handle) =>
    handle.exec("PRAGMA journal_mode = DELETE; PRAGMA page_size = 8192; VACUUM"),
  );
  const target = await restoreOnCleanInstall(await createArchiveBytes(source));
  expect(await dumpData(target)).toEqual(await dumpData(source));
});

test("reports the photos that were missing when the backup was made", async () => {
  const { files } = source.device;
  await files.remove(files.getDocumentUri((await addUndecodedPhoto(source, strToU8("lost"))).relativePath));
  expect(await stageArchiveBytes(source, await createArchiveBytes(source))).toMatchObject({ missingFileCount: 1 });
});

test("repairs a current photo that is damaged", async () => {
  const { files } = source.device;
  const uri = files.getDocumentUri((await addUndecodedPhoto(source, strToU8("intact"))).relativePath);
  const bytes = await createArchiveBytes(source);
  await files.writeBytes(uri, strToU8("broken"));
  await restoreArchiveBytes(source, bytes);
  expect(await files.readBytes(uri)).toEqual(strToU8("intact"));
});

test.each(["quote", "invoice"])("never reuses a %s number after restoring an older backup", async (counterName) => {
  const allocateNextNumber = () => source.database.runTransaction((handle) => allocateNumber(handle, counterName));
  const bytes = await createArchiveBytes(source);
  const usedNumber = await allocateNextNumber();
  await restoreArchiveBytes(source, bytes);
  expect(await allocateNextNumber()).toBe(usedNumber + 1);
});

test("removes the files of the replaced data and the staged files", async () => {
  const target = await createFilledContext("Other Co.");
  const { files } = target.device;
  await restoreArchiveBytes(target, await createArchiveBytes(source));
  expect(await files.listFiles(files.getDocumentUri("files"))).toHaveLength(2);
  expect(listCachedFiles(target)).toEqual([]);
});

test("dates the last backup from the restored one", async () => {
  source.device.controls.setDate("2027-03-01");
  const target = await restoreOnCleanInstall(await createArchiveBytes(source));
  expect((await getBackupStatus(target)).description).toBe("Last backup: Mar 1, 2027");
});

test("notifies subscribers, which refresh screens and rebuild reminders", async () => {
  const listener = jest.fn();
  source.database.subscribe(listener);
  await restoreArchiveBytes(source, await createArchiveBytes(source));
  expect(listener).toHaveBeenCalledTimes(1);
});

test("changes nothing while a backup is only staged", async () => {
  const bytes = await createArchiveBytes(source);
  await createTestEstimate(source);
  const expectedData = await dumpData(source);
  await stageArchiveBytes(source, bytes);
  expect(await dumpData(source)).toEqual(expectedData);
});

test("changes nothing when the system purged the staged files", async () => {
  const emptyBusiness = await createTestContext();
  const expectedData = await dumpData(source);
  const staged = await stageArchiveBytes(source, await createArchiveBytes(emptyBusiness));
  await discardStagedRestore(source);
  await expect(commitRestore(source, { staged })).rejects.toThrow("Staged database does not exist");
  expect(await dumpData(source)).toEqual(expectedData);
});
