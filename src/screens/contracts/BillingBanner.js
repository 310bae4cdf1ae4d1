import { useNavigation } from "@react-navigation/native";

import { Notice } from "../../components";
import { getUnseenBilling, markBillingSeen } from "../../services/contracts/billingBanner";
import { useServiceRunner } from "../../state/ServiceProvider";
import { useServiceQuery } from "../../state/useServiceQuery";
import { formatCount } from "../../utils/text";

/** Announces the invoices of automatic billing until the owner has opened them. */
export function BillingBanner() {
  const navigation = useNavigation();
  const runService = useServiceRunner();
  const { data: billing } = useServiceQuery(getUnseenBilling);
  if (!billing?.invoiceCount) return null;

  async function openInvoices() {
    await runService(markBillingSeen, billing);
    navigation.navigate("RaisedInvoices", { afterInvoiceNumber: billing.afterInvoiceNumber });
  }

  return (
    <Notice
      tone="green"
      icon="receipt"
      message={`${formatCount(billing.invoiceCount, "new invoice")} from your contracts, ready to send.`}
      action={{ title: "See new invoices", onPress: openInvoices }}
    />
  );
}
