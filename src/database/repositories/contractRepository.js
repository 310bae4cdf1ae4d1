import { normalizeSearchText } from "../../utils/searchText";
import { contractsTable } from "../tables";

export async function findContractPage(handle, { searchText = "", offset, limit }) {
  const rows = await handle.getAll(
    `SELECT contracts.id, title, billing, amountCents, currency, schedule, startDate, endDate, isActive,
       customers.name AS customerName
     FROM contracts JOIN customers ON customers.id = customerId
     WHERE instr(customers.searchText, ?)
     ORDER BY isActive DESC, coalesce(endDate, '9999') DESC, customers.searchText, contracts.id
     LIMIT ? OFFSET ?`,
    [normalizeSearchText(searchText), limit, offset],
  );
  return rows.map(contractsTable.parseRow);
}

export async function countContracts(handle) {
  return (await handle.getFirst("SELECT count(*) AS rowCount FROM contracts")).rowCount;
}

/** Returns the active contracts whose dates reach past `lastBilledMonth` into a month up to `lastEndedMonth`. */
export function findContractsDueForBilling(handle, lastEndedMonth) {
  return contractsTable.findAll(
    handle,
    `WHERE isActive AND lastBilledMonth < ? AND (endDate IS NULL OR substr(endDate, 1, 7) > lastBilledMonth)
     ORDER BY createdAt, rowid`,
    [lastEndedMonth],
  );
}

export function findContractsDueForScheduling(handle, horizonDate) {
  return contractsTable.findAll(
    handle,
    "WHERE isActive AND scheduledThroughDate < ? AND (endDate IS NULL OR endDate > scheduledThroughDate)",
    [horizonDate],
  );
}

export async function findJobContractId(handle, { customerId, measurementSetId }) {
  const sql = "SELECT id FROM contracts WHERE customerId = ? AND measurementSetId = ?";
  return (await handle.getFirst(sql, [customerId, measurementSetId]))?.id ?? null;
}

export function findUnendedContracts(handle, currentDate) {
  return contractsTable.findAll(handle, "WHERE endDate IS NULL OR endDate >= ?", [currentDate]);
}
