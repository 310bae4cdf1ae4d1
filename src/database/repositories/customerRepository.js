import { normalizeSearchText } from "../../utils/searchText";
import { joinConditions } from "../joinConditions";
import { planSearch } from "../searchIndex";
import { contractsTable, customersTable } from "../tables";

/** `searchText` begins with the folded name, so its order is alphabetical. */
export async function findCustomerPage(handle, { isArchived, searchText, afterRow, limit }) {
  const { source, conditions } = await planSearch(handle, "customers", [normalizeSearchText(searchText)]);
  const { condition, params } = joinConditions([
    ...conditions,
    ["isArchived = ?", Number(isArchived)],
    afterRow && ["(searchText, id) > (?, ?)", afterRow.searchText, afterRow.id],
  ]);
  return handle.getAll(
    `SELECT id, name, phone, email, siteAddress, searchText FROM ${source}
     WHERE ${condition} ORDER BY searchText, id LIMIT ?`,
    [...params, limit],
  );
}

export function findNewestCustomers(handle, limit) {
  return customersTable.findAll(handle, "WHERE NOT isArchived ORDER BY rowid DESC LIMIT ?", [limit]);
}

export async function hasAnyCustomer(handle, { isArchived }) {
  return (await handle.getFirst("SELECT 1 FROM customers WHERE isArchived = ? LIMIT 1", [Number(isArchived)])) !== null;
}

/** Returns the columns that list rows show, newest first. */
export async function findCustomerHistory(handle, customerId) {
  const estimates = await handle.getAll(
    `SELECT id, quoteNumber, title, variantLabel, status, declineReason, replacedByEstimateId, currency, totalCents,
       issueDate, validUntil, decidedDate, lastActivityAt, signatureFileId,
       (SELECT quoteNumber FROM estimates AS replacement WHERE replacement.id = estimates.replacedByEstimateId)
         AS replacedByQuoteNumber
     FROM estimates WHERE customerId = ? ORDER BY quoteNumber DESC`,
    [customerId],
  );
  const invoices = await handle.getAll(
    `SELECT id, invoiceNumber, title, status, currency, totalCents, receivedCents, issueDate, dueDate
     FROM invoices WHERE customerId = ? ORDER BY invoiceNumber DESC`,
    [customerId],
  );
  const contracts = await handle.getAll(
    `SELECT id, title, billing, amountCents, currency, isActive, startDate, endDate
     FROM contracts WHERE customerId = ? ORDER BY createdAt DESC`,
    [customerId],
  );
  return {
    estimates,
    invoices,
    contracts: contracts.map(contractsTable.parseRow),
  };
}
