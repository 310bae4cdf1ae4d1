import { z } from "zod";

import { createBackupError } from "./backupErrors";

export const MANIFEST_ENTRY_NAME = "manifest.json";
export const DATABASE_ENTRY_NAME = "spadework.db";
export const MAX_ENTRY_COUNT = 200_000;
export const MAX_MANIFEST_BYTE_COUNT = 64 * 2 ** 20;

const APP_NAME = "Spadework";
const FORMAT_VERSION = 1;
// Entry names become paths on the phone, so nothing outside this pattern is accepted.
const STORED_FILE_PATTERN = /^files\/[\w-]{1,64}\.(jpg|png)$/;
// Zip tools add this entry when they compress an unpacked backup again.
const DIRECTORY_ENTRY_NAME = "files/";

const storedFileName = z.string().regex(STORED_FILE_PATTERN);

const manifestSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  schemaVersion: z.int().positive(),
  createdAt: z.iso.datetime(),
  entries: z.array(
    z.object({
      name: z.union([storedFileName, z.literal(DATABASE_ENTRY_NAME)]),
      byteCount: z.int().nonnegative(),
      sha256: z.string().length(64),
    }),
  ),
  missingFiles: z.array(storedFileName),
});

export function buildManifest({ schemaVersion, createdAt, counts, entries, missingFiles }) {
  return { app: APP_NAME, formatVersion: FORMAT_VERSION, schemaVersion, createdAt, counts, entries, missingFiles };
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

export function parseManifest(text, { maxSchemaVersion }) {
  const content = parseJson(text);
  if (content?.app !== APP_NAME)
    throw createBackupError("notBackup", `manifest.app must be ${APP_NAME}, received ${content?.app}`);
  // Checked before the schema, because a later format may have other fields.
  if (content.formatVersion > FORMAT_VERSION || content.schemaVersion > maxSchemaVersion) {
    const versions = `formatVersion ${content.formatVersion}, schemaVersion ${content.schemaVersion}`;
    throw createBackupError("newerBackup", `Unsupported ${versions}`);
  }
  const result = manifestSchema.safeParse(content);
  if (!result.success)
    throw createBackupError("damaged", `Invalid manifest: ${z.prettifyError(result.error)}`, result.error);
  return result.data;
}

/** Returns the zip entries with the manifest's `sha256`. Both must list the same names and sizes, each name once. */
export function matchManifestEntries(manifest, zipEntries) {
  const unmatchedEntries = new Map(manifest.entries.map((entry) => [entry.name, entry]));
  if (!unmatchedEntries.has(DATABASE_ENTRY_NAME))
    throw createBackupError("damaged", `manifest.entries lacks ${DATABASE_ENTRY_NAME}`);

  const matchedEntries = zipEntries
    .filter(({ name }) => name !== MANIFEST_ENTRY_NAME && name !== DIRECTORY_ENTRY_NAME)
    .map((zipEntry) => {
      const manifestEntry = unmatchedEntries.get(zipEntry.name);
      if (manifestEntry?.byteCount !== zipEntry.byteCount) {
        throw createBackupError("damaged", `Entry ${zipEntry.name} is repeated or differs from the manifest`);
      }
      unmatchedEntries.delete(zipEntry.name);
      return { ...zipEntry, sha256: manifestEntry.sha256 };
    });

  const [absentName] = unmatchedEntries.keys();
  if (absentName) throw createBackupError("damaged", `Entry ${absentName} is in the manifest but not in the archive`);
  return matchedEntries;
}

/** Every row of the `files` table must be in the backup with its checksum, or be declared missing. */
export function assertFileRowsCovered(manifest, fileRows) {
  const sha256ByName = new Map(manifest.entries.map(({ name, sha256 }) => [name, sha256]));
  const missingFiles = new Set(manifest.missingFiles);
  const uncoveredRow = fileRows.find(
    ({ relativePath, sha256 }) => sha256ByName.get(relativePath) !== sha256 && !missingFiles.has(relativePath),
  );
  if (uncoveredRow) throw createBackupError("damaged", `No entry matches relativePath ${uncoveredRow.relativePath}`);
}
