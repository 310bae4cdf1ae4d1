import { findBusinessProfile } from "../../database/repositories/businessProfileRepository";
import { allocateNumber } from "../../database/repositories/counterRepository";
import { findInvoice } from "../../database/repositories/invoiceRepository";
import { customersTable, invoicesTable } from "../../database/tables";
import { formatInvoiceNumber, formatQuoteNumber } from "../../domain/documentNumbers";
import { getSettlementStatus } from "../../domain/invoices/invoiceStatus";
import { addDaysToDate } from "../../utils/dates";
import { normalizeSearchText } from "../../utils/searchText";
import { getCurrentDate } from "../clock";
import { insertSnapshots } from "../files/insertSnapshot";

function buildSearchText(invoiceNumber, { quoteNumber, title }) {
  const terms = [formatInvoiceNumber(invoiceNumber), quoteNumber && formatQuoteNumber(quoteNumber), title];
  return normalizeSearchText(terms.filter(Boolean).join(" "));
}

async function insertInvoiceSnapshots(handle, context, business, drafts) {
  const customerIds = drafts.map(({ customerId }) => customerId);
  const customers = await customersTable.findByIds(handle, customerIds);
  const customersById = new Map(customers.map((customer) => [customer.id, customer]));
  const contents = drafts.map(({ customerId, work }) => ({ business, customer: customersById.get(customerId), work }));
  return insertSnapshots(handle, context, { contents, fileIds: [business.logoFileId] });
}

/**
 * Numbers the invoices in the order of `drafts`, takes the snapshot of each one's work, the business and the customer
 * as they are now, and returns their ids. A draft is `{ customerId, title, currency, work }` with either a job's
 * `{ measurementSetId, estimateId, quoteNumber, receivedCents }` or `{ contractId, periodMonth, isAutomatic }`.
 */
export async function insertInvoices(handle, context, drafts) {
  if (drafts.length === 0) return [];
  const business = await findBusinessProfile(handle);
  const snapshotIds = await insertInvoiceSnapshots(handle, context, business, drafts);
  const firstNumber = await allocateNumber(handle, "invoice", drafts.length);
  const issueDate = getCurrentDate(context);
  const dueDate = addDaysToDate(issueDate, business.dueDays);

  const invoices = drafts.map((draft, index) => {
    const { work, receivedCents = 0, isAutomatic = false } = draft;
    const invoiceNumber = firstNumber + index;
    return {
      id: context.device.ids.createId(),
      invoiceNumber,
      customerId: draft.customerId,
      measurementSetId: draft.measurementSetId,
      estimateId: draft.estimateId,
      contractId: draft.contractId,
      periodMonth: draft.periodMonth,
      isAutomatic,
      title: draft.title,
      status: getSettlementStatus(work.totalCents, receivedCents),
      currency: draft.currency,
      taxAmounts: work.taxAmounts,
      totalCents: work.totalCents,
      receivedCents,
      issueDate,
      dueDate,
      snapshotId: snapshotIds[index],
      searchText: buildSearchText(invoiceNumber, draft),
    };
  });
  await invoicesTable.insertMany(handle, invoices);
  return invoices.map(({ id }) => id);
}

/** Inserts one draft of `insertInvoices`, and returns the invoice. */
export async function insertInvoice(handle, context, draft) {
  const [invoiceId] = await insertInvoices(handle, context, [draft]);
  return findInvoice(handle, invoiceId);
}
