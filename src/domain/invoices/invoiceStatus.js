import { countDaysBetween } from "../../utils/dates";
import { formatCount } from "../../utils/text";
import { calculateBalance } from "./account";

const DUE_SOON_DAY_COUNT = 7;

export function getSettlementStatus(totalCents, receivedCents) {
  return receivedCents >= totalCents ? "paid" : "open";
}

export function isInvoiceUnsent({ status, sentDate }) {
  return status === "open" && sentDate === null;
}

export function getChargedCents(invoice) {
  return invoice.status === "void" ? 0 : invoice.totalCents;
}

export function calculateInvoiceBalance(invoice) {
  return calculateBalance(getChargedCents(invoice), invoice.receivedCents);
}

export function getInvoiceBadge(invoice, currentDate) {
  if (calculateInvoiceBalance(invoice).excessCents > 0) return { label: "Refund due", tone: "amber" };
  if (invoice.status === "void") return { label: "Void", tone: "neutral" };
  if (invoice.status === "paid") return { label: "Paid", tone: "green" };

  const remainingDayCount = countDaysBetween(currentDate, invoice.dueDate);
  if (remainingDayCount < 0) return { label: `${formatCount(-remainingDayCount, "day")} overdue`, tone: "red" };
  if (remainingDayCount === 0) return { label: "Due today", tone: "amber" };
  return {
    label: `Due in ${formatCount(remainingDayCount, "day")}`,
    tone: remainingDayCount <= DUE_SOON_DAY_COUNT ? "amber" : "blue",
  };
}
