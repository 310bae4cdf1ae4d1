import { createDatabase, createHandle } from "./createDatabase";
import { migrateDatabase } from "./migrateDatabase";

export function enableForeignKeys(handle) {
  return handle.exec("PRAGMA foreign_keys = ON");
}

export async function openDatabase(databaseAdapter) {
  const connection = await databaseAdapter.open();
  const handle = createHandle(connection);
  try {
    await handle.exec("PRAGMA journal_mode = WAL");
    await enableForeignKeys(handle);
    await migrateDatabase(handle);
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
  return createDatabase(connection);
}
