import { normalizeSearchText } from "../../utils/searchText";
import { joinConditions } from "../joinConditions";
import { planSearch } from "../searchIndex";
import { contractsTable } from "../tables";

export async function findContractPage(handle, { searchText = "", afterRow, limit }) {
  const { source, conditions } = await planSearch(handle, "contracts", [normalizeSearchText(searchText)]);
  const { condition, params } = joinConditions([
    ...conditions,
    afterRow && ["(sortKey, rowid) > (SELECT sortKey, rowid FROM contracts WHERE id = ?)", afterRow.id],
  ]);
  // The subquery sorts the keys alone; only the page's rows are read and joined.
  const rows = await handle.getAll(
    `SELECT contracts.id, title, billing, amountCents, currency, schedule, startDate, endDate, isActive,
       customers.name AS customerName
     FROM (SELECT rowid AS pageRowId, sortKey FROM ${source} WHERE ${condition} ORDER BY sortKey, rowid LIMIT ?) AS page
     JOIN contracts ON contracts.rowid = pageRowId
     JOIN customers ON customers.id = customerId
     ORDER BY page.sortKey, pageRowId`,
    [...params, limit],
  );
  return rows.map(contractsTable.parseRow);
}

export async function hasAnyContract(handle) {
  return (await handle.getFirst("SELECT 1 FROM contracts LIMIT 1")) !== null;
}

/** Returns the active contracts whose dates reach past `lastBilledMonth` into a month up to `lastEndedMonth`. */
export async function findContractsDueForBilling(handle, lastEndedMonth) {
  const rows = await handle.getAll(
    `SELECT id, customerId, title, billing, lineItems, amountCents, currency, taxes, startDate, endDate, isActive,
       lastBilledMonth, waivedMonths
     FROM contracts
     WHERE isActive AND lastBilledMonth < ? AND (endDate IS NULL OR substr(endDate, 1, 7) > lastBilledMonth)
     ORDER BY sequenceNumber`,
    [lastEndedMonth],
  );
  return rows.map(contractsTable.parseRow);
}

/**
 * Returns the schedule and dates of the active contracts whose visits are not yet generated through `date`. With a
 * `limit`, it returns those that are furthest behind.
 */
export async function findContractsDueForScheduling(handle, { date, limit = -1 }) {
  const rows = await handle.getAll(
    `SELECT id, schedule, startDate, endDate, scheduledThroughDate FROM contracts
     WHERE isActive AND scheduledThroughDate < ? AND (endDate IS NULL OR endDate > scheduledThroughDate)
     ORDER BY scheduledThroughDate LIMIT ?`,
    [date, limit],
  );
  return rows.map(contractsTable.parseRow);
}

export async function findJobContractId(handle, { customerId, measurementSetId }) {
  const sql = "SELECT id FROM contracts WHERE customerId = ? AND measurementSetId = ?";
  return (await handle.getFirst(sql, [customerId, measurementSetId]))?.id ?? null;
}

export function findUnendedContracts(handle, currentDate) {
  return contractsTable.findAll(handle, "WHERE endDate IS NULL OR endDate >= ?", [currentDate]);
}
