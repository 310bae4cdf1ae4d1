import * as fc from "fast-check";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import { createHash } from "node:crypto";

import {
  createArchiveBytes,
  createFilledContext,
  dumpData,
  listCachedFiles,
  stageArchiveBytes,
} from "../../../dev/testing/backupFixtures";
import { SCHEMA_VERSION } from "../../database/migrateDatabase";
import { commitRestore } from "./commitRestore";

let source;
let target;
let archiveBytes;
let photoName;

beforeEach(async () => {
  source = await createFilledContext();
  target = await createFilledContext("Other Co.");
  archiveBytes = await createArchiveBytes(source);
  photoName = Object.keys(unzipSync(archiveBytes)).find((name) => name.startsWith("files/"));
});

/** Returns the archive after `edit(entries, manifest)` has changed it in place. */
function editArchive(edit) {
  const entries = unzipSync(archiveBytes);
  const manifest = JSON.parse(strFromU8(entries["manifest.json"]));
  edit(entries, manifest);
  return zipSync({ ...entries, "manifest.json": strToU8(JSON.stringify(manifest)) }, { level: 0 });
}

function addListedEntry(name) {
  return editArchive((entries, manifest) => {
    entries[name] = strToU8("x");
    manifest.entries.push({ name, byteCount: 1, sha256: createHash("sha256").update("x").digest("hex") });
  });
}

function removeListedPhoto(entries, manifest) {
  delete entries[photoName];
  manifest.entries = manifest.entries.filter(({ name }) => name !== photoName);
}

test.each([
  ["an empty file", "notBackup", () => new Uint8Array()],
  ["a file that is not a zip", "notBackup", () => strToU8("id,section,name\n".repeat(50))],
  ["a zip with no manifest", "notBackup", () => zipSync({ "notes.txt": strToU8("hello") })],
  ["another app's manifest", "notBackup", () => editArchive((_entries, manifest) => (manifest.app = "Other"))],
  ["a truncated backup", "damaged", () => archiveBytes.subarray(0, -100)],
  ["an altered photo", "damaged", () => editArchive((entries) => (entries[photoName][0] ^= 1))],
  ["an altered database", "damaged", () => editArchive((entries) => (entries["spadework.db"][5000] ^= 1))],
  ["a removed photo", "damaged", () => editArchive((entries) => delete entries[photoName])],
  ["a photo removed from the manifest too", "damaged", () => editArchive(removeListedPhoto)],
  ["an unlisted entry", "damaged", () => editArchive((entries) => (entries["files/extra.jpg"] = strToU8("x")))],
  ["an entry name outside the files directory", "damaged", () => addListedEntry("files/../../outside.jpg")],
  [
    "a newer schema",
    "newerBackup",
    () => editArchive((_entries, manifest) => (manifest.schemaVersion = SCHEMA_VERSION + 1)),
  ],
  ["a newer format", "newerBackup", () => editArchive((_entries, manifest) => (manifest.formatVersion = 2))],
])("refuses %s as %s and changes nothing", async (_description, code, createBytes) => {
  const expectedData = await dumpData(target);
  await expect(stageArchiveBytes(target, createBytes())).rejects.toMatchObject({
    code,
    userMessage: expect.any(String),
  });
  expect(await dumpData(target)).toEqual(expectedData);
  expect(listCachedFiles(target)).toEqual([]);
});

test("refuses a database that breaks a foreign key", async () => {
  await source.database.runQuery((handle) => handle.exec("PRAGMA foreign_keys = OFF; DELETE FROM customers"));
  await expect(stageArchiveBytes(target, await createArchiveBytes(source))).rejects.toMatchObject({ code: "damaged" });
});

test("says how much storage to free when the backup does not fit", async () => {
  target.device.controls.setFreeByteCount(0);
  const userMessage = expect.stringMatching(/Free up about [\d.]+ [KM]B/);
  await expect(stageArchiveBytes(target, archiveBytes)).rejects.toMatchObject({ userMessage });
});

test("a damaged archive is either refused with a message or restores the original data", async () => {
  const sourceData = await dumpData(source);
  // Most of the archive is the database; the headers, manifest and directory are at its two ends.
  const offset = fc.oneof(
    fc.nat(archiveBytes.length - 1),
    fc.nat(60),
    fc.integer({ min: archiveBytes.length - 1500, max: archiveBytes.length - 1 }),
  );
  const edits = fc.array(fc.tuple(offset, fc.integer({ min: 1, max: 255 })), { minLength: 1, maxLength: 3 });

  const property = fc.asyncProperty(edits, fc.option(offset, { freq: 2 }), async (byteEdits, endOffset) => {
    const bytes = archiveBytes.slice(0, endOffset ?? undefined);
    for (const [index, mask] of byteEdits) bytes[index] ^= mask;
    const dataBefore = await dumpData(target);
    const result = await stageArchiveBytes(target, bytes).catch((error) => ({ error }));
    if (result.error) expect(result.error.userMessage).toEqual(expect.any(String));
    else await commitRestore(target, { staged: result });
    expect(await dumpData(target)).toEqual(result.error ? dataBefore : sourceData);
  });
  await fc.assert(property, { seed: 7, numRuns: 400 });
});
