const FILE_REFERENCES_QUERY = `SELECT tables.name AS tableName, foreignKey."from" AS columnName
  FROM sqlite_schema AS tables, pragma_foreign_key_list(tables.name) AS foreignKey
  WHERE tables.type = 'table' AND foreignKey."table" = 'files'`;

/** Returns the `files` rows created before `createdBefore` that no foreign key in the schema refers to. */
export async function findUnreferencedFiles(handle, createdBefore) {
  const references = await handle.getAll(FILE_REFERENCES_QUERY);
  const exclusions = references.map(({ tableName, columnName }) => `EXCEPT SELECT ${columnName} FROM ${tableName}`);
  return handle.getAll(
    `SELECT id, relativePath FROM files WHERE id IN (SELECT id FROM files ${exclusions.join(" ")}) AND createdAt < ?`,
    [createdBefore],
  );
}
