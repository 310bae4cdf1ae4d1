import { useNavigation } from "@react-navigation/native";

import { Notice } from "../../components";
import { formatInvoiceNumber, formatQuoteNumber } from "../../domain/documentNumbers";
import { formatMoney } from "../../utils/money";

/** Says why an invoice cannot be edited, or what has become of its job, and links to the next step. */
export function InvoiceNotice({ record }) {
  const { invoice, account } = record;
  const navigation = useNavigation();

  function createEstimateLink({ id, quoteNumber }) {
    const title = `Open ${formatQuoteNumber(quoteNumber)}`;
    return { title, onPress: () => navigation.navigate("EstimateDetail", { estimateId: id }) };
  }

  if (invoice.contractId) {
    if (invoice.status !== "void") return null;
    const onPress = () => navigation.navigate("ContractDetail", { contractId: invoice.contractId });
    const moneyText =
      account.receivedCents > 0 ? ` The ${formatMoney(account.receivedCents)} received moves to the new invoice.` : "";
    const message = `This work will not be billed again by itself. To bill it, use Bill now on the contract.${moneyText}`;
    return <Notice tone="blue" icon="repeat" message={message} action={{ title: "Open contract", onPress }} />;
  }

  const jobEstimate = account.acceptedEstimate ?? { id: invoice.estimateId, quoteNumber: invoice.quoteNumber };
  const quoteNumber = formatQuoteNumber(jobEstimate.quoteNumber);

  if (account.invoice && account.invoice.id !== invoice.id) {
    const invoiceNumber = formatInvoiceNumber(account.invoice.invoiceNumber);
    const onPress = () => navigation.push("InvoiceDetail", { invoiceId: account.invoice.id });
    const message = `Reissued as ${invoiceNumber}. Any payments for this job are there.`;
    return <Notice tone="blue" icon="receipt" message={message} action={{ title: `Open ${invoiceNumber}`, onPress }} />;
  }
  if (invoice.status === "void") {
    const jobText = account.acceptedEstimate ? `You can invoice ${quoteNumber} again.` : "This job was cancelled.";
    const moneyText =
      account.receivedCents > 0 ? ` The ${formatMoney(account.receivedCents)} received stays with it.` : "";
    return (
      <Notice tone="blue" icon="document-text" message={jobText + moneyText} action={createEstimateLink(jobEstimate)} />
    );
  }
  if (jobEstimate.id !== invoice.estimateId) {
    const message = `The customer has since accepted ${quoteNumber}. Reissue this invoice from there.`;
    return <Notice tone="amber" icon="alert-circle" message={message} action={createEstimateLink(jobEstimate)} />;
  }
  const message = `This invoice is locked. To change the work, create a variant of ${quoteNumber}.`;
  return <Notice tone="amber" icon="lock-closed" message={message} />;
}
