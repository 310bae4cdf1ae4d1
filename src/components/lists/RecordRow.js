import { StyleSheet } from "react-native";
import { spacing } from "../../theme";
import { Avatar } from "../basics/Avatar";
import { Badge } from "../basics/Badge";
import { useIsLargeText } from "../basics/fontScale";
import { Row } from "../basics/Row";
import { Stack } from "../basics/Stack";
import { Text } from "../basics/Text";
import { Touchable } from "../buttons/Touchable";

// Enough for a document number. A badge that leaves less wraps below it.
const MIN_DESCRIPTION_WIDTH = 64;

/** An estimate or invoice in a list. Its two lines are laid out separately, so a long badge does not narrow the name. */
export function RecordRow({ customerName, description, amount, badge, onPress }) {
  const isLargeText = useIsLargeText();
  const fullWidth = isLargeText && styles.fullWidth;
  return (
    <Touchable
      label={`${customerName}, ${description}, ${amount}, ${badge.label}`}
      onPress={onPress}
      style={styles.row}
    >
      {isLargeText ? null : <Avatar name={customerName} />}
      <Stack gap={3} style={styles.texts}>
        <Row gap={0} align="flex-start" isWrapping style={styles.line}>
          <Text variant="row" numberOfLines={2} style={[styles.name, fullWidth]}>
            {customerName}
          </Text>
          <Text variant="row" isTabular>
            {amount}
          </Text>
        </Row>
        <Row gap={spacing.xs} isWrapping>
          <Text variant="caption" numberOfLines={1} style={[styles.description, fullWidth]}>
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
  texts: { flex: 1 },
  line: { columnGap: spacing.sm },
  name: { flexGrow: 1, flexBasis: "50%" },
  description: { flexGrow: 1, flexBasis: MIN_DESCRIPTION_WIDTH },
  fullWidth: { flexBasis: "100%" },
});
