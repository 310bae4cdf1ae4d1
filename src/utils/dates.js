import { addMonths } from "date-fns/addMonths";
import { millisecondsInDay } from "date-fns/constants";
import { endOfMonth } from "date-fns/endOfMonth";
import { format } from "date-fns/format";
import { formatISO } from "date-fns/formatISO";

import { memoize } from "./memoize";

// A date is a local "yyyy-MM-dd" string and a month is "yyyy-MM". Both compare correctly as strings.

const MONTH_FIRST_PATTERNS = {
  short: "MMM d",
  weekday: "EEE, MMM d",
  monthDay: "MMMM d",
  medium: "MMM d, yyyy",
  long: "MMMM d, yyyy",
};
const DAY_FIRST_PATTERNS = {
  short: "d MMM",
  weekday: "EEE d MMM",
  monthDay: "d MMMM",
  medium: "d MMM yyyy",
  long: "d MMMM yyyy",
};
const MONTH_PATTERNS = { short: "MMM", medium: "MMM yyyy", long: "MMMM yyyy" };

/** Returns the local date of a Date or an ISO timestamp. */
export function toDateString(dateTime) {
  return formatISO(dateTime, { representation: "date" });
}

/** Returns local midnight of a date, or of the first day of a month. */
export function parseDateString(date) {
  const [year, month, day = 1] = date.split("-").map(Number);
  return new Date(year, month - 1, day);
}

// Date.parse reads a date as midnight UTC, where every day has the same length.
export function addDaysToDate(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}

/** Returns `endDate` minus `startDate` in calendar days. */
export function countDaysBetween(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}

export function toMonth(date) {
  return date.slice(0, 7);
}

export const addMonthsToMonth = memoize((month, monthCount) =>
  toMonth(toDateString(addMonths(parseDateString(month), monthCount))),
);

export function getLastDateOfMonth(month) {
  return toDateString(endOfMonth(parseDateString(month)));
}

/** Lists the months from `firstMonth` through `lastMonth`. */
export function listMonths(firstMonth, lastMonth) {
  const months = [];
  for (let month = firstMonth; month <= lastMonth; month = addMonthsToMonth(month, 1)) months.push(month);
  return months;
}

// Lists and billing format the same few dates many times.
const formatWithPattern = memoize((date, pattern) => format(parseDateString(date), pattern));

/** Formats a date in the regional order of `currency`. `style` is a key of MONTH_FIRST_PATTERNS. */
export function formatDate(date, currency, style = "medium") {
  const patterns = currency === "AUD" ? DAY_FIRST_PATTERNS : MONTH_FIRST_PATTERNS;
  return formatWithPattern(date, patterns[style]);
}

export function formatMonth(month, style = "long") {
  return formatWithPattern(month, MONTH_PATTERNS[style]);
}
