import { getDaysInMonth } from "date-fns";

import { addDaysToDate, countDaysBetween, listMonths, parseDateString, toMonth } from "../../utils/dates";
import { joinWithAnd } from "../../utils/text";

// schedule: { kind: "weekly", weekdays: [1, 4] /* 0 is Sunday */, intervalWeeks } | { kind: "monthly", dayOfMonth }

export const WEEKDAY_NAMES = ["Sun", "Mon", "Tue", "Wed", "Thu", "Fri", "Sat"];
export const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

export function getWeekday(date) {
  return parseDateString(date).getDay();
}

/** Returns the Monday and Sunday of the week that contains `date`. */
export function getWeekRange(date) {
  const firstDate = addDaysToDate(date, -WEEKDAYS_FROM_MONDAY.indexOf(getWeekday(date)));
  return { firstDate, lastDate: addDaysToDate(firstDate, 6) };
}

// Each weekday repeats from its first occurrence on or after startDate.
function listWeeklyDates({ weekdays, intervalWeeks }, startDate, firstDate, lastDate) {
  const periodDays = intervalWeeks * 7;
  const dates = weekdays.flatMap((weekday) => {
    const anchorDate = addDaysToDate(startDate, (weekday - getWeekday(startDate) + 7) % 7);
    const firstIndex = Math.max(0, Math.ceil(countDaysBetween(anchorDate, firstDate) / periodDays));
    const lastIndex = Math.floor(countDaysBetween(anchorDate, lastDate) / periodDays);
    return Array.from({ length: lastIndex - firstIndex + 1 }, (_, offset) =>
      addDaysToDate(anchorDate, (firstIndex + offset) * periodDays),
    );
  });
  return dates.sort();
}

// A month shorter than dayOfMonth has its visit on its last day.
function listMonthlyDates({ dayOfMonth }, firstDate, lastDate) {
  return listMonths(toMonth(firstDate), toMonth(lastDate)).map((month) => {
    const dayCount = getDaysInMonth(parseDateString(month));
    return addDaysToDate(`${month}-01`, Math.min(dayOfMonth, dayCount) - 1);
  });
}

/** Lists a contract's visit dates from `firstDate` through `lastDate`, within the contract's own dates. */
export function listVisitDates({ schedule, startDate, endDate }, firstDate, lastDate) {
  const dates =
    schedule.kind === "weekly"
      ? listWeeklyDates(schedule, startDate, firstDate, lastDate)
      : listMonthlyDates(schedule, firstDate, lastDate);
  return dates.filter(
    (date) => date >= firstDate && date <= lastDate && date >= startDate && (endDate === null || date <= endDate),
  );
}

/** Returns the day after `previousDate` for a moved visit, but never a past date. A new visit has no `previousDate`. */
export function suggestVisitDate(previousDate, currentDate) {
  return previousDate && previousDate >= currentDate ? addDaysToDate(previousDate, 1) : currentDate;
}

export function describeSchedule(schedule) {
  if (schedule.kind === "monthly") return `Monthly on day ${schedule.dayOfMonth}`;
  const weekdays = WEEKDAYS_FROM_MONDAY.filter((weekday) => schedule.weekdays.includes(weekday));
  const weekdayNames = joinWithAnd(weekdays.map((weekday) => WEEKDAY_NAMES[weekday]));
  return schedule.intervalWeeks === 1
    ? `Every ${weekdayNames}`
    : `Every ${schedule.intervalWeeks} weeks, ${weekdayNames}`;
}
