import { RuleError } from "../../utils/RuleError";

/** Returns why an estimate cannot be sent, presented or signed, as `{ code, userMessage, lineItemId }`, or null. */
export function findReadinessProblem({ lineItems }) {
  if (lineItems.length === 0) {
    return { code: "noLines", userMessage: "Add at least one line to this estimate first.", lineItemId: null };
  }
  const unpricedLine = lineItems.find((line) => line.unitPriceCents === null);
  if (!unpricedLine) return null;
  return {
    code: "unpricedLine",
    userMessage: `“${unpricedLine.description}” has no price yet. Every line needs one first.`,
    lineItemId: unpricedLine.id,
  };
}

export function assertEstimateReady(record) {
  const problem = findReadinessProblem(record);
  if (!problem) return;
  throw new RuleError(`estimate ${record.estimate.id} is not ready: ${problem.code}`, {
    userMessage: problem.userMessage,
    code: problem.code,
  });
}
