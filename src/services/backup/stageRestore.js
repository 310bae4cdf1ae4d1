import CRC32 from "crc-32";
import { strFromU8 } from "fflate";

import { SCHEMA_VERSION, getSchemaVersion, migrateDatabase } from "../../database/migrateDatabase";
import { enableForeignKeys } from "../../database/openDatabase";
import { findIntegrityFault } from "../../database/repositories/backupRepository";
import { listFileChecksums } from "../../database/repositories/fileRepository";
import { assertEnoughStorage, createBackupError } from "../../domain/backup/backupErrors";
import {
  DATABASE_ENTRY_NAME,
  MANIFEST_ENTRY_NAME,
  MAX_ENTRY_COUNT,
  MAX_MANIFEST_BYTE_COUNT,
  assertFileRowsCovered,
  matchManifestEntries,
  parseManifest,
} from "../../domain/backup/manifest";
import { ZipError, readZipDirectory } from "../../utils/zip/zipDirectory";
import { readZipEntry } from "../../utils/zip/zipEntry";
import { loadDataSummary } from "./backupStatus";
import { createProgressTracker } from "./createProgressTracker";
import { discardStagedRestore, getStagedUri, withStagedDatabase } from "./stagingArea";
import { withOpenFile } from "./withOpenFile";

async function readManifest(reader, zipEntries) {
  const entry = zipEntries.find(({ name }) => name === MANIFEST_ENTRY_NAME);
  if (!entry || entry.byteCount > MAX_MANIFEST_BYTE_COUNT) {
    throw createBackupError("notBackup", `${MANIFEST_ENTRY_NAME} is absent or larger than ${MAX_MANIFEST_BYTE_COUNT}`);
  }
  let text = "";
  let crc32 = 0;
  await readZipEntry(reader, entry, (bytes) => {
    // A manifest is ASCII, so chunks can be decoded separately.
    text += strFromU8(bytes);
    crc32 = CRC32.buf(bytes, crc32);
  });
  if (crc32 >>> 0 !== entry.crc32)
    throw createBackupError("damaged", `${entry.name} must have crc32 ${entry.crc32}, received ${crc32 >>> 0}`);
  return parseManifest(text, { maxSchemaVersion: SCHEMA_VERSION });
}

async function extractEntry(context, { reader, entry, advanceProgress }) {
  const { files } = context.device;
  const uri = getStagedUri(context, entry.name);
  await withOpenFile(files.openWriter(uri), (writer) =>
    readZipEntry(reader, entry, async (bytes) => {
      await writer.write(bytes);
      advanceProgress(bytes.length);
    }),
  );
  // The native digest is many times faster than a CRC in JavaScript, and it checks what reached the disk.
  const sha256 = await files.getSha256(uri);
  if (sha256 !== entry.sha256) {
    throw createBackupError("damaged", `${entry.name} must have sha256 ${entry.sha256}, received ${sha256}`);
  }
}

async function extractArchive(context, { reader, onProgress, signal }) {
  const zipEntries = await readZipDirectory(reader, { maxEntryCount: MAX_ENTRY_COUNT });
  const manifest = await readManifest(reader, zipEntries);
  const entries = matchManifestEntries(manifest, zipEntries);

  const totalByteCount = entries.reduce((sum, entry) => sum + entry.byteCount, 0);
  // Besides its staged copy, the database is written to the write-ahead log and then to the live file.
  const importByteCount = 2 * entries.find(({ name }) => name === DATABASE_ENTRY_NAME).byteCount;
  assertEnoughStorage({
    requiredByteCount: totalByteCount + importByteCount,
    freeByteCount: await context.device.files.getFreeByteCount(),
  });

  const advanceProgress = createProgressTracker({ totalCount: totalByteCount, onProgress, signal });
  for (const entry of entries) await extractEntry(context, { reader, entry, advanceProgress });
  return manifest;
}

/** Checks and migrates the staged database, and returns its summary. */
async function prepareDatabase(handle, manifest) {
  const schemaVersion = await getSchemaVersion(handle);
  if (schemaVersion !== manifest.schemaVersion) {
    throw createBackupError("damaged", `user_version must be ${manifest.schemaVersion}, received ${schemaVersion}`);
  }
  const fault = await findIntegrityFault(handle);
  if (fault) throw createBackupError("damaged", fault);

  await enableForeignKeys(handle);
  await migrateDatabase(handle);
  assertFileRowsCovered(manifest, await listFileChecksums(handle));
  const summary = await loadDataSummary(handle);
  if (!summary) throw createBackupError("damaged", "businessProfile has no row");
  return summary;
}

/**
 * Unpacks and verifies the archive at `uri` in the cache, without touching the app's data. Returns the `staged`
 * argument of `commitRestore`: `{ createdAt, summary, fileNames, missingFileCount }`.
 */
export async function stageRestore(context, { uri, onProgress, signal }) {
  const { files } = context.device;
  try {
    await files.remove(getStagedUri(context));
    const manifest = await withOpenFile(files.openReader(uri), (reader) =>
      extractArchive(context, { reader, onProgress, signal }),
    );
    return {
      createdAt: manifest.createdAt,
      summary: await withStagedDatabase(context, (handle) => prepareDatabase(handle, manifest)),
      fileNames: manifest.entries.map(({ name }) => name).filter((name) => name !== DATABASE_ENTRY_NAME),
      missingFileCount: manifest.missingFiles.length,
    };
  } catch (error) {
    await discardStagedRestore(context);
    if (!(error instanceof ZipError)) throw error;
    throw createBackupError(error.code === "notZip" ? "notBackup" : error.code, error.message, error);
  }
}
