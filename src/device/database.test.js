import { backupDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

import { createDatabaseAdapter } from "./database";

jest.mock("expo-sqlite", () => ({
  openDatabaseAsync: jest.fn(async () => ({ runAsync: jest.fn() })),
  backupDatabaseAsync: jest.fn(),
}));

const database = createDatabaseAdapter("test.db");

test("exports through a decoded file system path", async () => {
  const connection = await database.open();
  await database.exportDatabase("file:///mock/cache/my%20backup/copy.db");
  expect(connection.runAsync).toHaveBeenCalledWith("VACUUM INTO ?", ["/mock/cache/my backup/copy.db"]);
});

test("opens a file on a new connection, so that no cached one is reused", async () => {
  await database.openFile("file:///mock/cache/restore/copy.db");
  expect(openDatabaseAsync).toHaveBeenLastCalledWith("copy.db", { useNewConnection: true }, expect.any(String));
});

test("passes the directory as a URI, because Android decodes it", async () => {
  await database.openFile("file:///mock/cache/%2540anonymous/copy.db");
  expect(openDatabaseAsync.mock.lastCall[2]).toMatch(/^file:\/\/\/mock\/cache\/%2540anonymous\/?$/);
});

test("imports into the live connection", async () => {
  const liveConnection = await database.open();
  const stagedConnection = await database.openFile("file:///mock/cache/restore/copy.db");
  await database.importDatabase(stagedConnection);
  const [{ sourceDatabase, destDatabase }] = backupDatabaseAsync.mock.lastCall;
  expect(sourceDatabase).toBe(stagedConnection);
  expect(destDatabase).toBe(liveConnection);
});
