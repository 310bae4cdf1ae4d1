const IS_WON = "status = 'accepted' AND replacedByEstimateId IS NULL";

// One row per job. A won job is dated by its first acceptance, so that a later change order does not move the win.
const JOBS = `
  SELECT
    CASE
      WHEN max(${IS_WON}) THEN 'won'
      WHEN max(status IN ('draft', 'sent')) THEN 'open'
      WHEN max(status = 'declined') THEN 'declined'
      ELSE 'expired'
    END AS outcome,
    iif(max(${IS_WON}), min(iif(status = 'accepted', decidedDate, NULL)), max(decidedDate)) AS decidedDate,
    max(iif(${IS_WON}, id, NULL)) AS wonEstimateId,
    max(iif(${IS_WON}, currency, NULL)) AS currency,
    max(iif(${IS_WON}, totalCents, NULL)) AS totalCents
  FROM estimates GROUP BY measurementSetId`;

export function countJobsByOutcome(handle, { startDate, endDate }) {
  return handle.getAll(
    `SELECT outcome, count(*) AS jobCount FROM (${JOBS})
     WHERE outcome = 'open' OR decidedDate BETWEEN ? AND ? GROUP BY outcome`,
    [startDate, endDate],
  );
}

export function findWonJobTotals(handle, { startDate, endDate, currency }) {
  return handle.getAll(`SELECT totalCents FROM (${JOBS}) WHERE currency = ? AND decidedDate BETWEEN ? AND ?`, [
    currency,
    startDate,
    endDate,
  ]);
}

/** An option group without a name is known by the description of its one line or fee. */
export function findMostDeclinedOptions(handle, { startDate, endDate, limit }) {
  return handle.getAll(
    `SELECT max(name) AS name, sum(NOT isAccepted) AS declinedCount, count(*) AS offeredCount
     FROM (
       SELECT optionGroups.isAccepted, trim(coalesce(
         nullif(optionGroups.name, ''),
         (SELECT description FROM lineItems WHERE optionGroupId = optionGroups.id),
         (SELECT description FROM extraFees WHERE optionGroupId = optionGroups.id))) AS name
       FROM (${JOBS}) AS jobs
       JOIN optionGroups ON optionGroups.estimateId = jobs.wonEstimateId
       WHERE jobs.decidedDate BETWEEN ? AND ?)
     GROUP BY name COLLATE NOCASE HAVING declinedCount > 0
     ORDER BY declinedCount DESC, offeredCount, 1 LIMIT ?`,
    [startDate, endDate, limit],
  );
}

export function sumInvoicedByMonth(handle, { startDate, endDate, currency }) {
  return handle.getAll(
    `SELECT substr(issueDate, 1, 7) AS month, sum(totalCents) AS amountCents FROM invoices
     WHERE currency = ? AND issueDate BETWEEN ? AND ? AND status <> 'void' GROUP BY month`,
    [currency, startDate, endDate],
  );
}

export function sumCollectedByMonth(handle, { startDate, endDate, currency }) {
  return handle.getAll(
    `SELECT substr(date, 1, 7) AS month, sum(iif(kind = 'refund', -amountCents, amountCents)) AS amountCents
     FROM payments WHERE currency = ? AND date BETWEEN ? AND ? GROUP BY month`,
    [currency, startDate, endDate],
  );
}

export async function findUsedCurrencies(handle) {
  const rows = await handle.getAll(
    `SELECT DISTINCT currency FROM invoices
     UNION SELECT DISTINCT currency FROM payments
     UNION SELECT DISTINCT currency FROM estimates WHERE status = 'accepted'`,
    [],
  );
  return rows.map((row) => row.currency);
}
