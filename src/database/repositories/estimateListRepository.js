import { normalizeSearchText } from "../../utils/searchText";
import { joinConditions } from "../joinConditions";
import { findMatchingNumbers } from "../searchIndex";

// The sent or expired variants of a job are one offer, so a list shows only the first of them.
const GROUPED_STATUSES = ["sent", "expired"];
const SIBLINGS = `FROM estimates AS sibling INDEXED BY estimatesByStatusAndJob
  WHERE sibling.measurementSetId = estimate.measurementSetId AND sibling.status = estimate.status`;
const IS_FIRST_VARIANT = `NOT EXISTS (SELECT 1 ${SIBLINGS} AND sibling.quoteNumber < estimate.quoteNumber)`;

const LIST_COLUMNS = `estimate.id, estimate.quoteNumber, estimate.title, estimate.variantLabel, estimate.status,
  estimate.declineReason, estimate.currency, estimate.totalCents, estimate.validUntil, estimate.decidedDate,
  estimate.lastActivityAt, estimate.signatureFileId, estimate.replacedByEstimateId, estimate.sentTotalCents,
  customer.name AS customerName,
  (SELECT quoteNumber FROM estimates WHERE id = estimate.replacedByEstimateId) AS replacedByQuoteNumber,
  (SELECT status FROM invoices WHERE estimateId = estimate.id AND status <> 'void') AS invoiceStatus`;
const LIST_SOURCE = "estimates AS estimate JOIN customers AS customer ON customer.id = estimate.customerId";

/** `conditions` are entries for `joinConditions`, and `variantCount` is an SQL expression. */
function selectPage(handle, { conditions, variantCount = "1", afterRow, limit }) {
  const { condition, params } = joinConditions([
    ...conditions,
    afterRow && ["estimate.quoteNumber < ?", afterRow.quoteNumber],
  ]);
  return handle.getAll(
    `SELECT ${LIST_COLUMNS}, ${variantCount} AS variantCount FROM ${LIST_SOURCE}
     WHERE ${condition} ORDER BY estimate.quoteNumber DESC LIMIT ?`,
    [...params, limit],
  );
}

/** Returns a page of one status, newest first. `variantCount` is the number of estimates that a row represents. */
export function findEstimatePage(handle, { status, ...page }) {
  const isGrouped = GROUPED_STATUSES.includes(status);
  const conditions = [["estimate.status = ?", status], isGrouped && [IS_FIRST_VARIANT]];
  return selectPage(handle, { ...page, conditions, variantCount: isGrouped ? `(SELECT count(*) ${SIBLINGS})` : "1" });
}

/** Returns a page of the estimates of every status that match `searchText` or `quoteNumber`, newest first. */
export async function searchEstimatePage(handle, { searchText, quoteNumber, afterRow, limit }) {
  const search = { text: normalizeSearchText(searchText), beforeNumber: afterRow?.quoteNumber, limit };
  const quoteNumbers = [...(await findMatchingNumbers(handle, "estimates", search)), quoteNumber];
  const conditions = [["estimate.quoteNumber IN (SELECT value FROM json_each(?))", JSON.stringify(quoteNumbers)]];
  return selectPage(handle, { conditions, afterRow, limit });
}

export function findJobListRows(handle, measurementSetId) {
  return handle.getAll(
    `SELECT ${LIST_COLUMNS}, 1 AS variantCount FROM ${LIST_SOURCE}
     WHERE estimate.measurementSetId = ? ORDER BY estimate.quoteNumber`,
    [measurementSetId],
  );
}

/** Returns `{ currency, jobCount, totalCents }` for each currency of one status. */
export function findStatusTotals(handle, status) {
  return handle.getAll(
    "SELECT currency, jobCount, totalCents FROM statusTotals WHERE status = ? AND jobCount > 0 ORDER BY jobCount DESC",
    [status],
  );
}

export async function hasAnyEstimate(handle) {
  return (await handle.getFirst("SELECT 1 FROM estimates LIMIT 1")) !== null;
}
