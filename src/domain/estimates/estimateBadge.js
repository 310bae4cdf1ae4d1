import { countDaysBetween, formatDate, toDateString } from "../../utils/dates";
import { formatCount } from "../../utils/text";
import { EXPIRING_DAY_COUNT, QUIET_DAY_COUNT } from "../reminders/reminderKinds";
import { formatQuoteNumber } from "../documentNumbers";

const INVOICE_BADGES = { open: { label: "Invoiced", tone: "blue" }, paid: { label: "Paid", tone: "neutral" } };

const formatShortDate = (date, estimate) => formatDate(date, estimate.currency, "short");

function describeRemainingDays(dayCount) {
  if (dayCount <= 0) return "Expires today";
  if (dayCount === 1) return "Expires tomorrow";
  return `Expires in ${formatCount(dayCount, "day")}`;
}

function getSentBadge(estimate, currentDate) {
  const remainingDayCount = countDaysBetween(currentDate, estimate.validUntil);
  if (remainingDayCount <= EXPIRING_DAY_COUNT) {
    return { label: describeRemainingDays(remainingDayCount), tone: "amber" };
  }
  const quietDayCount = countDaysBetween(toDateString(estimate.lastActivityAt), currentDate);
  if (quietDayCount >= QUIET_DAY_COUNT) {
    return { label: `Quiet ${formatCount(quietDayCount, "day")}`, tone: "amber" };
  }
  return { label: `Until ${formatShortDate(estimate.validUntil, estimate)}`, tone: "blue" };
}

function getAcceptedBadge(estimate) {
  if (estimate.replacedByEstimateId !== null) {
    const quoteNumber = estimate.replacedByQuoteNumber;
    return { label: quoteNumber ? `Replaced by ${formatQuoteNumber(quoteNumber)}` : "Replaced", tone: "neutral" };
  }
  if (estimate.invoiceStatus) return INVOICE_BADGES[estimate.invoiceStatus];
  const verb = estimate.signatureFileId === null ? "Accepted" : "Signed";
  return { label: `${verb} ${formatShortDate(estimate.decidedDate, estimate)}`, tone: "green" };
}

function getDeclinedBadge(estimate) {
  if (estimate.declineReason === "otherVariant") return { label: "Another option chosen", tone: "neutral" };
  const verb = estimate.declineReason === "cancelled" ? "Cancelled" : "Declined";
  return { label: `${verb} ${formatShortDate(estimate.decidedDate, estimate)}`, tone: "red" };
}

const BADGE_GETTERS = {
  draft: (estimate) => ({ label: `Draft · until ${formatShortDate(estimate.validUntil, estimate)}`, tone: "neutral" }),
  sent: getSentBadge,
  accepted: getAcceptedBadge,
  declined: getDeclinedBadge,
  expired: (estimate) => ({ label: `Expired ${formatShortDate(estimate.validUntil, estimate)}`, tone: "neutral" }),
};

/** Returns `{ label, tone }`. A list row also has `replacedByQuoteNumber` and `invoiceStatus`, which refine it. */
export function getEstimateBadge(estimate, currentDate) {
  return BADGE_GETTERS[estimate.status](estimate, currentDate);
}
