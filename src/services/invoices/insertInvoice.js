import { findBusinessProfile } from "../../database/repositories/businessProfileRepository";
import { allocateNumber } from "../../database/repositories/counterRepository";
import { findInvoice } from "../../database/repositories/invoiceRepository";
import { customersTable, invoicesTable } from "../../database/tables";
import { formatInvoiceNumber, formatQuoteNumber } from "../../domain/documentNumbers";
import { getSettlementStatus } from "../../domain/invoices/invoiceStatus";
import { buildContractWork } from "../../domain/invoices/invoiceWork";
import { addDaysToDate } from "../../utils/dates";
import { normalizeSearchText } from "../../utils/searchText";
import { getCurrentDate } from "../clock";
import { insertSnapshot } from "../files/insertSnapshot";

/** Numbers an invoice, and takes the snapshot of its work, the business and the customer as they are now. */
export async function insertInvoice(handle, context, { work, quoteNumber = null, receivedCents = 0, ...columns }) {
  const business = await findBusinessProfile(handle);
  const customer = await customersTable.findById(handle, columns.customerId);
  const content = { business, customer, work };
  const snapshotId = await insertSnapshot(handle, context, { content, fileIds: [business.logoFileId] });

  const id = context.device.ids.createId();
  const invoiceNumber = await allocateNumber(handle, "invoice");
  const issueDate = getCurrentDate(context);
  const searchTerms = [
    formatInvoiceNumber(invoiceNumber),
    quoteNumber && formatQuoteNumber(quoteNumber),
    columns.title,
  ];
  await invoicesTable.insert(handle, {
    ...columns,
    id,
    invoiceNumber,
    status: getSettlementStatus(work.totalCents, receivedCents),
    taxAmounts: work.taxAmounts,
    totalCents: work.totalCents,
    receivedCents,
    issueDate,
    dueDate: addDaysToDate(issueDate, business.dueDays),
    snapshotId,
    searchText: `${normalizeSearchText(searchTerms.filter(Boolean).join(" "))} ${customer.searchText}`,
  });
  return findInvoice(handle, id);
}

/** Issues a contract's invoice inside the caller's transaction, and returns it. */
export function insertContractInvoice(handle, context, params) {
  const { customerId, contractId, periodMonth, isAutomatic, title, currency } = params;
  const work = buildContractWork(params);
  return insertInvoice(handle, context, { customerId, contractId, periodMonth, isAutomatic, title, currency, work });
}
