import { createBackupError } from "../../domain/backup/backupErrors";

/**
 * Returns `advance(count)`, which calls `onProgress(fraction)` at each whole percent and throws once `signal` is
 * aborted.
 */
export function createProgressTracker({ totalCount, onProgress, signal }) {
  let doneCount = 0;
  let reportedPercent = 0;
  return function advance(count) {
    if (signal?.aborted) throw createBackupError("cancelled", "signal was aborted");
    doneCount += count;
    const percent = Math.min(100, Math.floor((100 * doneCount) / totalCount));
    if (percent <= reportedPercent) return;
    reportedPercent = percent;
    onProgress?.(percent / 100);
  };
}

/** Runs `callback(file)` on an opened reader or writer, and closes it whatever happens. */
export async function withOpenFile(filePromise, callback) {
  const file = await filePromise;
  try {
    return await callback(file);
  } finally {
    await file.close();
  }
}

/** Removes a temporary file or directory. A failure is not reported, because the cleanup at launch tries again. */
export function discardTemporary({ device }, uri) {
  return device.files.remove(uri).catch(() => {});
}
