import {
  countVisitsByDate,
  findContractVisitsAfter,
  findContractVisitsThrough,
  findPlannedVisitsBefore,
  findVisitsBetween,
} from "../../database/repositories/visitRepository";
import { getWeekRange, WEEKDAYS_FROM_MONDAY } from "../../domain/contracts/schedule";
import { addDaysToDate } from "../../utils/dates";
import { getCurrentDate } from "../clock";

/** `weekOffset` is 0 for the current week and 1 for the next. */
export function listWeekVisits(context, { weekOffset = 0, ...page }) {
  const weekRange = getWeekRange(addDaysToDate(getCurrentDate(context), weekOffset * 7));
  return context.database.runQuery((handle) => findVisitsBetween(handle, { ...page, ...weekRange }));
}

/** Returns `{ date, weekday, visitCount, doneCount }` for each day of the current week, Monday first. */
export async function countWeekVisits(context) {
  const weekRange = getWeekRange(getCurrentDate(context));
  const counts = await context.database.runQuery((handle) => countVisitsByDate(handle, weekRange));
  return WEEKDAYS_FROM_MONDAY.map((weekday, index) => {
    const date = addDaysToDate(weekRange.firstDate, index);
    return { date, weekday, visitCount: 0, doneCount: 0, ...counts.find((count) => count.date === date) };
  });
}

/** Past visits, across all contracts, that were neither ticked nor skipped. */
export function listUndecidedVisits(context, page) {
  const date = getCurrentDate(context);
  return context.database.runQuery((handle) => findPlannedVisitsBefore(handle, { ...page, date }));
}

export function listContractVisits(context, { isUpcoming, ...params }) {
  const findVisits = isUpcoming ? findContractVisitsAfter : findContractVisitsThrough;
  return context.database.runQuery((handle) => findVisits(handle, { ...params, date: getCurrentDate(context) }));
}
