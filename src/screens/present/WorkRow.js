import { memo } from "react";
import { StyleSheet } from "react-native";

import { Row, Stack, Text } from "../../components";
import { spacing } from "../../theme";
import { formatMoney } from "../../utils/money";

export const WorkRow = memo(function WorkRow({ row }) {
  const { label, quantityText, unitPriceCents, amountCents, isHeading } = row;
  const detail = quantityText ? `${quantityText} × ${formatMoney(unitPriceCents)}` : row.detail;
  return (
    <Row align="flex-start" style={isHeading ? styles.heading : styles.row}>
      <Stack gap={2} style={styles.texts}>
        <Text variant="large" weight={isHeading ? "bold" : "medium"} role={isHeading ? "heading" : undefined}>
          {label}
        </Text>
        {detail ? <Text color="textSecondary">{detail}</Text> : null}
      </Stack>
      <Text variant="large" weight={isHeading ? "bold" : "semibold"} isTabular>
        {formatMoney(amountCents)}
      </Text>
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: 14 },
  heading: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
  texts: { flex: 1 },
});
