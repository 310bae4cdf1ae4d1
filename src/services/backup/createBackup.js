import { lightFormat } from "date-fns/lightFormat";
import { strToU8 } from "fflate";

import { getSchemaVersion } from "../../database/migrateDatabase";
import { countRecords, getStorageUsage } from "../../database/repositories/backupRepository";
import { listFileChecksums } from "../../database/repositories/fileRepository";
import { assertEnoughStorage } from "../../domain/backup/backupErrors";
import { DATABASE_ENTRY_NAME, MANIFEST_ENTRY_NAME, buildManifest } from "../../domain/backup/manifest";
import { splitIntoChunks } from "../../utils/splitIntoChunks";
import { createZipWriter } from "../../utils/zip/zipWriter";
import { discardTemporaryFile } from "../files/discardTemporaryFile";
import { removeFilesWithoutRows } from "../files/removeUnusedFiles";
import { createProgressTracker } from "./createProgressTracker";
import { withOpenFile } from "./withOpenFile";

const WORK_DIRECTORY = "backup";
// Photos are reduced when they are stored, so a batch takes a few megabytes.
const READ_BATCH_SIZE = 8;
// The JavaScript thread calculates the CRC of one such chunk between frames.
const CRC_CHUNK_BYTE_COUNT = 2 ** 17;

/** Exports the database and lists its files in one queue task, so that no write comes between them. */
function exportRecords({ database, device }, databaseUri) {
  return database.runOnConnection(async (_connection, handle) => {
    const { databaseByteCount, fileByteCount } = await getStorageUsage(handle);
    assertEnoughStorage({
      requiredByteCount: 2 * databaseByteCount + fileByteCount,
      freeByteCount: await device.files.getFreeByteCount(),
    });
    await device.database.exportDatabase(databaseUri);
    return {
      schemaVersion: await getSchemaVersion(handle),
      counts: await countRecords(handle),
      fileRows: await listFileChecksums(handle),
      fileByteCount,
    };
  });
}

function appendDatabase({ files, zip, advanceProgress }, uri) {
  return withOpenFile(files.openReader(uri), async (reader) => {
    const appendBytes = zip.startEntry(DATABASE_ENTRY_NAME);
    for (let offset = 0; offset < reader.byteCount; offset += CRC_CHUNK_BYTE_COUNT) {
      const length = Math.min(CRC_CHUNK_BYTE_COUNT, reader.byteCount - offset);
      const bytes = await reader.read(offset, length);
      if (bytes.length !== length) throw new Error(`Expected length ${length} from ${uri}, read ${bytes.length}`);
      await appendBytes(bytes, offset + length === reader.byteCount);
      advanceProgress(length);
    }
  });
}

/** Returns null for a file that is missing or altered: an altered one would make the whole backup fail to verify. */
async function readVerifiedFile(files, { relativePath, sha256 }) {
  const uri = files.getDocumentUri(relativePath);
  if (!(await files.exists(uri))) return null;
  const [bytes, actualSha256] = await Promise.all([files.readBytes(uri), files.getSha256(uri)]);
  return actualSha256 === sha256 ? bytes : null;
}

async function appendStoredFiles({ files, zip, advanceProgress }, fileRows) {
  const entries = [];
  const missingFiles = [];
  for (const batch of splitIntoChunks(fileRows, READ_BATCH_SIZE)) {
    const contents = await Promise.all(batch.map((row) => readVerifiedFile(files, row)));
    for (const [index, { relativePath: name, byteCount, crc32, sha256 }] of batch.entries()) {
      if (contents[index]) {
        await zip.startEntry(name, crc32)(contents[index], true);
        entries.push({ name, byteCount, sha256 });
      } else {
        missingFiles.push(name);
      }
      advanceProgress(byteCount);
    }
  }
  return { entries, missingFiles };
}

async function writeArchive(context, { writer, databaseUri, createdAt, onProgress, signal }) {
  const { files } = context.device;
  const { schemaVersion, counts, fileRows, fileByteCount } = await exportRecords(context, databaseUri);
  const databaseEntry = {
    name: DATABASE_ENTRY_NAME,
    byteCount: await files.getSize(databaseUri),
    sha256: await files.getSha256(databaseUri),
  };
  const zip = createZipWriter(writer.write, createdAt);
  const totalByteCount = databaseEntry.byteCount + fileByteCount;
  const transfer = {
    files,
    zip,
    advanceProgress: createProgressTracker({ totalCount: totalByteCount, onProgress, signal }),
  };

  await appendDatabase(transfer, databaseUri);
  const { entries, missingFiles } = await appendStoredFiles(transfer, fileRows);
  const manifest = buildManifest({
    schemaVersion,
    createdAt: createdAt.toISOString(),
    counts,
    entries: [databaseEntry, ...entries],
    missingFiles,
  });
  await zip.startEntry(MANIFEST_ENTRY_NAME)(strToU8(JSON.stringify(manifest)), true);
  await zip.finish();
  return manifest;
}

/**
 * Writes a backup archive to the cache, and returns `{ uri, fileName, byteCount, createdAt, missingFileCount }`.
 * It does not count as a backup until it has been saved outside the app.
 */
export async function createBackup(context, { onProgress, signal } = {}) {
  const { files, clock } = context.device;
  const createdAt = clock.now();
  const fileName = `Spadework backup ${lightFormat(createdAt, "yyyy-MM-dd HH.mm.ss")}.zip`;
  const directoryUri = files.getCacheUri(WORK_DIRECTORY);
  const uri = files.getCacheUri(`${WORK_DIRECTORY}/${fileName}`);
  const databaseUri = files.getCacheUri(`${WORK_DIRECTORY}/${DATABASE_ENTRY_NAME}`);

  try {
    await files.remove(directoryUri);
    await removeFilesWithoutRows(context).catch(() => {});
    const manifest = await withOpenFile(files.openWriter(uri), (writer) =>
      writeArchive(context, { writer, databaseUri, createdAt, onProgress, signal }),
    );
    await discardTemporaryFile(context, databaseUri);
    const byteCount = await files.getSize(uri);
    return { uri, fileName, byteCount, createdAt: manifest.createdAt, missingFileCount: manifest.missingFiles.length };
  } catch (error) {
    await discardTemporaryFile(context, directoryUri);
    throw error;
  }
}
