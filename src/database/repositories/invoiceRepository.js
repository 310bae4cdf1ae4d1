import { normalizeSearchText } from "../../utils/searchText";
import { joinConditions } from "../joinConditions";
import { findMatchingNumbers } from "../searchIndex";
import { invoicesTable } from "../tables";

const FILTER_CONDITIONS = {
  open: "invoices.status = 'open'",
  overdue: "invoices.status = 'open'",
  unsent: "invoices.status = 'open' AND invoices.sentDate IS NULL",
  paid: "invoices.status = 'paid'",
  void: "invoices.status = 'void'",
};

const INVOICE_SELECTION = `
  SELECT invoices.*, customers.name AS customerName, customers.email AS customerEmail, estimates.quoteNumber
  FROM invoices
  JOIN customers ON customers.id = invoices.customerId
  LEFT JOIN estimates ON estimates.id = invoices.estimateId`;

async function selectInvoices(handle, clause, params) {
  const rows = await handle.getAll(`${INVOICE_SELECTION} ${clause}`, params);
  return rows.map(invoicesTable.parseRow);
}

export async function findInvoice(handle, invoiceId) {
  const [invoice] = await selectInvoices(handle, "WHERE invoices.id = ?", [invoiceId]);
  return invoice ?? null;
}

/** The job's one invoice that is not void, or null. */
export async function findJobInvoice(handle, measurementSetId) {
  const [invoice] = await selectInvoices(handle, "WHERE invoices.measurementSetId = ? AND invoices.status <> 'void'", [
    measurementSetId,
  ]);
  return invoice ?? null;
}

async function findSearchCondition(handle, { text, afterRow, limit }) {
  const search = { text, beforeNumber: afterRow?.invoiceNumber, limit };
  const invoiceNumbers = await findMatchingNumbers(handle, "invoices", search);
  return ["invoiceNumber IN (SELECT value FROM json_each(?))", JSON.stringify(invoiceNumbers)];
}

function listFilterConditions({ filter, currentDate, contractId }) {
  return [
    filter && [FILTER_CONDITIONS[filter]],
    filter === "overdue" && ["dueDate < ?", currentDate],
    contractId && ["contractId = ?", contractId],
  ];
}

/** Returns the columns that list rows show, newest first. A search covers every invoice, whatever the other criteria. */
export async function findInvoicePage(handle, { searchText = "", afterRow, limit, ...criteria }) {
  const text = normalizeSearchText(searchText);
  const { condition, params } = joinConditions([
    ...(text ? [await findSearchCondition(handle, { text, afterRow, limit })] : listFilterConditions(criteria)),
    afterRow && ["invoiceNumber < ?", afterRow.invoiceNumber],
  ]);
  return handle.getAll(
    `SELECT invoices.id, invoiceNumber, title, status, currency, totalCents, receivedCents, dueDate, sentDate,
       customers.name AS customerName, customers.email AS customerEmail
     FROM invoices JOIN customers ON customers.id = customerId
     WHERE ${condition} ORDER BY invoiceNumber DESC LIMIT ?`,
    [...params, limit],
  );
}

export function findInvoicesIssuedBetween(handle, { startDate, endDate }) {
  return selectInvoices(handle, "WHERE invoices.issueDate BETWEEN ? AND ? ORDER BY invoices.invoiceNumber", [
    startDate,
    endDate,
  ]);
}

export async function countInvoicesIssuedBetween(handle, { startDate, endDate }) {
  const sql = "SELECT count(*) AS invoiceCount FROM invoices WHERE issueDate BETWEEN ? AND ?";
  return (await handle.getFirst(sql, [startDate, endDate])).invoiceCount;
}

export async function countUnsentInvoices(handle) {
  const sql = `SELECT count(*) AS invoiceCount FROM invoices WHERE ${FILTER_CONDITIONS.unsent}`;
  return (await handle.getFirst(sql)).invoiceCount;
}

export async function hasAnyInvoice(handle) {
  return (await handle.getFirst("SELECT 1 FROM invoices LIMIT 1")) !== null;
}

export function sumOpenInvoicesByCurrency(handle, currentDate) {
  return handle.getAll(
    `SELECT currency,
       count(*) AS openCount,
       sum(totalCents - receivedCents) AS owedCents,
       sum(dueDate < ?) AS overdueCount,
       sum(iif(dueDate < ?, totalCents - receivedCents, 0)) AS overdueCents
     FROM invoices WHERE status = 'open' GROUP BY currency ORDER BY openCount DESC`,
    [currentDate, currentDate],
  );
}

/** Returns `{ periodMonth, status }` for each invoice of a contract. */
export function findContractInvoicePeriods(handle, contractId) {
  return handle.getAll("SELECT periodMonth, status FROM invoices WHERE contractId = ?", [contractId]);
}

/** Returns `{ contractId, periodMonth }` for each invoice of the contracts from `firstMonth` on, void ones included. */
export function findInvoicedMonths(handle, contractIds, firstMonth) {
  return handle.getAll(
    `SELECT contractId, periodMonth FROM invoices
     WHERE contractId IN (SELECT value FROM json_each(?)) AND periodMonth >= ?`,
    [JSON.stringify(contractIds), firstMonth],
  );
}

/** Returns `{ id, periodMonth, currency }` for each void invoice of a contract that still holds money. */
export function findVoidInvoicesWithPayments(handle, contractId) {
  const sql =
    "SELECT id, periodMonth, currency FROM invoices WHERE contractId = ? AND +status = 'void' AND receivedCents > 0";
  return handle.getAll(sql, [contractId]);
}
