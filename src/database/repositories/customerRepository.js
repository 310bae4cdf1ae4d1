import { normalizeSearchText } from "../../utils/searchText";
import { contractsTable, customersTable } from "../tables";

/** `searchText` begins with the folded name, so its order is alphabetical. */
export function findCustomerPage(handle, { isArchived, searchText, offset, limit }) {
  return customersTable.findAll(
    handle,
    "WHERE isArchived = ? AND instr(searchText, ?) ORDER BY searchText, id LIMIT ? OFFSET ?",
    [Number(isArchived), normalizeSearchText(searchText), limit, offset],
  );
}

export function findNewestCustomers(handle, limit) {
  return customersTable.findAll(handle, "WHERE NOT isArchived ORDER BY rowid DESC LIMIT ?", [limit]);
}

export function countCustomers(handle) {
  return handle.getFirst(
    `SELECT (SELECT count(*) FROM customers WHERE isArchived = 0) AS activeCount,
       (SELECT count(*) FROM customers WHERE isArchived = 1) AS archivedCount`,
  );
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
