import { createBackupError } from "../../domain/backup/backupErrors";
import { discardTemporaryFile } from "../files/discardTemporaryFile";
import { recordBackup } from "./backupStatus";

/** Copies an archive from `createBackup` into a picked directory, verifies the copy and records the backup. */
export async function saveBackup(context, { backup, directoryUri }) {
  const { files } = context.device;
  try {
    const copyUri = await files.copyIntoDirectory(backup.uri, directoryUri);
    const [expectedSha256, copySha256] = await Promise.all([files.getSha256(backup.uri), files.getSha256(copyUri)]);
    if (copySha256 !== expectedSha256) {
      await files.remove(copyUri);
      throw createBackupError("copyMismatch", `sha256 of the copy must be ${expectedSha256}, received ${copySha256}`);
    }
    await recordBackup(context, { backup });
  } finally {
    await discardTemporaryFile(context, backup.uri);
  }
}

/** Opens the share sheet. It cannot tell saved from cancelled, so the caller asks before calling `recordBackup`. */
export function shareBackup({ device }, { backup }) {
  return device.sharing.shareFile({ uri: backup.uri, mimeType: "application/zip", dialogTitle: "Save your backup" });
}
