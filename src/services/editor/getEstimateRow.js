import { assertFound } from "../assertFound";

/** Returns the row with `id` among a record's lines, fees or option groups. */
export function getEstimateRow(rows, id) {
  const row = rows.find((candidate) => candidate.id === id);
  assertFound(row, { id }, "That is no longer on this estimate.");
  return row;
}
