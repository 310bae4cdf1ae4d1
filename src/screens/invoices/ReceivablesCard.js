import { Badge, Card, Row, Text } from "../../components";
import { useBusinessProfile } from "../../state/useBusinessProfile";
import { formatMoney } from "../../utils/money";
import { formatCount } from "../../utils/text";

export function ReceivablesCard({ receivables }) {
  const { currency, openCount, owedCents, overdueCount, overdueCents } = receivables;
  const profile = useBusinessProfile();

  return (
    <Card>
      <Row justify="space-between" isWrapping gap={4}>
        <Text variant="label">{currency === profile.currency ? "Total owed" : `Total owed in ${currency}`}</Text>
        {overdueCount > 0 && <Badge tone="red" label={`${formatMoney(overdueCents)} overdue`} />}
      </Row>
      <Row justify="space-between" align="baseline" isWrapping gap={4}>
        <Text variant="title" isTabular>
          {formatMoney(owedCents)}
        </Text>
        <Text variant="caption">{formatCount(openCount, "open invoice")}</Text>
      </Row>
    </Card>
  );
}
