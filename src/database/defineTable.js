import { splitIntoChunks } from "../utils/splitIntoChunks";

// SQLite accepts 32,766 parameters in a statement.
const MAX_PARAMETER_COUNT = 30_000;

/** Returns a comma-separated list of `count` SQL placeholders. */
function createPlaceholders(count) {
  return Array(count).fill("?").join(", ");
}

/**
 * Returns the CRUD functions of a table with an `id` primary key. Object keys are column names and must come from
 * code, never from input; values are bound as parameters.
 */
export function defineTable(tableName, { booleanColumns = [], jsonColumns = [] } = {}) {
  function serializeValue(column, value) {
    if (value === null || value === undefined) return null;
    if (jsonColumns.includes(column)) return JSON.stringify(value);
    return typeof value === "boolean" ? Number(value) : value;
  }

  /** Converts the boolean and JSON columns of a selected row in place. */
  function parseRow(row) {
    for (const column of booleanColumns) if (column in row) row[column] = row[column] === 1;
    for (const column of jsonColumns) if (row[column]) row[column] = JSON.parse(row[column]);
    return row;
  }

  /** Every row must have the keys of the first. */
  async function insertMany(handle, rows, { skipsExistingIds = false } = {}) {
    if (rows.length === 0) return;
    const columns = Object.keys(rows[0]);
    const rowPlaceholders = `(${createPlaceholders(columns.length)})`;
    const conflictClause = skipsExistingIds ? "ON CONFLICT (id) DO NOTHING" : "";
    const batchSize = Math.floor(MAX_PARAMETER_COUNT / columns.length);
    for (const batch of splitIntoChunks(rows, batchSize)) {
      await handle.run(
        `INSERT INTO ${tableName} (${columns.join(", ")})
         VALUES ${batch.map(() => rowPlaceholders).join(", ")} ${conflictClause}`,
        batch.flatMap((row) => columns.map((column) => serializeValue(column, row[column]))),
      );
    }
  }

  async function update(handle, id, changes) {
    const columns = Object.keys(changes).filter((column) => changes[column] !== undefined);
    if (columns.length === 0) return;
    await handle.run(`UPDATE ${tableName} SET ${columns.map((column) => `${column} = ?`).join(", ")} WHERE id = ?`, [
      ...columns.map((column) => serializeValue(column, changes[column])),
      id,
    ]);
  }

  /** Sets one text column of many rows in one statement. `entries` holds `[id, value]` pairs. */
  async function updateColumn(handle, column, entries) {
    if (entries.length === 0) return;
    await handle.run(
      `UPDATE ${tableName} SET ${column} = entry.value FROM json_each(?) AS entry WHERE ${tableName}.id = entry.key`,
      [JSON.stringify(Object.fromEntries(entries))],
    );
  }

  async function findAll(handle, clauses = "", params = []) {
    return (await handle.getAll(`SELECT * FROM ${tableName} ${clauses}`, params)).map(parseRow);
  }

  return {
    parseRow,
    insertMany,
    update,
    updateColumn,
    findAll,
    insert: (handle, row) => insertMany(handle, [row]),
    remove: (handle, id) => handle.run(`DELETE FROM ${tableName} WHERE id = ?`, [id]),
    findByIds: (handle, ids) => findAll(handle, "WHERE id IN (SELECT value FROM json_each(?))", [JSON.stringify(ids)]),
    findById: async (handle, id) => (await findAll(handle, "WHERE id = ?", [id]))[0] ?? null,
  };
}
