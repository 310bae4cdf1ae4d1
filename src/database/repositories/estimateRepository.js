import { estimatesTable } from "../tables";

export function findJobEstimates(handle, measurementSetId) {
  return estimatesTable.findAll(handle, "WHERE measurementSetId = ? ORDER BY quoteNumber", [measurementSetId]);
}

/** Expires the sent estimates that are valid until before `currentDate`, as of the day after `validUntil`. */
export function expireSentEstimates(handle, currentDate) {
  return handle.run(
    `UPDATE estimates SET status = 'expired', decidedDate = date(validUntil, '+1 day')
     WHERE status = 'sent' AND validUntil < ?`,
    [currentDate],
  );
}

/** The job's accepted estimate that no variant has replaced, or null. */
export function findAcceptedEstimate(handle, measurementSetId) {
  return handle.getFirst(
    `SELECT id, quoteNumber, currency, totalCents FROM estimates
     WHERE measurementSetId = ? AND status = 'accepted' AND replacedByEstimateId IS NULL`,
    [measurementSetId],
  );
}

/** The ids of the drafts that share a measurement set. The unary plus keeps SQLite off the index on status. */
export async function findDraftEstimateIds(handle, measurementSetId) {
  const rows = await handle.getAll("SELECT id FROM estimates WHERE measurementSetId = ? AND +status = 'draft'", [
    measurementSetId,
  ]);
  return rows.map(({ id }) => id);
}
