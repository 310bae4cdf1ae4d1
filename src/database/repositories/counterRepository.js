/** Returns `{ quote, invoice }`: the next number of each document kind. */
export async function getNextNumbers(handle) {
  const rows = await handle.getAll("SELECT name, nextNumber FROM counters");
  return Object.fromEntries(rows.map((row) => [row.name, row.nextNumber]));
}

/** Moves a counter forward to `nextNumber`; a lower value leaves it unchanged. */
export async function advanceCounter(handle, name, nextNumber) {
  await handle.run("UPDATE counters SET nextNumber = max(nextNumber, ?) WHERE name = ?", [nextNumber, name]);
}

/**
 * Allocates `count` consecutive numbers and returns the first. Call this in the transaction that inserts the
 * documents, so that a rollback returns the numbers.
 */
export async function allocateNumber(handle, name, count = 1) {
  const number = (await getNextNumbers(handle))[name];
  await advanceCounter(handle, name, number + count);
  return number;
}
