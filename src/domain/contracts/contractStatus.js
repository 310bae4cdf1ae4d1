import { formatDate, formatMonth } from "../../utils/dates";
import { formatCount } from "../../utils/text";

export const BILLING_LABELS = { perVisit: "per visit", monthly: "a month" };

function hasEnded({ endDate }, currentDate) {
  return endDate !== null && endDate < currentDate;
}

export function isContractRunning(contract, currentDate) {
  return contract.isActive && !hasEnded(contract, currentDate);
}

export function getContractBadge(contract, currentDate) {
  const { isActive, startDate, currency } = contract;
  if (hasEnded(contract, currentDate)) return { label: "Ended", tone: "neutral" };
  if (!isActive) return { label: "Paused", tone: "amber" };
  if (startDate > currentDate) return { label: `Starts ${formatDate(startDate, currency, "short")}`, tone: "blue" };
  return { label: "Active", tone: "green" };
}

export function describeCharge({ periodMonth, visits }) {
  return periodMonth ? formatMonth(periodMonth) : formatCount(visits.length, "visit");
}
