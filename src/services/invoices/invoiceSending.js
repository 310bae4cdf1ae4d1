import { countUnsentInvoices } from "../../database/repositories/invoiceRepository";
import { invoicesTable } from "../../database/tables";
import { getCurrentDate } from "../clock";

export function getUnsentInvoiceCount({ database }) {
  return database.runQuery(countUnsentInvoices);
}

export function markInvoiceSent(context, { invoiceId }) {
  const sentDate = getCurrentDate(context);
  return context.database.runTransaction((handle) => invoicesTable.update(handle, invoiceId, { sentDate }));
}
