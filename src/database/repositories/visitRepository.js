import { joinConditions } from "../joinConditions";
import { visitsTable } from "../tables";

const SELECT_VISITS = `
  SELECT visits.*, visits.rowid AS sequenceNumber,
    contracts.title, contracts.currency, contracts.customerId, customers.name AS customerName, customers.siteAddress,
    invoices.invoiceNumber, coalesce(invoices.status <> 'void', 0) AS isBilled
  FROM visits
  JOIN contracts ON contracts.id = visits.contractId
  JOIN customers ON customers.id = contracts.customerId
  LEFT JOIN invoices ON invoices.id = visits.invoiceId`;

async function selectVisits(handle, clauses, params) {
  return (await handle.getAll(`${SELECT_VISITS} ${clauses}`, params)).map(visitsTable.parseRow);
}

/** Returns a page in date order. `filter` is an entry for `joinConditions`. */
function selectVisitPage(handle, filter, { afterRow, limit, isNewestFirst = false }) {
  const [operator, direction] = isNewestFirst ? ["<", "DESC"] : [">", "ASC"];
  const { condition, params } = joinConditions([
    afterRow && [`(date, visits.rowid) ${operator} (?, ?)`, afterRow.date, afterRow.sequenceNumber],
    filter,
  ]);
  const clauses = `WHERE ${condition} ORDER BY date ${direction}, visits.rowid ${direction} LIMIT ?`;
  return selectVisits(handle, clauses, [...params, limit]);
}

export async function findVisit(handle, visitId) {
  return (await selectVisits(handle, "WHERE visits.id = ?", [visitId]))[0] ?? null;
}

export function findVisitsBetween(handle, { firstDate, lastDate, ...page }) {
  // SQLite seeks to the lower bound of BETWEEN, not to `afterRow`.
  return selectVisitPage(handle, ["date BETWEEN ? AND ?", page.afterRow?.date ?? firstDate, lastDate], page);
}

/** Returns `{ date, visitCount, doneCount }` for each date that has a visit. Skipped visits are not counted. */
export function countVisitsByDate(handle, { firstDate, lastDate }) {
  const sql = `SELECT date, count(*) AS visitCount, sum(status = 'done') AS doneCount FROM visits
    WHERE date BETWEEN ? AND ? AND status <> 'skipped' GROUP BY date`;
  return handle.getAll(sql, [firstDate, lastDate]);
}

export function findPlannedVisitsBefore(handle, { date, ...page }) {
  return selectVisitPage(handle, ["visits.status = 'planned' AND date < ?", date], page);
}

export function findPlannedVisitsOn(handle, date) {
  return selectVisits(handle, "WHERE visits.status = 'planned' AND date = ?", [date]);
}

export async function countPlannedVisitsBefore(handle, date) {
  const sql = "SELECT count(*) AS rowCount FROM visits WHERE status = 'planned' AND date < ?";
  return (await handle.getFirst(sql, [date])).rowCount;
}

/** Visits up to `date`, newest first. */
export function findContractVisitsThrough(handle, { contractId, date, ...page }) {
  const filter = ["visits.contractId = ? AND date <= ?", contractId, date];
  return selectVisitPage(handle, filter, { ...page, isNewestFirst: true });
}

/** Visits after `date`, soonest first. */
export function findContractVisitsAfter(handle, { contractId, date, ...page }) {
  return selectVisitPage(handle, ["visits.contractId = ? AND date > ?", contractId, date], page);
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

/** Done visits that carry a price and were never invoiced. One that a void released waits for "Bill now". */
export async function findNeverInvoicedVisits(handle, contractIds) {
  const rows = await handle.getAll(
    `SELECT id, contractId, date, lineItems FROM visits
     WHERE contractId IN (SELECT value FROM json_each(?)) AND lineItems IS NOT NULL AND invoiceId IS NULL
     ORDER BY contractId, date`,
    [JSON.stringify(contractIds)],
  );
  return rows.map(visitsTable.parseRow);
}

export async function countDoneVisits(handle, contractId) {
  const sql = "SELECT count(*) AS rowCount FROM visits WHERE contractId = ? AND status = 'done'";
  return (await handle.getFirst(sql, [contractId])).rowCount;
}

/** Deletes the generated, unmoved, planned visits from `firstDate` on, and those outside the contract's dates. */
export async function deleteGeneratedVisits(handle, { id, startDate, endDate }, firstDate) {
  await handle.run(
    `DELETE FROM visits WHERE contractId = ? AND status = 'planned' AND date = scheduledDate
       AND (date >= ? OR date < ? OR date > ?)`,
    [id, firstDate, startDate, endDate],
  );
}
