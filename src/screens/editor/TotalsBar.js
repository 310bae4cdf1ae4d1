import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { Button, Icon, Row, Text, Touchable } from "../../components";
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
    <Row gap={spacing.sm} isWrapping>
      <Touchable
        label={`${caption}, ${total}. Show breakdown`}
        onPress={() => navigation.navigate("EstimateTotals", { estimateId: estimate.id })}
        style={styles.total}
      >
        <Row gap={spacing.xs}>
          <Text variant="caption" color={captionColor} maxFontSizeMultiplier={1.4}>
            {caption}
          </Text>
          <Icon name="chevron-up" size={14} color={captionColor} />
        </Row>
        <Text variant="amount" maxFontSizeMultiplier={1.4}>
          {total}
        </Text>
      </Touchable>
      <Button title="Present" trailingIcon="arrow-forward" onPress={onPresent} />
    </Row>
  );
}

const styles = StyleSheet.create({
  total: { flexGrow: 1, justifyContent: "center", paddingLeft: spacing.sm },
});
