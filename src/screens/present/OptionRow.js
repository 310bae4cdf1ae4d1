import { memo } from "react";
import { StyleSheet } from "react-native";

import { Card, Checkbox, Row, SplitRow, Stack, Text } from "../../components";
import { setOptionAccepted } from "../../services/estimates/setOptionAccepted";
import { useServiceRunner } from "../../state/ServiceProvider";
import { colors, spacing } from "../../theme";
import { formatMoney } from "../../utils/money";

const BORDER_WIDTH = 2;

function describeContents({ name, lines, fees }, isItemized) {
  const describeMember = (member) =>
    isItemized && member.quantityText ? `${member.name} (${member.quantityText})` : member.name;
  const members = [...lines, ...fees];
  if (members.length > 1 || members[0].name !== name) return members.map(describeMember).join(" · ");
  return isItemized && members[0].quantityText !== "1" ? members[0].quantityText : null;
}

export const OptionRow = memo(function OptionRow({ estimateId, option, isItemized }) {
  const runService = useServiceRunner();
  const { id, name, isAccepted, amountCents, discountCents } = option;
  const amount = formatMoney(amountCents);
  const contents = describeContents(option, isItemized);
  const amountText = (
    <Text variant="large" weight="semibold" color={isAccepted ? "text" : "textSecondary"} isTabular>
      {amount}
    </Text>
  );
  return (
    <Card
      role="checkbox"
      label={`${name}, ${amount}`}
      aria-checked={isAccepted}
      haptic="toggle"
      onPress={() =>
        runService(setOptionAccepted, {
          estimateId,
          optionGroupId: id,
          isAccepted: !isAccepted,
          includesVariants: true,
        })
      }
      style={[styles.card, isAccepted && styles.accepted]}
    >
      <SplitRow align="center" trailing={amountText}>
        <Row>
          <Checkbox isChecked={isAccepted} size={32} />
          <Stack gap={0} style={styles.texts}>
            <Text variant="large" weight="semibold">
              {name}
            </Text>
            <Text color={isAccepted ? "green" : "textSecondary"}>{isAccepted ? "Included" : "Not included"}</Text>
          </Stack>
        </Row>
      </SplitRow>
      {contents ? <Text color="textSecondary">{contents}</Text> : null}
      {discountCents > 0 ? <Text color="green">Takes {formatMoney(discountCents)} off the job</Text> : null}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: spacing.lg - BORDER_WIDTH, borderWidth: BORDER_WIDTH, borderColor: colors.card },
  accepted: { borderColor: colors.green },
  texts: { flex: 1 },
});
