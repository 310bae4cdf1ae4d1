export function listFileChecksums(handle) {
  return handle.getAll("SELECT relativePath, byteCount, crc32, sha256 FROM files ORDER BY rowid");
}

export async function listFilePaths(handle) {
  return (await handle.getAll("SELECT relativePath FROM files")).map((row) => row.relativePath);
}

/**
 * Returns the paths of the deleted rows. The referencing columns are read from the schema, so a new table's files are
 * kept without a change here.
 */
export async function deleteUnreferencedFileRows(handle) {
  const references = await handle.getAll(
    `SELECT tables.name AS tableName, keys."from" AS columnName
     FROM sqlite_schema AS tables, pragma_foreign_key_list(tables.name) AS keys
     WHERE tables.type = 'table' AND keys."table" = 'files'`,
  );
  const exceptions = references.map(
    ({ tableName, columnName }) => `EXCEPT SELECT ${columnName} FROM ${tableName} WHERE ${columnName} IS NOT NULL`,
  );
  // With ORDER BY, SQLite merges the sorted indexes, and does not look up each file in each of them.
  const rows = await handle.getAll(
    `DELETE FROM files WHERE id IN (SELECT id FROM files ${exceptions.join(" ")} ORDER BY id) RETURNING relativePath`,
  );
  return rows.map((row) => row.relativePath);
}
