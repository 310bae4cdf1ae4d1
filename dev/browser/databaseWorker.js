import { SQLITE_ROW } from "@journeyapps/wa-sqlite";
import { expose } from "comlink";

import { acquireTabLock } from "./acquireTabLock";
import { loadSqlite } from "./loadSqlite";

const handlesByConnectionId = new Map();
let lastConnectionId = 0;
let sqlite;

function getHandle(connectionId) {
  if (!handlesByConnectionId.has(connectionId)) throw new Error(`Connection is closed: ${connectionId}`);
  return handlesByConnectionId.get(connectionId);
}

async function query(connectionId, sql, params = [], maxRowCount = Infinity) {
  const rows = [];
  for await (const statement of sqlite.statements(getHandle(connectionId), sql)) {
    for (const [index, value] of params.entries()) {
      // expo-sqlite binds every number as REAL on iOS.
      const bind = typeof value === "number" ? sqlite.bind_double : sqlite.bind;
      bind(statement, index + 1, value ?? null);
    }
    const columnNames = sqlite.column_names(statement);
    while (rows.length < maxRowCount && (await sqlite.step(statement)) === SQLITE_ROW) {
      const values = sqlite.row(statement).map((value) => (typeof value === "bigint" ? Number(value) : value));
      rows.push(Object.fromEntries(columnNames.map((name, index) => [name, values[index]])));
    }
    // expo-sqlite runs only the first statement.
    break;
  }
  return rows;
}

expose({
  async start() {
    await acquireTabLock();
    sqlite = await loadSqlite();
  },
  async open(name) {
    const handle = await sqlite.open_v2(name);
    lastConnectionId += 1;
    handlesByConnectionId.set(lastConnectionId, handle);
    return lastConnectionId;
  },
  async close(connectionId) {
    await sqlite.close(getHandle(connectionId));
    handlesByConnectionId.delete(connectionId);
  },
  async exec(connectionId, sql) {
    await sqlite.exec(getHandle(connectionId), sql);
  },
  async run(connectionId, sql, params) {
    await query(connectionId, sql, params, 1);
    const [result] = await query(connectionId, "SELECT changes() AS changes, last_insert_rowid() AS lastInsertRowId");
    return result;
  },
  query,
  serialize: (connectionId) => sqlite.serialize(getHandle(connectionId)),
  deserialize: (connectionId, bytes) => sqlite.deserialize(getHandle(connectionId), bytes),
  backup: (sourceId, destinationId) => sqlite.backup(getHandle(sourceId), getHandle(destinationId)),
});
