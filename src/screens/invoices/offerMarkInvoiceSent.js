import { isInvoiceUnsent } from "../../domain/invoices/invoiceStatus";
import { getInvoiceRecord } from "../../services/invoices/getInvoiceRecord";
import { markInvoiceSent } from "../../services/invoices/invoiceSending";
import { confirmDocumentSent } from "../documents/confirmDocumentSent";

export async function offerMarkInvoiceSent(runService, { invoiceId }) {
  const { invoice } = await runService(getInvoiceRecord, { invoiceId });
  if (!isInvoiceUnsent(invoice)) return;
  const isSent = await confirmDocumentSent(invoice.customerName, "If you sent it, it comes off your invoices to send.");
  if (isSent) await runService(markInvoiceSent, { invoiceId });
}
