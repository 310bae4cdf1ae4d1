import { AmountCard, ProgressBar, Text } from "../../components";
import { getInvoiceBadge } from "../../domain/invoices/invoiceStatus";
import { useBusinessProfile } from "../../state/useBusinessProfile";
import { useCurrentDate } from "../../state/useCurrentDate";
import { formatMoney } from "../../utils/money";

export function BalanceCard({ record }) {
  const { invoice, balanceCents, excessCents } = record;
  const { totalCents, receivedCents, currency } = invoice;
  const profile = useBusinessProfile();
  const badge = getInvoiceBadge(invoice, useCurrentDate());
  const label = excessCents > 0 ? "Owed to customer" : "Balance due";
  const isVoid = invoice.status === "void";
  const amount = formatMoney(excessCents || balanceCents);

  return (
    <AmountCard
      role="status"
      aria-label={`${label} ${amount}`}
      caption={currency === profile.currency ? label : `${label} in ${currency}`}
      amount={amount}
      color={isVoid ? "textSecondary" : "text"}
      badge={badge}
    >
      {!isVoid && <ProgressBar label="Share received" fraction={balanceCents === 0 ? 1 : receivedCents / totalCents} />}
      <Text variant="caption">
        {isVoid
          ? `Voided. It was for ${formatMoney(totalCents)}.`
          : `${formatMoney(receivedCents)} of ${formatMoney(totalCents)} received`}
      </Text>
    </AmountCard>
  );
}
