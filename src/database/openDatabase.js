import { createDatabase, createHandle } from "./createDatabase";
import { migrateDatabase } from "./migrateDatabase";

export async function openDatabase(databaseAdapter) {
  const connection = await databaseAdapter.open();
  try {
    await connection.execAsync("PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;");
    await migrateDatabase(createHandle(connection));
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
  return createDatabase(connection);
}
