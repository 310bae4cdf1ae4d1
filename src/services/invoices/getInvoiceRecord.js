import { findInvoice } from "../../database/repositories/invoiceRepository";
import { snapshotsTable } from "../../database/tables";
import { calculateInvoiceBalance } from "../../domain/invoices/invoiceStatus";
import { loadAccount } from "../payments/account";

/**
 * Returns `{ invoice, business, customer, work, payments, balanceCents, excessCents, account }`. A job's void invoice
 * has no payments of its own: they are in `account`, with the invoice that took its place.
 */
export function getInvoiceRecord(context, { invoiceId }) {
  return context.database.runQuery(async (handle) => {
    const invoice = await findInvoice(handle, invoiceId);
    const { content } = await snapshotsTable.findById(handle, invoice.snapshotId);
    const account = await loadAccount(handle, { invoiceId });
    const payments = account.invoice?.id === invoiceId ? account.payments : [];
    return { ...content, invoice, payments, ...calculateInvoiceBalance(invoice), account };
  });
}
