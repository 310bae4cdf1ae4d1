import { backupDatabaseAsync, deserializeDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

/** The database adapter on expo-sqlite's WebAssembly build, which has no file paths: copies go through bytes. */
export function createBrowserDatabase({ databaseName, files }) {
  let liveConnection;

  return {
    async open() {
      liveConnection = await openDatabaseAsync(databaseName);
      return liveConnection;
    },
    openFile: async (uri) => deserializeDatabaseAsync(await files.readBytes(uri)),
    exportDatabase: async (uri) => files.writeBytes(uri, await liveConnection.serializeAsync()),
    importDatabase: (sourceDatabase) => backupDatabaseAsync({ sourceDatabase, destDatabase: liveConnection }),
  };
}
