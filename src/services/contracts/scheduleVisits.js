import { findContractsDueForScheduling } from "../../database/repositories/contractRepository";
import { deleteGeneratedVisits } from "../../database/repositories/visitRepository";
import { contractsTable, visitsTable } from "../../database/tables";
import { listVisitDates } from "../../domain/contracts/schedule";
import { addDaysToDate } from "../../utils/dates";
import { getCurrentDate } from "../clock";

// The horizon moves a day at a time, so that no launch generates a month of visits on top of a month's invoices.
const HORIZON_DAY_COUNT = 92;

function getHorizonDate(context) {
  return addDaysToDate(getCurrentDate(context), HORIZON_DAY_COUNT);
}

/** Inserts the scheduled visits of each `{ contract, firstDate, lastDate }` that the contract does not have yet. */
export async function insertScheduledVisits(handle, ranges) {
  const visits = ranges.flatMap(({ contract, firstDate, lastDate }) =>
    listVisitDates(contract, firstDate, lastDate).map((date) => ({
      id: `${contract.id}/${date}`,
      contractId: contract.id,
      date,
      scheduledDate: date,
      status: "planned",
    })),
  );
  await visitsTable.insertMany(handle, visits, { skipsExistingIds: true });
}

async function scheduleRanges(handle, ranges) {
  await insertScheduledVisits(handle, ranges);
  const lastDates = ranges.map(({ contract, lastDate }) => [contract.id, lastDate]);
  await contractsTable.updateColumn(handle, "scheduledThroughDate", lastDates);
}

/** Replaces the generated visits from `firstDate` on. Visits that were done, skipped, moved or added stay. */
export async function rescheduleVisits(handle, context, contract, firstDate) {
  await deleteGeneratedVisits(handle, contract, firstDate);
  if (!contract.isActive) return;
  await scheduleRanges(handle, [{ contract, firstDate, lastDate: getHorizonDate(context) }]);
}

export async function extendSchedules(handle, context) {
  const lastDate = getHorizonDate(context);
  const ranges = (await findContractsDueForScheduling(handle, lastDate)).map((contract) => ({
    contract,
    firstDate: addDaysToDate(contract.scheduledThroughDate, 1),
    lastDate,
  }));
  await scheduleRanges(handle, ranges);
}
