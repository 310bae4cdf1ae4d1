import { addHours } from "date-fns/addHours";
import { strToU8 } from "fflate";

import { addUndecodedPhoto } from "../../../dev/testing/backupFixtures";
import { createTestContext } from "../../../dev/testing/createTestContext";
import { photosTable } from "../../database/tables";
import { createBackup } from "../backup/createBackup";
import { getStagedUri } from "../backup/stagingArea";
import { insertSnapshot } from "./insertSnapshot";
import { removeUnusedFiles } from "./removeUnusedFiles";

let context;
let files;

beforeEach(async () => {
  context = await createTestContext();
  files = context.device.files;
});

async function existsAfterCleanup(uri, { ageHours }) {
  context.device.controls.setDate(addHours(await files.getModifiedAt(uri), ageHours));
  await removeUnusedFiles(context);
  return files.exists(uri);
}

async function writeFile(uri) {
  await files.writeBytes(uri, strToU8("content"));
  return uri;
}

const deletePhoto = ({ id }) => context.database.runTransaction((handle) => photosTable.remove(handle, id));

test("keeps the file of a photo", async () => {
  const file = await addUndecodedPhoto(context, strToU8("photo"));
  expect(await existsAfterCleanup(files.getDocumentUri(file.relativePath), { ageHours: 999 })).toBe(true);
});

test("removes the file of a deleted photo", async () => {
  const file = await addUndecodedPhoto(context, strToU8("photo"));
  await deletePhoto(file);
  expect(await existsAfterCleanup(files.getDocumentUri(file.relativePath), { ageHours: 2 })).toBe(false);
});

test("keeps the file of a deleted photo that a snapshot references", async () => {
  const file = await addUndecodedPhoto(context, strToU8("photo"));
  await context.database.runTransaction((handle) =>
    insertSnapshot(handle, context, { content: {}, fileIds: [file.id] }),
  );
  await deletePhoto(file);
  expect(await existsAfterCleanup(files.getDocumentUri(file.relativePath), { ageHours: 999 })).toBe(true);
});

async function writeFileWithoutRow({ ageHours }) {
  const uri = await writeFile(files.getDocumentUri("files/unlisted.jpg"));
  context.device.controls.setDate(addHours(await files.getModifiedAt(uri), ageHours));
  return uri;
}

test("a backup keeps a new file whose row is not inserted yet", async () => {
  const uri = await writeFileWithoutRow({ ageHours: 0 });
  await createBackup(context);
  expect(await files.exists(uri)).toBe(true);
});

test("a backup removes an old file that has no row", async () => {
  const uri = await writeFileWithoutRow({ ageHours: 2 });
  await createBackup(context);
  expect(await files.exists(uri)).toBe(false);
});

test("the launch after an interrupted restore removes an old file that has no row", async () => {
  const uri = await writeFileWithoutRow({ ageHours: 2 });
  await writeFile(getStagedUri(context, "staged.db"));
  await removeUnusedFiles(context);
  expect(await files.exists(uri)).toBe(false);
});

test.each([
  ["documents/Q-0001.pdf", 2, true],
  ["documents/Q-0001.pdf", 25, false],
  ["ExponentAsset-font.ttf", 999, true],
])("cache file %s at %i hours old exists: %s", async (relativePath, ageHours, isKept) => {
  expect(await existsAfterCleanup(await writeFile(files.getCacheUri(relativePath)), { ageHours })).toBe(isKept);
});
