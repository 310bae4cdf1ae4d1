import { deleteUnreferencedFileRows, listFilePaths } from "../../database/repositories/fileRepository";
import { getStagedUri } from "../backup/stagingArea";
import { STORED_FILE_DIRECTORY } from "./storeFile";

const HOUR_MS = 60 * 60 * 1000;
// A file is stored before its row is inserted, so a recent file may be about to get one.
const UNREFERENCED_FILE_MIN_AGE_MS = HOUR_MS;
// Another app may still be reading a file that was shared.
const CACHE_FILE_MIN_AGE_MS = 24 * HOUR_MS;

// The app's own directories, then those of the Expo modules. The rest of the cache holds fonts and web view data.
const CACHE_DIRECTORIES = [
  ...["backup", "restore", "documents", "drawings", "exports"],
  ...["DocumentPicker", "ImageManipulator", "ImagePicker", "Print"],
];

const getFileName = (path) => path.slice(path.lastIndexOf("/") + 1);

async function removeOldFiles({ files, clock }, uris, minAgeMs) {
  for (const uri of uris) {
    // The absolute difference also covers a file from before the clock was turned back.
    if (Math.abs(clock.now() - (await files.getModifiedAt(uri))) >= minAgeMs) await files.remove(uri);
  }
}

/**
 * Removes the stored files that have no row and are at least `minAgeMs` old. It lists every stored file, which takes
 * too long for an ordinary launch, so it runs with a backup or a restore.
 */
export async function removeFilesWithoutRows({ database, device }, { minAgeMs = UNREFERENCED_FILE_MIN_AGE_MS } = {}) {
  const uris = await device.files.listFiles(device.files.getDocumentUri(STORED_FILE_DIRECTORY));
  const fileNames = new Set((await database.runQuery(listFilePaths)).map(getFileName));
  const orphanUris = uris.filter((uri) => !fileNames.has(getFileName(uri)));
  await removeOldFiles(device, orphanUris, minAgeMs);
}

/** Removes the files that nothing references, and old cache files. Run it only at launch, when no Undo is pending. */
export async function removeUnusedFiles(context) {
  const { files } = context.device;
  for (const relativePath of await context.database.runTransaction(deleteUnreferencedFileRows)) {
    await files.remove(files.getDocumentUri(relativePath));
  }
  const hasInterruptedRestore = (await files.listFiles(getStagedUri(context))).length > 0;
  if (hasInterruptedRestore) await removeFilesWithoutRows(context);
  for (const directory of CACHE_DIRECTORIES) {
    await removeOldFiles(context.device, await files.listFiles(files.getCacheUri(directory)), CACHE_FILE_MIN_AGE_MS);
  }
}
