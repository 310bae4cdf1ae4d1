import { useNavigation } from "@react-navigation/native";

import { CardList, ListRow } from "../../components";
import { getSignedAmountCents } from "../../domain/invoices/account";
import { formatPaymentMethod, PAYMENT_KIND_LABELS } from "../../domain/invoices/payments";
import { useCurrentDate } from "../../state/useCurrentDate";
import { colors } from "../../theme";
import { formatDate } from "../../utils/dates";
import { formatMoney } from "../../utils/money";
import { joinDetails } from "../../utils/text";
import { PAYMENT_METHOD_ICONS } from "./paymentMethodIcons";

function describePayment({ date, currency, method, note }, currentDate) {
  const dateStyle = date.slice(0, 4) === currentDate.slice(0, 4) ? "short" : "medium";
  return joinDetails([formatDate(date, currency, dateStyle), formatPaymentMethod(method, currency), note]);
}

export function PaymentList({ payments }) {
  const navigation = useNavigation();
  const currentDate = useCurrentDate();

  function editPayment({ id, kind, measurementSetId, invoiceId }) {
    navigation.navigate("PaymentForm", { paymentId: id, kind, measurementSetId, invoiceId });
  }

  return (
    <CardList>
      {payments.map((payment) => (
        <ListRow
          key={payment.id}
          icon={payment.kind === "refund" ? "arrow-undo-outline" : PAYMENT_METHOD_ICONS[payment.method]}
          iconColor={payment.kind === "refund" ? colors.amber : colors.green}
          title={PAYMENT_KIND_LABELS[payment.kind]}
          subtitle={describePayment(payment, currentDate)}
          value={formatMoney(getSignedAmountCents(payment))}
          onPress={() => editPayment(payment)}
        />
      ))}
    </CardList>
  );
}
