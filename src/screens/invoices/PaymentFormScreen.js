import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { QueryScreen, showConfirm, showToast } from "../../components";
import { formatInvoiceNumber, formatQuoteNumber } from "../../domain/documentNumbers";
import { getMaxAmountCents } from "../../domain/invoices/account";
import { PAYMENT_KIND_LABELS } from "../../domain/invoices/payments";
import { convertEstimateToInvoice } from "../../services/invoices/convertEstimateToInvoice";
import { getAccount } from "../../services/payments/account";
import { deletePayment, recordPayment, updatePayment } from "../../services/payments/savePayment";
import { useServiceRunner } from "../../state/ServiceProvider";
import { useServiceQuery } from "../../state/useServiceQuery";
import { formatMoney } from "../../utils/money";
import { PaymentForm } from "./PaymentForm";

function describeAccount({ invoice, acceptedEstimate }) {
  if (invoice) return `${formatInvoiceNumber(invoice.invoiceNumber)} · ${invoice.customerName}`;
  return acceptedEstimate ? formatQuoteNumber(acceptedEstimate.quoteNumber) : "Cancelled job";
}

function NewPaymentForm({ account, params: { estimateId, invoiceId, kind, suggestedAmountCents } }) {
  const navigation = useNavigation();
  const runService = useServiceRunner();
  const maxAmountCents = getMaxAmountCents(account, { kind });

  async function savePayment(fields, allowLeaving) {
    await runService(recordPayment, { estimateId, invoiceId, kind, ...fields });
    allowLeaving();
    navigation.goBack();
    showToast({ message: `${PAYMENT_KIND_LABELS[kind]} of ${formatMoney(fields.amountCents)} recorded` });
  }

  return (
    <PaymentForm
      title={kind === "payment" ? "Add payment" : `Record ${kind}`}
      subtitle={describeAccount(account)}
      saveTitle={`Save ${kind}`}
      kind={kind}
      currency={account.currency}
      maxAmountCents={maxAmountCents}
      initialValues={{ amountCents: suggestedAmountCents === undefined ? maxAmountCents : suggestedAmountCents }}
      onSave={savePayment}
    />
  );
}

function ExistingPaymentForm({ account, params: { paymentId, kind } }) {
  const navigation = useNavigation();
  const runService = useServiceRunner();
  // Held in state because a deleted payment leaves `account` before this screen has closed.
  const [payment] = useState(() => account.payments.find(({ id }) => id === paymentId));

  async function savePayment(fields, allowLeaving) {
    await runService(updatePayment, { paymentId, ...fields });
    allowLeaving();
    navigation.goBack();
  }

  async function confirmDeletion(allowLeaving) {
    const isConfirmed = await showConfirm({
      title: `Delete this ${formatMoney(payment.amountCents)} ${kind}?`,
      message: "Delete it only if it was recorded by mistake. The balance is worked out again without it.",
      confirmTitle: "Delete",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runService(deletePayment, { paymentId });
    allowLeaving();
    navigation.goBack();
  }

  return (
    <PaymentForm
      title={`Edit ${kind}`}
      subtitle={describeAccount(account)}
      saveTitle={`Save ${kind}`}
      kind={kind}
      currency={payment.currency}
      maxAmountCents={getMaxAmountCents(account, payment)}
      initialValues={payment}
      onSave={savePayment}
      onDelete={confirmDeletion}
    />
  );
}

/** Records the deposit and issues the invoice in one transaction. */
function ConversionDepositForm({ account, params: { estimateId, suggestedAmountCents, isReissue } }) {
  const navigation = useNavigation();
  const runService = useServiceRunner();

  async function savePayment(deposit, allowLeaving) {
    const invoice = await runService(convertEstimateToInvoice, { estimateId, deposit, isReissue });
    allowLeaving();
    navigation.replace("InvoiceDetail", { invoiceId: invoice.id });
  }

  return (
    <PaymentForm
      title="Deposit received"
      subtitle={formatQuoteNumber(account.acceptedEstimate.quoteNumber)}
      saveTitle="Save and create invoice"
      kind="deposit"
      currency={account.currency}
      maxAmountCents={account.acceptedEstimate.totalCents}
      initialValues={{ amountCents: suggestedAmountCents }}
      onSave={savePayment}
    />
  );
}

export function PaymentFormScreen({ route: { params } }) {
  const { measurementSetId, estimateId, invoiceId } = params;
  const query = useServiceQuery(getAccount, { measurementSetId, estimateId, invoiceId });

  function renderForm(account) {
    if (params.paymentId) return <ExistingPaymentForm account={account} params={params} />;
    if (params.isConversion) return <ConversionDepositForm account={account} params={params} />;
    return <NewPaymentForm account={account} params={params} />;
  }

  return (
    <QueryScreen query={query} header="close" title={PAYMENT_KIND_LABELS[params.kind]}>
      {renderForm}
    </QueryScreen>
  );
}
