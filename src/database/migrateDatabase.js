import { RuleError } from "../utils/RuleError";
import { runInTransaction } from "./createDatabase";
import { MIGRATIONS } from "./migrations";

export const SCHEMA_VERSION = MIGRATIONS.length;

export async function getSchemaVersion(handle) {
  return (await handle.getFirst("PRAGMA user_version")).user_version;
}

/** Applies each pending migration in its own transaction. Migration N is `migrations[N - 1]`. */
export async function migrateDatabase(handle, migrations = MIGRATIONS) {
  const storedVersion = await getSchemaVersion(handle);
  if (storedVersion > migrations.length) {
    throw new RuleError(`user_version must be at most ${migrations.length}, received ${storedVersion}`, {
      userMessage: "These records were saved by a newer Spadework. Update the app to open them.",
      code: "newerSchema",
    });
  }
  for (let version = storedVersion + 1; version <= migrations.length; version += 1) {
    await runInTransaction(handle, async () => {
      await handle.exec(migrations[version - 1]);
      await handle.exec(`PRAGMA user_version = ${version}`);
    });
  }
}
