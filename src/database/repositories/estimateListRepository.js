import { normalizeSearchText } from "../../utils/searchText";

// The sent or expired variants of a job are one offer, so a list shows only the first of them.
const GROUPED_STATUSES = ["sent", "expired"];
const SIBLINGS = `FROM estimates AS sibling INDEXED BY estimatesByStatusAndJob
  WHERE sibling.measurementSetId = estimate.measurementSetId AND sibling.status = estimate.status`;
const IS_FIRST_VARIANT = `NOT EXISTS (SELECT 1 ${SIBLINGS} AND sibling.quoteNumber < estimate.quoteNumber)`;

const IS_JOB_WON = `EXISTS (SELECT 1 FROM estimates
  WHERE measurementSetId = estimate.measurementSetId AND status = 'accepted' AND replacedByEstimateId IS NULL)`;

const LIST_COLUMNS = `estimate.id, estimate.quoteNumber, estimate.title, estimate.variantLabel, estimate.status,
  estimate.declineReason, estimate.currency, estimate.totalCents, estimate.validUntil, estimate.decidedDate,
  estimate.lastActivityAt, estimate.signatureFileId, estimate.replacedByEstimateId, estimate.sentTotalCents,
  customer.name AS customerName,
  (SELECT quoteNumber FROM estimates WHERE id = estimate.replacedByEstimateId) AS replacedByQuoteNumber,
  (SELECT status FROM invoices WHERE estimateId = estimate.id AND status <> 'void') AS invoiceStatus`;
const LIST_SOURCE = "estimates AS estimate JOIN customers AS customer ON customer.id = estimate.customerId";

const SEARCH_SOURCE = `estimates AS estimate INDEXED BY estimatesForSearch
  JOIN customers AS customer INDEXED BY customersForSearch ON customer.id = estimate.customerId`;
const MATCHES_SEARCH = `(instr(customer.searchText, ?) OR instr(estimate.searchText, ?)
  OR estimate.quoteNumber = ?)`;

/** The subquery pages over indexes alone; only the page's rows are read and joined. */
function selectPage(source, condition) {
  return `FROM ${LIST_SOURCE} WHERE estimate.quoteNumber IN (
      SELECT quoteNumber FROM ${source} WHERE ${condition} ORDER BY quoteNumber DESC LIMIT ? OFFSET ?)
    ORDER BY estimate.quoteNumber DESC`;
}

/** Returns a page of one status, newest first. `variantCount` is the number of estimates that a row represents. */
export function findEstimatePage(handle, { status, offset, limit }) {
  const isGrouped = GROUPED_STATUSES.includes(status);
  return handle.getAll(
    `SELECT ${LIST_COLUMNS}, ${isGrouped ? `(SELECT count(*) ${SIBLINGS})` : "1"} AS variantCount
     ${selectPage("estimates AS estimate", `estimate.status = ? ${isGrouped ? `AND ${IS_FIRST_VARIANT}` : ""}`)}`,
    [status, limit, offset],
  );
}

/** Returns a page of the estimates of every status that match `searchText` or `quoteNumber`, newest first. */
export function searchEstimatePage(handle, { searchText, quoteNumber, offset, limit }) {
  const normalizedText = normalizeSearchText(searchText);
  return handle.getAll(`SELECT ${LIST_COLUMNS}, 1 AS variantCount ${selectPage(SEARCH_SOURCE, MATCHES_SEARCH)}`, [
    normalizedText,
    normalizedText,
    quoteNumber,
    limit,
    offset,
  ]);
}

export function findJobListRows(handle, measurementSetId) {
  return handle.getAll(
    `SELECT ${LIST_COLUMNS}, 1 AS variantCount FROM ${LIST_SOURCE}
     WHERE estimate.measurementSetId = ? ORDER BY estimate.quoteNumber`,
    [measurementSetId],
  );
}

/**
 * Returns `{ currency, jobCount, totalCents }` for each currency of one status. A job counts once, with its first
 * variant. A replaced estimate does not count, nor does a declined or expired variant of a job that was won.
 */
export function sumJobsByCurrency(handle, status) {
  // With min(), SQLite takes the other columns of a group from the row that holds the minimum.
  return handle.getAll(
    `SELECT currency, count(*) AS jobCount, sum(totalCents) AS totalCents
     FROM (SELECT currency, totalCents, min(quoteNumber) FROM estimates AS estimate
           WHERE status = ? AND replacedByEstimateId IS NULL AND declineReason IS NOT 'otherVariant'
             AND NOT (status IN ('declined', 'expired') AND ${IS_JOB_WON})
           GROUP BY measurementSetId)
     GROUP BY currency ORDER BY jobCount DESC`,
    [status],
  );
}

export async function hasAnyEstimate(handle) {
  return (await handle.getFirst("SELECT 1 FROM estimates LIMIT 1")) !== null;
}
