import { RuleError } from "../utils/RuleError";

/** Refuses a missing `row`. `lookup` is the one `{ parameterName: id }` by which it was looked for. */
export function assertFound(row, lookup, userMessage) {
  if (row) return;
  const [[parameterName, id]] = Object.entries(lookup);
  throw new RuleError(`${parameterName} ${id} does not exist`, { userMessage });
}
