import { useNavigation } from "@react-navigation/native";

import { Button, Card, CardList, ListRow, Notice, SectionHeader, ValueRow } from "../../components";
import { formatInvoiceNumber, formatQuoteNumber } from "../../domain/documentNumbers";
import { calculateBalance } from "../../domain/invoices/account";
import { formatMoney } from "../../utils/money";
import { InvoiceRow } from "./InvoiceRow";
import { PaymentList } from "./PaymentList";

/** `action` replaces the button that records money, while that is the screen's main action. */
function UninvoicedBalance({ record: { estimate, totals }, account, action }) {
  const navigation = useNavigation();
  const { receivedCents, balanceCents, excessCents } = account;
  const depositDueCents = calculateBalance(totals.depositCents, receivedCents).balanceCents;
  const kind = excessCents > 0 ? "refund" : "deposit";

  function openPaymentForm() {
    // With no deposit due there is no amount to suggest, and null leaves the field blank.
    const suggestedAmountCents = excessCents || depositDueCents || null;
    navigation.navigate("PaymentForm", { estimateId: estimate.id, kind, suggestedAmountCents });
  }

  return (
    <Card>
      {depositDueCents > 0 && account.acceptedEstimate && (
        <ValueRow label="Deposit still due" value={formatMoney(depositDueCents)} />
      )}
      <ValueRow label="Received" value={formatMoney(receivedCents)} />
      <ValueRow
        label={excessCents > 0 ? "Owed to customer" : "Left to pay"}
        value={formatMoney(excessCents || balanceCents)}
        isStrong
      />
      {action && <Button variant="tinted" {...action} />}
      {!action && (excessCents > 0 || balanceCents > 0) && (
        <Button
          title={`Record ${kind}`}
          icon={kind === "refund" ? "arrow-undo" : "add"}
          variant="tinted"
          onPress={openPaymentForm}
        />
      )}
    </Card>
  );
}

function ReplacementLink({ estimate }) {
  const navigation = useNavigation();
  return (
    <CardList>
      <ListRow
        icon="wallet-outline"
        iconColor="green"
        title={`See ${formatQuoteNumber(estimate.quoteNumber)}`}
        subtitle="This job’s payments and invoice are there."
        hasChevron
        onPress={() => navigation.push("EstimateDetail", { estimateId: estimate.id })}
      />
    </CardList>
  );
}

/** The money side of an estimate that is or was accepted. `billing` is the result of `useJobBilling`. */
export function JobBillingCard({ record, billing }) {
  const { account, isAwaitingDeposit, conversionAction } = billing;
  if (!record.isLocked || !account) return null;
  const { acceptedEstimate, invoice, payments } = account;
  if (!acceptedEstimate && payments.length === 0) return null;

  function renderBilling() {
    if (acceptedEstimate && acceptedEstimate.id !== record.estimate.id) {
      return <ReplacementLink estimate={acceptedEstimate} />;
    }
    if (!invoice) {
      return (
        <>
          <UninvoicedBalance record={record} account={account} action={isAwaitingDeposit && conversionAction} />
          {payments.length > 0 && <PaymentList payments={payments} />}
        </>
      );
    }
    return (
      <>
        {invoice.estimateId !== record.estimate.id && (
          <Notice
            tone="amber"
            icon="alert-circle"
            message={`${formatInvoiceNumber(invoice.invoiceNumber)} still bills ${formatQuoteNumber(invoice.quoteNumber)}. Void and reissue it to bill this estimate; the payments move with it.`}
          />
        )}
        <CardList>
          <InvoiceRow invoice={invoice} />
        </CardList>
      </>
    );
  }

  return (
    <>
      <SectionHeader title={invoice ? "Invoice" : "Payments"} />
      {renderBilling()}
    </>
  );
}
