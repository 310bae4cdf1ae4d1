import { useNavigation } from "@react-navigation/native";

import { CANCEL_ACTION, showConfirm, showDialog } from "../../components";
import { formatInvoiceNumber, formatQuoteNumber } from "../../domain/documentNumbers";
import { convertEstimateToInvoice } from "../../services/invoices/convertEstimateToInvoice";
import { getAccount } from "../../services/payments/account";
import { useServiceRunner } from "../../state/ServiceProvider";
import { useServiceQuery } from "../../state/useServiceQuery";
import { formatMoney } from "../../utils/money";

function confirmReissue(estimate, { invoice, receivedCents }) {
  const invoiceText = `${formatQuoteNumber(estimate.quoteNumber)} gets a new invoice for ${formatMoney(estimate.totalCents)}.`;
  const paymentText = receivedCents > 0 ? ` The ${formatMoney(receivedCents)} received moves to it.` : "";
  return showConfirm({
    title: `Void ${formatInvoiceNumber(invoice.invoiceNumber)} and reissue?`,
    message: invoiceText + paymentText,
    confirmTitle: "Void and reissue",
    icon: "swap-horizontal",
  });
}

/** Resolves to "received", "notReceived", or null when dismissed. */
function askAboutDeposit(depositCents) {
  return showDialog({
    title: `Did you receive the ${formatMoney(depositCents)} deposit?`,
    message: "The invoice deducts only money that you have received.",
    icon: "wallet",
    tone: "green",
    actions: [
      { title: "Yes, I received it", value: "received", variant: "primary" },
      { title: "No, invoice the full amount", value: "notReceived", variant: "tinted" },
      CANCEL_ACTION,
    ],
  });
}

/** `account` is undefined while it loads and for an estimate that was never accepted. */
export function useJobBilling({ estimate, totals, isLocked }) {
  const navigation = useNavigation();
  const runService = useServiceRunner();
  const estimateId = estimate.id;
  const { data: account } = useServiceQuery(getAccount, { estimateId }, { isEnabled: isLocked });
  const isAwaitingDeposit = totals.depositCents > 0 && account?.receivedCents === 0;
  const depositParams = { estimateId, kind: "deposit", suggestedAmountCents: totals.depositCents };
  const openInvoice = (invoice) => navigation.navigate("InvoiceDetail", { invoiceId: invoice.id });

  async function convertEstimate() {
    const isReissue = account.invoice !== null;
    if (isReissue && !(await confirmReissue(estimate, account))) return;

    const depositAnswer = isAwaitingDeposit ? await askAboutDeposit(totals.depositCents) : "notReceived";
    if (depositAnswer === "received") {
      navigation.navigate("PaymentForm", { ...depositParams, isConversion: true, isReissue });
    } else if (depositAnswer === "notReceived") {
      openInvoice(await runService(convertEstimateToInvoice, { estimateId, isReissue }));
    }
  }

  const conversionAction = { title: "Convert to invoice", icon: "receipt-outline", onPress: convertEstimate };

  function getMainAction() {
    if (account?.acceptedEstimate?.id !== estimateId) return null;
    if (!account.invoice && !isAwaitingDeposit) return conversionAction;
    if (!account.invoice) {
      const onPress = () => navigation.navigate("PaymentForm", depositParams);
      return { title: "Record deposit", icon: "wallet-outline", onPress };
    }
    if (account.invoice.estimateId !== estimateId) {
      return { title: "Void and reissue", icon: "swap-horizontal", onPress: convertEstimate };
    }
    return { title: "Open invoice", icon: "receipt-outline", onPress: () => openInvoice(account.invoice) };
  }

  return { account, isAwaitingDeposit, conversionAction, mainAction: getMainAction() };
}
