import { RuleError } from "../../utils/RuleError";

/** Returns the row with `id` among a record's lines, fees or option groups. */
export function findEstimateRow(rows, id) {
  const row = rows.find((candidate) => candidate.id === id);
  if (row) return row;
  throw new RuleError(`id ${id} is not a row of the estimate`, {
    userMessage: "That is no longer on this estimate.",
    code: "notFound",
  });
}
