import { findJobInvoice } from "../../database/repositories/invoiceRepository";
import { invoicesTable } from "../../database/tables";

/** A job's payments stay with the job for its next invoice. A contract invoice keeps its own until rebilled. */
function markInvoiceVoid(handle, invoice) {
  const receivedCents = invoice.measurementSetId ? 0 : invoice.receivedCents;
  return invoicesTable.update(handle, invoice.id, { status: "void", receivedCents });
}

export async function voidJobInvoice(handle, measurementSetId) {
  const invoice = await findJobInvoice(handle, measurementSetId);
  if (invoice) await markInvoiceVoid(handle, invoice);
}

export function voidInvoice(context, { invoiceId }) {
  return context.database.runTransaction(async (handle) => {
    await markInvoiceVoid(handle, await invoicesTable.findById(handle, invoiceId));
  });
}
