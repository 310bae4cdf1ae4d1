import { useNavigation } from "@react-navigation/native";

import { Icon, Row, SummaryBar, Text, Touchable } from "../../components";
import { spacing } from "../../theme";
import { formatMoney } from "../../utils/money";
import { formatCount } from "../../utils/text";

function describeTotal({ taxCents, unpricedLineCount }) {
  if (unpricedLineCount > 0) return `${formatCount(unpricedLineCount, "line")} unpriced`;
  return taxCents > 0 ? "Total with tax" : "Total";
}

export function TotalsBar({ record, onPresent }) {
  const navigation = useNavigation();
  const { totals, estimate } = record;
  const caption = describeTotal(totals);
  const captionColor = totals.unpricedLineCount > 0 ? "amber" : "textSecondary";
  const total = formatMoney(totals.totalCents);

  return (
    <SummaryBar title="Present" trailingIcon="arrow-forward" onPress={onPresent}>
      <Touchable
        label={`${caption}, ${total}. Show breakdown`}
        onPress={() => navigation.navigate("EstimateTotals", { estimateId: estimate.id })}
      >
        <Row gap={spacing.xs}>
          <Text variant="caption" color={captionColor}>
            {caption}
          </Text>
          <Icon name="chevron-up" size={14} color={captionColor} />
        </Row>
        <Text variant="amount">{total}</Text>
      </Touchable>
    </SummaryBar>
  );
}
