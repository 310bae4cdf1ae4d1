import { wrap } from "comlink";

/**
 * The database adapter on SQLite in a worker, which has no access to `files`: copies go through bytes. Resolves when
 * no other tab has the database open.
 */
export async function createBrowserDatabase({ databaseName, files }) {
  const worker = wrap(new Worker(new URL("./databaseWorker", window.location.href)));
  await worker.start();
  let liveConnection;

  async function openConnection(name) {
    const id = await worker.open(name);
    return {
      id,
      execAsync: (sql) => worker.exec(id, sql),
      runAsync: (sql, params) => worker.run(id, sql, params),
      getAllAsync: (sql, params) => worker.query(id, sql, params),
      getFirstAsync: async (sql, params) => (await worker.query(id, sql, params, 1))[0] ?? null,
      closeAsync: () => worker.close(id),
    };
  }

  const openInMemory = () => openConnection(":memory:");
  const writeToFile = async (connection, uri) => files.writeBytes(uri, await worker.serialize(connection.id));

  return {
    async open() {
      liveConnection = await openConnection(databaseName);
      return liveConnection;
    },
    openInMemory,
    /** Changes reach the file when the connection closes. */
    async openFile(uri) {
      const bytes = await files.readBytes(uri);
      const connection = await openInMemory();
      await worker.deserialize(connection.id, bytes);
      return { ...connection, closeAsync: () => writeToFile(connection, uri).finally(connection.closeAsync) };
    },
    exportDatabase: (uri) => writeToFile(liveConnection, uri),
    importDatabase: (sourceConnection) => worker.backup(sourceConnection.id, liveConnection.id),
  };
}
