import { useNavigation } from "@react-navigation/native";

import { Notice } from "../../components";
import { getUnsentInvoiceCount } from "../../services/invoices/invoiceSending";
import { useServiceQuery } from "../../state/useServiceQuery";
import { formatCount } from "../../utils/text";

export function UnsentInvoicesBanner() {
  const navigation = useNavigation();
  const { data: invoiceCount } = useServiceQuery(getUnsentInvoiceCount);
  if (!invoiceCount) return null;

  return (
    <Notice
      tone="green"
      icon="receipt"
      message={`${formatCount(invoiceCount, "invoice")} ready to send.`}
      action={{ title: "Send invoices", onPress: () => navigation.navigate("UnsentInvoices") }}
    />
  );
}
