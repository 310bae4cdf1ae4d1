import {
  findInvoicePage,
  hasAnyInvoice,
  sumOpenInvoicesByCurrency,
} from "../../database/repositories/invoiceRepository";
import { getCurrentDate } from "../clock";

/**
 * Lists invoices, newest first, by `contractId` or `filter`: open, overdue, unsent, paid or void; open includes the next
 * two. With `searchText`, it lists the matches among all invoices instead.
 */
export function listInvoices(context, criteria) {
  const currentDate = getCurrentDate(context);
  return context.database.runQuery((handle) => findInvoicePage(handle, { ...criteria, currentDate }));
}

/** `receivables` has one entry for each currency in which something is owed. */
export function getInvoiceSummary(context) {
  return context.database.runQuery(async (handle) => ({
    hasInvoices: await hasAnyInvoice(handle),
    receivables: await sumOpenInvoicesByCurrency(handle, getCurrentDate(context)),
  }));
}
