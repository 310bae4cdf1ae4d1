import {
  findContractVisitsAfter,
  findContractVisitsThrough,
  findPlannedVisitsBefore,
  findVisitsBetween,
} from "../../database/repositories/visitRepository";
import { getWeekRange } from "../../domain/contracts/schedule";
import { getCurrentDate } from "../clock";

export function listWeekVisits(context, page) {
  const weekRange = getWeekRange(getCurrentDate(context));
  return context.database.runQuery((handle) => findVisitsBetween(handle, { ...page, ...weekRange }));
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
