import { createHandle } from "../../database/createDatabase";
import { DATABASE_ENTRY_NAME } from "../../domain/backup/manifest";
import { discardTemporaryFile } from "../files/discardTemporaryFile";

export function getStagedUri({ device }, entryName = "") {
  return device.files.getCacheUri(`restore/${entryName}`);
}

export function discardStagedRestore(context) {
  return discardTemporaryFile(context, getStagedUri(context));
}

/** Runs `callback(handle, connection)` on the staged database. */
export async function withStagedDatabase(context, callback) {
  const uri = getStagedUri(context, DATABASE_ENTRY_NAME);
  // The system can purge the cache at any time, and SQLite would then create an empty database.
  if (!(await context.device.files.exists(uri))) throw new Error(`Staged database does not exist: ${uri}`);
  const connection = await context.device.database.openFile(uri);
  try {
    return await callback(createHandle(connection), connection);
  } finally {
    // A failure to close must not report an import that has been committed as failed.
    await connection.closeAsync().catch(() => {});
  }
}
