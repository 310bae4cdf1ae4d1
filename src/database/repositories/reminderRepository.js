/** Returns the estimates that are sent and still valid on `currentDate`, ordered by quote number. */
export function findValidSentEstimates(handle, currentDate) {
  return handle.getAll(
    `SELECT estimates.id, measurementSetId, quoteNumber, currency, validUntil, lastActivityAt, name AS customerName
     FROM estimates JOIN customers ON customers.id = customerId
     WHERE status = 'sent' AND validUntil >= ? ORDER BY quoteNumber`,
    [currentDate],
  );
}

export async function findFirstCustomerTimestamp(handle) {
  const row = await handle.getFirst("SELECT createdAt FROM customers ORDER BY rowid LIMIT 1");
  return row?.createdAt ?? null;
}
