import { formatDate, formatMonth } from "../../utils/dates";
import { formatCount } from "../../utils/text";

export const BILLING_LABELS = { perVisit: "per visit", monthly: "a month" };

export function getContractBadge({ isActive, startDate, endDate, currency }, currentDate) {
  if (endDate !== null && endDate < currentDate) return { label: "Ended", tone: "neutral" };
  if (!isActive) return { label: "Paused", tone: "amber" };
  if (startDate > currentDate) return { label: `Starts ${formatDate(startDate, currency, "short")}`, tone: "blue" };
  return { label: "Active", tone: "green" };
}

export function describeCharge({ periodMonth, visits }) {
  return periodMonth ? formatMonth(periodMonth) : formatCount(visits.length, "visit");
}
