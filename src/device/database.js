import { File } from "expo-file-system";
import { backupDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

// VACUUM INTO takes a file system path, not a URI.
const toPath = (uri) => decodeURIComponent(uri.replace(/^file:\/\//, ""));

export function createDatabaseAdapter(databaseName) {
  let liveConnection;

  return {
    async open() {
      liveConnection = await openDatabaseAsync(databaseName);
      return liveConnection;
    },
    /** Opens the database file at `uri` on a connection of its own. */
    async openFile(uri) {
      const file = new File(uri);
      return openDatabaseAsync(file.name, { useNewConnection: true }, file.parentDirectory.uri);
    },
    /** Writes a consistent copy of the live database. `uri` must not exist, and no transaction may be open. */
    async exportDatabase(uri) {
      new File(uri).parentDirectory.create({ intermediates: true, idempotent: true });
      await liveConnection.runAsync("VACUUM INTO ?", [toPath(uri)]);
    },
    /** Replaces the content of the live database in one SQLite transaction. */
    importDatabase: (sourceDatabase) => backupDatabaseAsync({ sourceDatabase, destDatabase: liveConnection }),
  };
}
