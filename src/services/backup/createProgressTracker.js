import { createBackupError } from "../../domain/backup/backupErrors";

/**
 * Returns `advanceProgress(count)`, which calls `onProgress(fraction)` at each whole percent and throws once `signal`
 * is aborted.
 */
export function createProgressTracker({ totalCount, onProgress, signal }) {
  let doneCount = 0;
  let reportedPercent = 0;
  return function advanceProgress(count) {
    if (signal?.aborted) throw createBackupError("cancelled", "signal was aborted");
    doneCount += count;
    const percent = Math.min(100, Math.floor((100 * doneCount) / totalCount));
    if (percent <= reportedPercent) return;
    reportedPercent = percent;
    onProgress?.(percent / 100);
  };
}
