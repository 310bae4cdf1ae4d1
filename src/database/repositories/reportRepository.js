// A won job is dated by its first acceptance, so that a later change order does not move the win.
const WON_JOBS_IN_RANGE = `
  SELECT
    max(iif(replacedByEstimateId IS NULL, id, NULL)) AS estimateId,
    max(iif(replacedByEstimateId IS NULL, currency, NULL)) AS currency,
    max(iif(replacedByEstimateId IS NULL, totalCents, NULL)) AS totalCents
  FROM estimates INDEXED BY estimatesForReports WHERE status = 'accepted'
  GROUP BY measurementSetId HAVING estimateId IS NOT NULL AND min(decidedDate) BETWEEN ? AND ?`;

export function findWonJobs(handle, { startDate, endDate }) {
  return handle.getAll(`SELECT currency, totalCents FROM (${WON_JOBS_IN_RANGE})`, [startDate, endDate]);
}

/** Counts the jobs that were declined or expired in the range, and all that are open now. */
export function countUnwonJobs(handle, { startDate, endDate }) {
  return handle.getFirst(
    `SELECT
       count(*) FILTER (WHERE isOpen) AS openCount,
       count(*) FILTER (WHERE NOT isOpen AND isDeclined) AS declinedCount,
       count(*) FILTER (WHERE NOT isOpen AND NOT isDeclined) AS expiredCount
     FROM (
       SELECT max(status IN ('draft', 'sent')) AS isOpen, max(status = 'declined') AS isDeclined
       FROM estimates GROUP BY measurementSetId
       HAVING NOT max(status = 'accepted' AND replacedByEstimateId IS NULL)
         AND (isOpen OR max(decidedDate) BETWEEN ? AND ?))`,
    [startDate, endDate],
  );
}

/** An option group without a name is known by the description of its one line or fee, and that fee's `kind`. */
export function findMostDeclinedOptions(handle, { startDate, endDate, limit }) {
  return handle.getAll(
    `SELECT max(name) AS name, feeKind, sum(NOT isAccepted) AS declinedCount, count(*) AS offeredCount
     FROM (
       SELECT optionGroups.isAccepted, trim(coalesce(
         nullif(optionGroups.name, ''),
         (SELECT description FROM lineItems WHERE optionGroupId = optionGroups.id),
         (SELECT description FROM extraFees WHERE optionGroupId = optionGroups.id))) AS name,
         iif(optionGroups.name = '', (SELECT kind FROM extraFees WHERE optionGroupId = optionGroups.id), NULL) AS feeKind
       FROM (${WON_JOBS_IN_RANGE}) AS jobs
       JOIN optionGroups ON optionGroups.estimateId = jobs.estimateId)
     GROUP BY name COLLATE NOCASE, feeKind HAVING declinedCount > 0
     ORDER BY declinedCount DESC, offeredCount, 1 LIMIT ?`,
    [startDate, endDate, limit],
  );
}

// Summing by day first follows the index order, which spares a sort of every row.
function sumByMonth(handle, dailySumSql, { currency, startDate, endDate }) {
  return handle.getAll(
    `SELECT substr(date, 1, 7) AS month, sum(amountCents) AS amountCents FROM (${dailySumSql}) GROUP BY month`,
    [currency, startDate, endDate],
  );
}

export function sumInvoicedByMonth(handle, scope) {
  const dailySumSql = `
    SELECT issueDate AS date, sum(totalCents) AS amountCents FROM invoices
    WHERE currency = ? AND issueDate BETWEEN ? AND ? AND status <> 'void' GROUP BY issueDate`;
  return sumByMonth(handle, dailySumSql, scope);
}

export function sumInvoicedTaxByName(handle, { currency, startDate, endDate }) {
  return handle.getAll(
    `SELECT tax.value ->> 'name' AS name, sum(tax.value ->> 'amountCents') AS amountCents
     FROM invoices, json_each(invoices.taxAmounts) AS tax
     WHERE currency = ? AND issueDate BETWEEN ? AND ? AND status <> 'void' GROUP BY 1 ORDER BY 1`,
    [currency, startDate, endDate],
  );
}

export function sumCollectedByMonth(handle, scope) {
  const dailySumSql = `
    SELECT date, sum(iif(kind = 'refund', -amountCents, amountCents)) AS amountCents FROM payments
    WHERE currency = ? AND date BETWEEN ? AND ? GROUP BY date`;
  return sumByMonth(handle, dailySumSql, scope);
}

export async function findBilledCurrencies(handle) {
  const rows = await handle.getAll(
    `SELECT column1 AS currency FROM (VALUES ('USD'), ('CAD'), ('AUD'))
     WHERE EXISTS (SELECT 1 FROM invoices WHERE currency = column1)
       OR EXISTS (SELECT 1 FROM payments WHERE currency = column1)`,
  );
  return rows.map((row) => row.currency);
}
