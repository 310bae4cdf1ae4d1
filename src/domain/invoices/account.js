import { formatMoney, sumCents } from "../../utils/money";
import { RuleError } from "../../utils/RuleError";

export function getSignedAmountCents({ kind, amountCents }) {
  return kind === "refund" ? -amountCents : amountCents;
}

export function sumReceivedCents(payments) {
  return sumCents(payments, getSignedAmountCents);
}

/** Splits `chargedCents - receivedCents` into what the customer owes and what is owed to the customer. */
export function calculateBalance(chargedCents, receivedCents) {
  return {
    balanceCents: Math.max(chargedCents - receivedCents, 0),
    excessCents: Math.max(receivedCents - chargedCents, 0),
  };
}

/**
 * The largest amount that `payment` may have. The limit of an existing payment is never below its stored amount, so
 * that its date, method and note stay editable after the charge has dropped.
 */
export function getMaxAmountCents({ chargedCents, payments }, { id, kind }) {
  const otherPayments = payments.filter((payment) => payment.id !== id);
  const storedAmountCents = payments.find((payment) => payment.id === id)?.amountCents ?? 0;
  const { balanceCents, excessCents } = calculateBalance(chargedCents, sumReceivedCents(otherPayments));
  return Math.max(kind === "refund" ? excessCents : balanceCents, storedAmountCents);
}

export function describeAmountLimit(kind, maxAmountCents) {
  if (kind === "refund") {
    return maxAmountCents === 0
      ? "Nothing is owed to the customer."
      : `That is more than the ${formatMoney(maxAmountCents)} owed to the customer.`;
  }
  return maxAmountCents === 0
    ? "Nothing is left to pay."
    : `That is more than the ${formatMoney(maxAmountCents)} still owed.`;
}

export function assertAmountWithinLimit(account, payment) {
  if (!Number.isInteger(payment.amountCents) || payment.amountCents <= 0) {
    throw new RuleError(`amountCents must be a positive integer, received ${payment.amountCents}`, {
      userMessage: "Enter an amount above zero.",
    });
  }
  const maxAmountCents = getMaxAmountCents(account, payment);
  if (payment.amountCents > maxAmountCents) {
    throw new RuleError(`${payment.kind} amountCents ${payment.amountCents} exceeds maxAmountCents ${maxAmountCents}`, {
      userMessage: describeAmountLimit(payment.kind, maxAmountCents),
    });
  }
}

export function assertRefundsCovered(payments) {
  const receivedCents = sumReceivedCents(payments);
  if (receivedCents < 0) {
    throw new RuleError(`receivedCents must be at least 0, received ${receivedCents}`, {
      userMessage: "That would leave more refunded than received. Change or delete the refund first.",
    });
  }
}
