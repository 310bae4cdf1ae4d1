import { matchPageSize } from "../../database/repositories/backupRepository";
import { advanceCounter, getNextNumbers } from "../../database/repositories/counterRepository";
import { putSetting } from "../../database/repositories/settingRepository";
import { removeFilesWithoutRows } from "../files/removeUnusedFiles";
import { LAST_BACKUP_KEY } from "./backupStatus";
import { createProgressTracker } from "./createProgressTracker";
import { discardStagedRestore, getStagedUri, withStagedDatabase } from "./stagingArea";

/** A stored file is named by its id and never changes, so the backup's files can be added beside the current ones. */
async function addStagedFiles(context, { fileNames, onProgress }) {
  const { files } = context.device;
  const advanceProgress = createProgressTracker({ totalCount: fileNames.length, onProgress });
  for (const fileName of fileNames) {
    const stagedUri = getStagedUri(context, fileName);
    const uri = files.getDocumentUri(fileName);
    // Overwriting deletes first, so it is kept for a current file that is already damaged.
    const isPresent = (await files.exists(uri)) && (await files.getSha256(uri)) === (await files.getSha256(stagedUri));
    if (!isPresent) await files.move(stagedUri, uri);
    advanceProgress(1);
  }
}

function importStagedDatabase(context, { createdAt }) {
  return withStagedDatabase(context, (stagedHandle, stagedConnection) =>
    context.database.runOnConnection(async (_liveConnection, liveHandle) => {
      // Customers may hold documents that are newer than the backup, so their numbers stay used.
      for (const [name, nextNumber] of Object.entries(await getNextNumbers(liveHandle))) {
        await advanceCounter(stagedHandle, name, nextNumber);
      }
      await putSetting(stagedHandle, LAST_BACKUP_KEY, createdAt);
      await matchPageSize(stagedHandle, liveHandle);
      await context.device.database.importDatabase(stagedConnection);
    }),
  );
}

/**
 * Replaces all data with the result of `stageRestore`. The database import is the one atomic step: until it commits
 * the old data is complete, and from then on the new data is.
 */
export async function commitRestore(context, { staged, onProgress }) {
  try {
    await addStagedFiles(context, { fileNames: staged.fileNames, onProgress });
    await importStagedDatabase(context, staged);
  } finally {
    // Whichever data lost leaves files behind. While the staging area exists, the cleanup at launch looks for them.
    await removeFilesWithoutRows(context, { minAgeMs: 0 }).catch(() => {});
    await discardStagedRestore(context);
  }
  context.database.notifyListeners();
}
