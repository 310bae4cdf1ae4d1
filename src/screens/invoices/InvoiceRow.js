import { useNavigation } from "@react-navigation/native";
import { memo } from "react";

import { RecordRow } from "../../components";
import { formatInvoiceNumber } from "../../domain/documentNumbers";
import { calculateInvoiceBalance, getInvoiceBadge } from "../../domain/invoices/invoiceStatus";
import { useBusinessProfile } from "../../state/useBusinessProfile";
import { useCurrentDate } from "../../state/useCurrentDate";
import { formatMoney } from "../../utils/money";
import { joinDetails } from "../../utils/text";

/** An open invoice shows its balance; any other shows its total. */
export const InvoiceRow = memo(function InvoiceRow({ invoice }) {
  const navigation = useNavigation();
  const profile = useBusinessProfile();
  const badge = getInvoiceBadge(invoice, useCurrentDate());
  const amountCents = invoice.status === "open" ? calculateInvoiceBalance(invoice).balanceCents : invoice.totalCents;
  const currencySuffix = invoice.currency === profile.currency ? "" : ` ${invoice.currency}`;

  return (
    <RecordRow
      customerName={invoice.customerName}
      description={joinDetails([formatInvoiceNumber(invoice.invoiceNumber), invoice.title])}
      amount={formatMoney(amountCents) + currencySuffix}
      badge={badge}
      onPress={() => navigation.navigate("InvoiceDetail", { invoiceId: invoice.id })}
    />
  );
});
