import { StyleSheet } from "react-native";

import { Button, FittedText, Row, Stack, Text } from "../../components";
import { spacing } from "../../theme";
import { formatMoney } from "../../utils/money";

export function formatDeposit({ percent, amountCents }) {
  return `${percent === null ? "Deposit" : `${percent}% deposit`} ${formatMoney(amountCents)}`;
}

export function PresentTotalsBar({ view, onAccept }) {
  const { totalCents, taxName, taxCents, deposit, hasIncludedLines } = view;
  const total = formatMoney(totalCents);
  return (
    <>
      <Stack gap={0} style={styles.totals}>
        <Row
          justify="space-between"
          isWrapping
          gap={0}
          accessible
          role="status"
          aria-label={`Total ${total}`}
          aria-live="polite"
        >
          <Text variant="large" weight="bold">
            Total
          </Text>
          <FittedText variant="title" text={total} isTabular />
        </Row>
        {taxCents > 0 || deposit ? (
          <Row justify="space-between" isWrapping gap={0}>
            <Text variant="subhead" color="textSecondary">
              {taxCents > 0 ? `${taxName} ${formatMoney(taxCents)}` : ""}
            </Text>
            <Text variant="subhead" color="textSecondary">
              {deposit ? formatDeposit(deposit) : ""}
            </Text>
          </Row>
        ) : null}
      </Stack>
      <Button
        title={hasIncludedLines ? "Accept and sign" : "Tick an option first"}
        icon="create-outline"
        isDisabled={!hasIncludedLines}
        haptic="confirm"
        onPress={onAccept}
      />
    </>
  );
}

const styles = StyleSheet.create({
  totals: { paddingHorizontal: spacing.xs },
});
