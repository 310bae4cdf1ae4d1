import { Badge, Row, SummaryCard } from "../../components";
import { useBusinessProfile } from "../../state/useBusinessProfile";
import { formatMoney } from "../../utils/money";
import { formatCount } from "../../utils/text";

export function ReceivablesCard({ receivables }) {
  const { currency, openCount, owedCents, overdueCount, overdueCents } = receivables;
  const profile = useBusinessProfile();

  return (
    <SummaryCard
      caption={currency === profile.currency ? "Total owed" : `Total owed in ${currency}`}
      figures={[formatMoney(owedCents)]}
      icon="wallet"
      color="green"
    >
      <Row gap={6} isWrapping>
        <Badge label={formatCount(openCount, "open invoice")} />
        {overdueCount > 0 && <Badge tone="red" icon="alert-circle" label={`${formatMoney(overdueCents)} overdue`} />}
      </Row>
    </SummaryCard>
  );
}
