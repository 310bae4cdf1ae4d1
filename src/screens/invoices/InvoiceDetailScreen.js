import { useNavigation } from "@react-navigation/native";

import { Button, Card, IconButton, QueryScreen, Screen, SectionHeader, Text } from "../../components";
import { formatInvoiceNumber, formatQuoteNumber } from "../../domain/documentNumbers";
import { getInvoiceRecord } from "../../services/invoices/getInvoiceRecord";
import { useServiceQuery } from "../../state/useServiceQuery";
import { formatMonth } from "../../utils/dates";
import { DocumentActions } from "../documents/DocumentActions";
import { BalanceCard } from "./BalanceCard";
import { InvoiceBreakdown } from "./InvoiceBreakdown";
import { InvoiceNotice } from "./InvoiceNotice";
import { PaymentList } from "./PaymentList";
import { useInvoiceMenu } from "./useInvoiceMenu";

function describeOrigin({ quoteNumber, periodMonth }) {
  if (quoteNumber) return `from ${formatQuoteNumber(quoteNumber)}`;
  return periodMonth ? formatMonth(periodMonth) : "contract";
}

function InvoiceDetail({ record }) {
  const { invoice, payments, balanceCents, excessCents } = record;
  const navigation = useNavigation();
  const openMenu = useInvoiceMenu(invoice);
  const openPaymentForm = (kind) => navigation.navigate("PaymentForm", { invoiceId: invoice.id, kind });

  function renderMainAction() {
    if (balanceCents > 0) return <Button title="Add payment" icon="add" onPress={() => openPaymentForm("payment")} />;
    if (excessCents === 0) return null;
    return <Button title="Record refund" icon="arrow-undo" onPress={() => openPaymentForm("refund")} />;
  }

  return (
    <Screen
      title={invoice.customerName}
      subtitle={`${formatInvoiceNumber(invoice.invoiceNumber)} · ${describeOrigin(invoice)}`}
      headerRight={<IconButton icon="ellipsis-horizontal" label="More actions" onPress={openMenu} />}
      bottomBar={renderMainAction()}
    >
      <BalanceCard record={record} />
      <DocumentActions kind="invoice" params={{ invoiceId: invoice.id }} />
      {(payments.length > 0 || balanceCents > 0) && <SectionHeader title="Payments" />}
      {payments.length > 0 && <PaymentList payments={payments} />}
      {payments.length === 0 && balanceCents > 0 && (
        <Card>
          <Text variant="subhead" color="textSecondary">
            Nothing received yet. Add each payment as it comes in.
          </Text>
        </Card>
      )}
      <InvoiceNotice record={record} />
      <InvoiceBreakdown record={record} />
    </Screen>
  );
}

export function InvoiceDetailScreen({ route }) {
  const query = useServiceQuery(getInvoiceRecord, { invoiceId: route.params.invoiceId });
  return (
    <QueryScreen query={query} title="Invoice">
      {(record) => <InvoiceDetail record={record} />}
    </QueryScreen>
  );
}
