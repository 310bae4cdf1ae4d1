import { visitsTable } from "../tables";

const SELECT_VISITS = `
  SELECT visits.*, contracts.title, contracts.currency, contracts.customerId, customers.name AS customerName,
    customers.siteAddress, invoices.invoiceNumber, coalesce(invoices.status <> 'void', 0) AS isBilled
  FROM visits
  JOIN contracts ON contracts.id = visits.contractId
  JOIN customers ON customers.id = contracts.customerId
  LEFT JOIN invoices ON invoices.id = visits.invoiceId`;

async function selectVisits(handle, clauses, params) {
  return (await handle.getAll(`${SELECT_VISITS} ${clauses}`, params)).map(visitsTable.parseRow);
}

export async function findVisit(handle, visitId) {
  return (await selectVisits(handle, "WHERE visits.id = ?", [visitId]))[0] ?? null;
}

export function findVisitsBetween(handle, { firstDate, lastDate, offset, limit }) {
  const clauses = "WHERE date BETWEEN ? AND ? ORDER BY date, visits.rowid LIMIT ? OFFSET ?";
  return selectVisits(handle, clauses, [firstDate, lastDate, limit, offset]);
}

/** Returns `{ date, visitCount, doneCount }` for each date that has a visit. Skipped visits are not counted. */
export function countVisitsByDate(handle, { firstDate, lastDate }) {
  const sql = `SELECT date, count(*) AS visitCount, sum(status = 'done') AS doneCount FROM visits
    WHERE date BETWEEN ? AND ? AND status <> 'skipped' GROUP BY date`;
  return handle.getAll(sql, [firstDate, lastDate]);
}

export function findPlannedVisitsBefore(handle, { date, offset, limit }) {
  const clauses = "WHERE visits.status = 'planned' AND date < ? ORDER BY date, visits.rowid LIMIT ? OFFSET ?";
  return selectVisits(handle, clauses, [date, limit, offset]);
}

export function findPlannedVisitsOn(handle, date) {
  return selectVisits(handle, "WHERE visits.status = 'planned' AND date = ?", [date]);
}

export async function countPlannedVisitsBefore(handle, date) {
  const sql = "SELECT count(*) AS rowCount FROM visits WHERE status = 'planned' AND date < ?";
  return (await handle.getFirst(sql, [date])).rowCount;
}

/** Visits up to `date`, newest first. */
export function findContractVisitsThrough(handle, { contractId, date, offset, limit }) {
  const clauses = "WHERE visits.contractId = ? AND date <= ? ORDER BY date DESC, visits.rowid LIMIT ? OFFSET ?";
  return selectVisits(handle, clauses, [contractId, date, limit, offset]);
}

/** Visits after `date`, soonest first. */
export function findContractVisitsAfter(handle, { contractId, date, offset, limit }) {
  const clauses = "WHERE visits.contractId = ? AND date > ? ORDER BY date, visits.rowid LIMIT ? OFFSET ?";
  return selectVisits(handle, clauses, [contractId, date, limit, offset]);
}

/** Done visits that carry a price and are on no invoice, or only on a void one. */
export function findUnbilledVisits(handle, contractId) {
  return visitsTable.findAll(
    handle,
    `WHERE contractId = ? AND lineItems IS NOT NULL
       AND (invoiceId IS NULL OR (SELECT status FROM invoices WHERE id = invoiceId) = 'void')
     ORDER BY date`,
    [contractId],
  );
}

export async function countDoneVisits(handle, contractId) {
  const sql = "SELECT count(*) AS rowCount FROM visits WHERE contractId = ? AND status = 'done'";
  return (await handle.getFirst(sql, [contractId])).rowCount;
}

export async function findScheduledDates(handle, contractId, firstDate) {
  const sql = "SELECT scheduledDate FROM visits WHERE contractId = ? AND scheduledDate >= ?";
  return (await handle.getAll(sql, [contractId, firstDate])).map((row) => row.scheduledDate);
}

/** Deletes the generated, unmoved, planned visits from `firstDate` on, and those outside the contract's dates. */
export async function deleteGeneratedVisits(handle, { id, startDate, endDate }, firstDate) {
  await handle.run(
    `DELETE FROM visits WHERE contractId = ? AND status = 'planned' AND date = scheduledDate
       AND (date >= ? OR date < ? OR date > ?)`,
    [id, firstDate, startDate, endDate],
  );
}
