import { AmountCard, Text } from "../../components";
import { getEstimateBadge } from "../../domain/estimates/estimateBadge";
import { useCurrentDate } from "../../state/useCurrentDate";
import { formatMoney } from "../../utils/money";
import { formatCount, joinDetails } from "../../utils/text";

function describeTotal({ totals, optionGroups }) {
  const acceptedCount = optionGroups.filter((group) => group.isAccepted).length;
  return joinDetails([
    totals.taxCents > 0 && `${formatMoney(totals.taxCents)} tax`,
    totals.depositCents > 0 && `${formatMoney(totals.depositCents)} deposit`,
    acceptedCount > 0 && `with ${formatCount(acceptedCount, "option")}`,
  ]);
}

export function EstimateTotalCard({ record, replacedByQuoteNumber }) {
  const badge = getEstimateBadge({ ...record.estimate, replacedByQuoteNumber }, useCurrentDate());
  const description = describeTotal(record);
  return (
    <AmountCard caption="Total" amount={formatMoney(record.totals.totalCents)} badge={badge}>
      {description ? <Text variant="caption">{description}</Text> : null}
    </AmountCard>
  );
}
