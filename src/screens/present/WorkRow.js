import { memo } from "react";
import { StyleSheet } from "react-native";

import { SplitRow, Text } from "../../components";
import { spacing } from "../../theme";
import { formatMoney } from "../../utils/money";

export const WorkRow = memo(function WorkRow({ row }) {
  const { label, quantityText, unitPriceCents, amountCents, isHeading } = row;
  const detail = quantityText ? `${quantityText} × ${formatMoney(unitPriceCents)}` : row.detail;
  const amountText = (
    <Text variant="large" weight={isHeading ? "bold" : "semibold"} isTabular>
      {formatMoney(amountCents)}
    </Text>
  );
  return (
    <SplitRow trailing={amountText} style={isHeading ? styles.heading : styles.row}>
      <Text variant="large" weight={isHeading ? "bold" : "medium"} role={isHeading ? "heading" : undefined}>
        {label}
      </Text>
      {detail ? <Text color="textSecondary">{detail}</Text> : null}
    </SplitRow>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: 14 },
  heading: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
});
