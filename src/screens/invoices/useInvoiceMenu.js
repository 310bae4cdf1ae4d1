import { useNavigation } from "@react-navigation/native";

import { showActionMenu, showConfirm, showToast } from "../../components";
import { formatInvoiceNumber, formatQuoteNumber } from "../../domain/documentNumbers";
import { isInvoiceUnsent } from "../../domain/invoices/invoiceStatus";
import { markInvoiceSent } from "../../services/invoices/invoiceSending";
import { voidInvoice } from "../../services/invoices/voidInvoice";
import { useServiceRunner } from "../../state/ServiceProvider";
import { formatMoney } from "../../utils/money";

function describeVoiding({ contractId, receivedCents }) {
  const received = `The ${formatMoney(receivedCents)} received`;
  const paymentText = contractId
    ? `${received} moves to the new invoice if you bill this work again. Until then it shows as owed to the customer.`
    : `${received} stays with the job and counts toward its next invoice.`;
  return ["It keeps its number, and nothing is owed on it.", receivedCents > 0 && paymentText, "This cannot be undone."]
    .filter(Boolean)
    .join(" ");
}

/** Returns the function that opens an invoice's menu. */
export function useInvoiceMenu(invoice) {
  const navigation = useNavigation();
  const runService = useServiceRunner();
  const { id: invoiceId, estimateId, contractId, customerId } = invoice;
  const invoiceNumber = formatInvoiceNumber(invoice.invoiceNumber);

  async function confirmVoiding() {
    const isConfirmed = await showConfirm({
      title: `Void ${invoiceNumber}?`,
      message: describeVoiding(invoice),
      confirmTitle: "Void invoice",
      icon: "ban",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runService(voidInvoice, { invoiceId });
    showToast({ message: `${invoiceNumber} is void` });
  }

  return () =>
    showActionMenu({
      title: invoiceNumber,
      actions: [
        isInvoiceUnsent(invoice) && {
          title: "Mark sent",
          subtitle: "If you handed it over another way",
          icon: "paper-plane-outline",
          onPress: () => runService(markInvoiceSent, { invoiceId }),
        },
        estimateId && {
          title: `Open ${formatQuoteNumber(invoice.quoteNumber)}`,
          icon: "document-text-outline",
          onPress: () => navigation.navigate("EstimateDetail", { estimateId }),
        },
        contractId && {
          title: "Open contract",
          icon: "repeat-outline",
          onPress: () => navigation.navigate("ContractDetail", { contractId }),
        },
        {
          title: "Open customer",
          icon: "person-outline",
          onPress: () => navigation.navigate("CustomerDetail", { customerId }),
        },
        invoice.status !== "void" && {
          title: "Void invoice",
          icon: "ban-outline",
          isDestructive: true,
          onPress: confirmVoiding,
        },
      ],
    });
}
