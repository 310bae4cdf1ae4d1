import { readFileSync, readdirSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

import { filesTable, photosTable } from "../../src/database/tables";
import { commitRestore } from "../../src/services/backup/commitRestore";
import { createBackup } from "../../src/services/backup/createBackup";
import { stageRestore } from "../../src/services/backup/stageRestore";
import { storeFile } from "../../src/services/files/storeFile";
import { createTestContext } from "./createTestContext";
import { createTestEstimate, writeCachedFile } from "./fixtures";

/** Stores any `bytes` unchanged as a past-work photo, and returns its `files` row. */
export async function addUndecodedPhoto(context, bytes) {
  const sourceUri = await writeCachedFile(context, bytes);
  const file = await storeFile(context, { sourceUri, mimeType: "image/jpeg" });
  const { id, createdAt } = file;
  await context.database.runTransaction(async (handle) => {
    await filesTable.insert(handle, file);
    await photosTable.insert(handle, { id, kind: "pastWork", fileId: id, thumbnailFileId: id, createdAt });
  });
  return file;
}

/** A context with one estimate and two photos. */
export async function createFilledContext(name = "Evergreen Yard Co.") {
  const context = await createTestContext({ profile: { name } });
  await createTestEstimate(context);
  await addUndecodedPhoto(context, new TextEncoder().encode(`First photo of ${name}`));
  await addUndecodedPhoto(context, new TextEncoder().encode(`Second photo of ${name}`));
  return context;
}

/** Every row apart from the time of the last backup, and the content of every file that has a row. */
export function dumpData({ database, device }) {
  return database.runQuery(async (handle) => {
    const tables = {};
    for (const { name } of await handle.getAll("SELECT name FROM sqlite_schema WHERE type = 'table'")) {
      tables[name] = (await handle.getAll(`SELECT * FROM ${name}`)).filter(({ key }) => key !== "lastBackupAt");
    }
    const toPath = ({ relativePath }) => fileURLToPath(device.files.getDocumentUri(relativePath));
    return { tables, fileContents: tables.files.map((file) => readFileSync(toPath(file), "base64")) };
  });
}

export function listCachedFiles({ device }) {
  const entries = readdirSync(fileURLToPath(device.files.getCacheUri("")), { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map((entry) => join(entry.parentPath, entry.name));
}

export async function createArchiveBytes(context) {
  return context.device.files.readBytes((await createBackup(context)).uri);
}

export async function stageArchiveBytes(context, bytes, options) {
  const uri = context.device.files.getDocumentUri("picked.zip");
  await context.device.files.writeBytes(uri, bytes);
  return stageRestore(context, { uri, ...options });
}

export async function restoreArchiveBytes(context, bytes) {
  await commitRestore(context, { staged: await stageArchiveBytes(context, bytes) });
}
