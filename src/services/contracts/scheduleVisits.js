import { findContractsDueForScheduling } from "../../database/repositories/contractRepository";
import { deleteGeneratedVisits, findScheduledDates } from "../../database/repositories/visitRepository";
import { contractsTable, visitsTable } from "../../database/tables";
import { listVisitDates } from "../../domain/contracts/schedule";
import { addDaysToDate, addMonthsToMonth, getLastDateOfMonth, toMonth } from "../../utils/dates";
import { getCurrentDate } from "../clock";

const HORIZON_MONTH_COUNT = 2;

function getHorizonDate(context) {
  return getLastDateOfMonth(addMonthsToMonth(toMonth(getCurrentDate(context)), HORIZON_MONTH_COUNT));
}

/** Inserts the scheduled visits of a date range that the contract does not have yet. */
export async function insertScheduledVisits(handle, context, contract, { firstDate, lastDate }) {
  const existingDates = new Set(await findScheduledDates(handle, contract.id, firstDate));
  const visits = listVisitDates(contract, firstDate, lastDate)
    .filter((date) => !existingDates.has(date))
    .map((date) => ({
      id: context.device.ids.createId(),
      contractId: contract.id,
      date,
      scheduledDate: date,
      status: "planned",
    }));
  await visitsTable.insertMany(handle, visits);
}

async function scheduleToHorizon(handle, context, contract, firstDate) {
  const lastDate = getHorizonDate(context);
  await insertScheduledVisits(handle, context, contract, { firstDate, lastDate });
  await contractsTable.update(handle, contract.id, { scheduledThroughDate: lastDate });
}

/** Replaces the generated visits from `firstDate` on. Visits that were done, skipped, moved or added stay. */
export async function rescheduleVisits(handle, context, contract, firstDate) {
  await deleteGeneratedVisits(handle, contract, firstDate);
  if (contract.isActive) await scheduleToHorizon(handle, context, contract, firstDate);
}

export async function extendSchedules(handle, context) {
  for (const contract of await findContractsDueForScheduling(handle, getHorizonDate(context))) {
    await scheduleToHorizon(handle, context, contract, addDaysToDate(contract.scheduledThroughDate, 1));
  }
}
