import { Avatar, Badge, ListRow, Text } from "../../components";
import { formatQuoteNumber } from "../../domain/documentNumbers";
import { getEstimateBadge } from "../../domain/estimates/estimateBadge";
import { useCurrentDate } from "../../state/useCurrentDate";
import { formatMoney } from "../../utils/money";

function describeEstimate({ quoteNumber, variantCount, variantLabel, title }) {
  const description = variantCount > 1 ? `${variantCount} options` : variantLabel || title;
  return [formatQuoteNumber(quoteNumber), description].filter(Boolean).join(" · ");
}

export function EstimateRow({ estimate, onPress }) {
  const badge = getEstimateBadge(estimate, useCurrentDate());
  const description = describeEstimate(estimate);
  const total = formatMoney(estimate.totalCents);
  return (
    <ListRow
      label={`${estimate.customerName}, ${description}, ${total}, ${badge.label}`}
      left={<Avatar name={estimate.customerName} />}
      title={estimate.customerName}
      subtitle={
        <Text variant="caption" numberOfLines={1}>
          {description}
        </Text>
      }
      value={total}
      valueCaption={<Badge {...badge} />}
      onPress={onPress}
    />
  );
}
