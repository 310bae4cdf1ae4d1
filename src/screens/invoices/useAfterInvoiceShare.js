import { showConfirm } from "../../components";
import { isInvoiceUnsent } from "../../domain/invoices/invoiceStatus";
import { getInvoiceRecord } from "../../services/invoices/getInvoiceRecord";
import { markInvoiceSent } from "../../services/invoices/invoiceSending";
import { useServiceRunner } from "../../state/ServiceProvider";

/** Returns the step that follows Share or Email. Neither reports whether anything was sent, so the user is asked. */
export function useAfterInvoiceShare() {
  const runService = useServiceRunner();
  return async function handleShared({ invoiceId }) {
    const { invoice } = await runService(getInvoiceRecord, { invoiceId });
    if (!isInvoiceUnsent(invoice)) return;
    const isSent = await showConfirm({
      title: `Did it go to ${invoice.customerName}?`,
      message: "If you sent it, it comes off your invoices to send.",
      confirmTitle: "Mark sent",
      cancelTitle: "Not yet",
      icon: "paper-plane",
    });
    if (isSent) await runService(markInvoiceSent, { invoiceId });
  };
}
