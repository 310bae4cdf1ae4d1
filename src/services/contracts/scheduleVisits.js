import { findContractsDueForScheduling } from "../../database/repositories/contractRepository";
import { deleteGeneratedVisits } from "../../database/repositories/visitRepository";
import { contractsTable, visitsTable } from "../../database/tables";
import { listVisitDates } from "../../domain/contracts/schedule";
import { addDaysToDate } from "../../utils/dates";
import { getCurrentDate } from "../clock";

const HORIZON_DAY_COUNT = 92;
const MIN_HORIZON_DAY_COUNT = 60;
export const SCHEDULING_BATCH_SIZE = 50;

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

async function extendToHorizon(handle, context, criteria) {
  const lastDate = getHorizonDate(context);
  const ranges = (await findContractsDueForScheduling(handle, criteria)).map((contract) => ({
    contract,
    firstDate: addDaysToDate(contract.scheduledThroughDate, 1),
    lastDate,
  }));
  await scheduleRanges(handle, ranges);
}

/** Extends every schedule that is below the minimum horizon, and one batch of the others, to keep a launch short. */
export async function extendSchedules(handle, context) {
  await extendToHorizon(handle, context, { date: addDaysToDate(getCurrentDate(context), MIN_HORIZON_DAY_COUNT) });
  await extendToHorizon(handle, context, { date: getHorizonDate(context), limit: SCHEDULING_BATCH_SIZE });
}
