import { Badge, Card, Row, Text } from "../../components";
import { getEstimateBadge } from "../../domain/estimates/estimateBadge";
import { useCurrentDate } from "../../state/useCurrentDate";
import { formatMoney } from "../../utils/money";
import { formatCount } from "../../utils/text";

// The longest amount that fits a 360 pt screen in the hero size: "$999,999.99".
const MAX_HERO_LENGTH = 11;

function describeTotal({ totals, optionGroups }) {
  const acceptedCount = optionGroups.filter((group) => group.isAccepted).length;
  return [
    totals.taxCents > 0 && `${formatMoney(totals.taxCents)} tax`,
    totals.depositCents > 0 && `${formatMoney(totals.depositCents)} deposit`,
    acceptedCount > 0 && `with ${formatCount(acceptedCount, "option")}`,
  ]
    .filter(Boolean)
    .join(" · ");
}

export function EstimateTotalCard({ record, replacedByQuoteNumber }) {
  const badge = getEstimateBadge({ ...record.estimate, replacedByQuoteNumber }, useCurrentDate());
  const total = formatMoney(record.totals.totalCents);
  const description = describeTotal(record);
  return (
    <Card>
      <Row justify="space-between" isWrapping>
        <Text variant="caption">Total</Text>
        <Badge {...badge} />
      </Row>
      <Text variant={total.length > MAX_HERO_LENGTH ? "title" : "hero"} numberOfLines={1} adjustsFontSizeToFit>
        {total}
      </Text>
      {description ? <Text variant="caption">{description}</Text> : null}
    </Card>
  );
}
