import { mkdir } from "node:fs/promises";
import { dirname } from "node:path";
import { DatabaseSync, backup } from "node:sqlite";
import { fileURLToPath } from "node:url";

// node:sqlite binds every number as REAL, as expo-sqlite does on iOS.
function toBindValue(value) {
  if (typeof value === "boolean") return Number(value);
  if (value !== null && typeof value === "object" && !ArrayBuffer.isView(value)) {
    throw new Error(`SQL parameter must be a primitive or bytes, received ${JSON.stringify(value)}`);
  }
  return value ?? null;
}

// Errors from node:sqlite belong to another realm under Jest, where `instanceof Error` is false for them.
const toAsync =
  (operation) =>
  async (sql, params = []) => {
    try {
      return operation(sql, params.map(toBindValue));
    } catch (error) {
      throw new Error(error.message, { cause: error });
    }
  };

/** Prepares a query that returns arrays of values. Like expo-sqlite, `composeRow` names them in JavaScript. */
function prepareQuery(database, sql) {
  const statement = database.prepare(sql);
  statement.setReturnArrays(true);
  const columnNames = statement.columns().map((column) => column.name);

  function composeRow(values) {
    const row = {};
    for (let index = 0; index < columnNames.length; index += 1) row[columnNames[index]] = values[index];
    return row;
  }

  return { statement, composeRow };
}

function openConnection(path) {
  const database = new DatabaseSync(path, { enableForeignKeyConstraints: false });
  database.exec("PRAGMA synchronous = OFF");
  // expo-sqlite is compiled with this default.
  database.exec("PRAGMA temp_store = MEMORY");
  return {
    nativeDatabase: database,
    execAsync: toAsync((sql) => database.exec(sql)),
    runAsync: toAsync((sql, params) => {
      const { changes, lastInsertRowid } = database.prepare(sql).run(...params);
      return { changes, lastInsertRowId: lastInsertRowid };
    }),
    getAllAsync: toAsync((sql, params) => {
      const { statement, composeRow } = prepareQuery(database, sql);
      return Array.from(statement.all(...params), composeRow);
    }),
    getFirstAsync: toAsync((sql, params) => {
      const { statement, composeRow } = prepareQuery(database, sql);
      const values = statement.get(...params);
      return values ? composeRow(values) : null;
    }),
    closeAsync: toAsync(() => database.close()),
  };
}

/** The database adapter on node:sqlite, with the live database at `path`. */
export function createNodeDatabase(path) {
  const connections = [];
  let liveConnection;

  function openTracked(connectionPath) {
    connections.push(openConnection(connectionPath));
    return connections.at(-1);
  }

  return {
    adapter: {
      async open() {
        liveConnection = openTracked(path);
        return liveConnection;
      },
      openFile: async (uri) => openTracked(fileURLToPath(uri)),
      async exportDatabase(uri) {
        await mkdir(dirname(fileURLToPath(uri)), { recursive: true });
        liveConnection.nativeDatabase.prepare("VACUUM INTO ?").run(fileURLToPath(uri));
      },
      async importDatabase(sourceConnection) {
        await backup(sourceConnection.nativeDatabase, path, { rate: 1_000_000 });
      },
    },
    closeAll() {
      for (const { nativeDatabase } of connections) if (nativeDatabase.isOpen) nativeDatabase.close();
    },
  };
}
