import { StyleSheet } from "react-native";

import { Button, Row, Stack, Text } from "../../components";
import { calculateLineAmount } from "../../domain/pricing/calculateTotals";
import { spacing } from "../../theme";
import { formatMoney, sumCents } from "../../utils/money";
import { formatCount } from "../../utils/text";

/** The bottom bar of a screen that adds `lineItems` to an estimate. */
export function AddLinesBar({ lineItems, onAdd }) {
  const unpricedCount = lineItems.filter((lineItem) => lineItem.unitPriceCents === null).length;
  return (
    <Row isWrapping>
      <Stack gap={0} style={styles.summary}>
        <Text variant="caption">{unpricedCount > 0 ? `${unpricedCount} with no price` : "Before tax"}</Text>
        <Text variant="amount" isTabular>
          {formatMoney(sumCents(lineItems, calculateLineAmount))}
        </Text>
      </Stack>
      <Button
        title={lineItems.length === 0 ? "Add lines" : `Add ${formatCount(lineItems.length, "line")}`}
        haptic="save"
        isDisabled={lineItems.length === 0}
        onPress={onAdd}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ summary: { flexGrow: 1, paddingLeft: spacing.sm } });
