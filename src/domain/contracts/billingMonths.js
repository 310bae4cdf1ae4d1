import { addMonthsToMonth, listMonths, toMonth } from "../../utils/dates";

export function getLastEndedMonth(currentDate) {
  return addMonthsToMonth(toMonth(currentDate), -1);
}

export function includesMonth({ startDate, endDate }, month) {
  return month >= toMonth(startDate) && (!endDate || month <= toMonth(endDate));
}

/** Lists the ended months after `lastBilledMonth` that overlap an active contract's dates. */
export function listUnbilledMonths(contract, currentDate) {
  if (!contract.isActive) return [];
  const { lastBilledMonth, startDate } = contract;
  const firstMonth = lastBilledMonth ? addMonthsToMonth(lastBilledMonth, 1) : toMonth(startDate);
  return listMonths(firstMonth, getLastEndedMonth(currentDate)).filter((month) => includesMonth(contract, month));
}

/** Returns the month before the first one that a new or reactivated contract bills. */
export function getInitialLastBilledMonth({ startDate }, currentDate) {
  return getLastEndedMonth(startDate > currentDate ? startDate : currentDate);
}

/** Lists the ended months that `dates` covers and `previousDates` (null for a new contract) did not. */
export function listAddedPastMonths(dates, previousDates, currentDate) {
  return listMonths(toMonth(dates.startDate), getLastEndedMonth(currentDate)).filter(
    (month) => includesMonth(dates, month) && !(previousDates && includesMonth(previousDates, month)),
  );
}

/**
 * Lists the months of a monthly contract that only "Bill now" bills: those with only void invoices, those in which it
 * was switched off, and its last month once it has ended.
 */
export function listManuallyBillableMonths(contract, invoicePeriods, currentDate) {
  if (contract.billing !== "monthly") return [];
  const { isActive, endDate, lastBilledMonth, pausedMonths, waivedMonths } = contract;
  const hasUnbilledLastMonth = isActive && endDate && endDate < currentDate && toMonth(endDate) > lastBilledMonth;
  const candidateMonths = new Set([
    ...invoicePeriods.map((invoice) => invoice.periodMonth),
    ...pausedMonths,
    ...(hasUnbilledLastMonth ? [toMonth(endDate)] : []),
  ]);
  const billedMonths = invoicePeriods.filter(({ status }) => status !== "void").map((invoice) => invoice.periodMonth);
  return [...candidateMonths].filter((month) => !billedMonths.includes(month) && !waivedMonths.includes(month)).sort();
}
