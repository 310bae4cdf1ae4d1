import { SummaryBar, Text } from "../../components";
import { calculateLineAmount } from "../../domain/pricing/calculateTotals";
import { formatMoney, sumCents } from "../../utils/money";
import { formatCount } from "../../utils/text";

/** The bottom bar of a screen that adds `lineItems` to an estimate. */
export function AddLinesBar({ lineItems, onAdd }) {
  const unpricedCount = lineItems.filter((lineItem) => lineItem.unitPriceCents === null).length;
  return (
    <SummaryBar
      title={lineItems.length === 0 ? "Add lines" : `Add ${formatCount(lineItems.length, "line")}`}
      haptic="save"
      isDisabled={lineItems.length === 0}
      onPress={onAdd}
    >
      <Text variant="caption">{unpricedCount > 0 ? `${unpricedCount} with no price` : "Before tax"}</Text>
      <Text variant="amount" isTabular>
        {formatMoney(sumCents(lineItems, calculateLineAmount))}
      </Text>
    </SummaryBar>
  );
}
