import { StyleSheet } from "react-native";

import { Avatar, Badge, Row, Stack, Text, Touchable } from "../../components";
import { formatQuoteNumber } from "../../domain/documentNumbers";
import { getEstimateBadge } from "../../domain/estimates/estimateBadge";
import { useCurrentDate } from "../../state/useCurrentDate";
import { spacing } from "../../theme";
import { formatMoney } from "../../utils/money";

// Enough for a quote number. Under large text the badge wraps instead of covering it.
const MIN_DESCRIPTION_WIDTH = 64;

function describeEstimate({ quoteNumber, variantCount, variantLabel, title }) {
  const description = variantCount > 1 ? `${variantCount} options` : variantLabel || title;
  return [formatQuoteNumber(quoteNumber), description].filter(Boolean).join(" · ");
}

/** Its two lines are laid out separately, so that a long badge does not narrow the customer's name. */
export function EstimateRow({ estimate, onPress }) {
  const badge = getEstimateBadge(estimate, useCurrentDate());
  const description = describeEstimate(estimate);
  const total = formatMoney(estimate.totalCents);
  return (
    <Touchable
      label={`${estimate.customerName}, ${description}, ${total}, ${badge.label}`}
      onPress={onPress}
      style={styles.row}
    >
      <Avatar name={estimate.customerName} />
      <Stack gap={3} style={styles.flexible}>
        <Row gap={spacing.sm} align="flex-start">
          <Text variant="row" numberOfLines={2} style={styles.flexible}>
            {estimate.customerName}
          </Text>
          <Text variant="row" isTabular>
            {total}
          </Text>
        </Row>
        <Row gap={spacing.xs} isWrapping>
          <Text variant="caption" numberOfLines={1} style={styles.description}>
            {description}
          </Text>
          <Badge {...badge} />
        </Row>
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  flexible: { flex: 1 },
  description: { flexGrow: 1, flexBasis: MIN_DESCRIPTION_WIDTH },
});
