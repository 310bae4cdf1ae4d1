import { Row, Text } from "../../../components";
import { calculateMargin } from "../../../domain/lineItems/margin";
import { calculateLineAmount } from "../../../domain/pricing/calculateTotals";
import { spacing } from "../../../theme";
import { formatMoney } from "../../../utils/money";
import { useTypedAmounts } from "./useTypedAmounts";

export function LineTotal({ form }) {
  const line = useTypedAmounts(form);
  const isComplete = line.quantity !== null && line.unitPriceCents !== null;
  const margin = isComplete && line.unitCostCents !== null ? calculateMargin([line]) : null;
  const marginPercent = margin?.marginPercent ?? null;
  return (
    <Row justify="space-between" isWrapping style={{ paddingHorizontal: spacing.sm }}>
      <Text variant="caption" color={margin?.marginCents < 0 ? "red" : "textSecondary"}>
        {marginPercent === null ? "Line total" : `Line total · ${marginPercent}% margin`}
      </Text>
      <Text variant="heading" isTabular>
        {isComplete ? formatMoney(calculateLineAmount(line)) : "—"}
      </Text>
    </Row>
  );
}
