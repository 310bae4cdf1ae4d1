import { StyleSheet, useWindowDimensions } from "react-native";
import { spacing } from "../../theme";
import { MAX_FONT_SCALE } from "../basics/fontScale";
import { Row } from "../basics/Row";
import { Stack } from "../basics/Stack";
import { Text } from "../basics/Text";

const FIELD_WIDTH = 128;

/** A row of a CardList with a title on the left and a short field on the right. Large text wraps the field below. */
export function FieldRow({ title, subtitle, children }) {
  const fieldWidth = FIELD_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return (
    <Row isWrapping style={styles.row}>
      <Stack gap={2} style={[styles.texts, { flexBasis: fieldWidth }]}>
        <Text variant="row">{title}</Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </Stack>
      <Stack style={{ width: fieldWidth }}>{children}</Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: spacing.lg, paddingRight: spacing.md, paddingVertical: spacing.sm },
  // No flexShrink: Yoga ignores the flexBasis of the only child that both grows and shrinks, so the row would not wrap.
  texts: { flexGrow: 1 },
});
