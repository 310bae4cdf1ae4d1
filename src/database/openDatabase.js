import { createDatabase, createHandle } from "./createDatabase";
import { migrateDatabase } from "./migrateDatabase";

// A month's billing changes more pages than the default 2,000 KiB holds, and would write some of them twice.
const CACHE_SIZE_KIB = 8192;

export function enableForeignKeys(handle) {
  return handle.exec("PRAGMA foreign_keys = ON");
}

export async function openDatabase(databaseAdapter) {
  const connection = await databaseAdapter.open();
  const handle = createHandle(connection);
  try {
    await handle.exec("PRAGMA journal_mode = WAL");
    await handle.exec(`PRAGMA cache_size = -${CACHE_SIZE_KIB}`);
    await enableForeignKeys(handle);
    await migrateDatabase(handle);
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
  return createDatabase(connection);
}
