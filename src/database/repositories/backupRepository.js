/** The counts that a manifest records and that the owner compares before a restore. */
export function countRecords(handle) {
  return handle.getFirst(
    `SELECT (SELECT count(*) FROM customers) AS customers,
            (SELECT count(*) FROM estimates) AS estimates,
            (SELECT count(*) FROM invoices) AS invoices,
            (SELECT count(*) FROM payments) AS payments,
            (SELECT count(*) FROM contracts) AS contracts,
            (SELECT count(*) FROM libraryItems) AS libraryItems,
            (SELECT count(DISTINCT fileId) FROM photos) AS photos`,
  );
}

/** Returns `{ databaseByteCount, fileByteCount }`. */
export function getStorageUsage(handle) {
  return handle.getFirst(
    `SELECT (SELECT page_count * page_size FROM pragma_page_count(), pragma_page_size()) AS databaseByteCount,
            (SELECT total(byteCount) FROM files) AS fileByteCount`,
  );
}

/** Returns SQLite's description of the first structural or foreign key fault, or null. */
export async function findIntegrityFault(handle) {
  const { quick_check: checkResult } = await handle.getFirst("PRAGMA quick_check(1)");
  if (checkResult !== "ok") return checkResult;
  const violation = await handle.getFirst("PRAGMA foreign_key_check");
  return violation && `Table ${violation.table} references a missing row of ${violation.parent}`;
}

/** SQLite cannot import into a WAL database from one with another page size. */
export async function matchPageSize(sourceHandle, destinationHandle) {
  const { page_size: pageSize } = await destinationHandle.getFirst("PRAGMA page_size");
  if ((await sourceHandle.getFirst("PRAGMA page_size")).page_size === pageSize) return;
  await sourceHandle.exec(`PRAGMA page_size = ${pageSize}; VACUUM;`);
}
