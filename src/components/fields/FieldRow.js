import { StyleSheet, useWindowDimensions } from "react-native";
import { spacing } from "../../theme";
import { Row } from "../basics/Row";
import { Stack } from "../basics/Stack";
import { Text } from "../basics/Text";

const FIELD_WIDTH = 128;

/** A row of a CardList with a title on the left and a short field on the right. Large text wraps the field below. */
export function FieldRow({ title, subtitle, children }) {
  const { fontScale } = useWindowDimensions();
  return (
    <Row isWrapping style={styles.row}>
      <Stack gap={2} style={[styles.texts, { flexBasis: FIELD_WIDTH * fontScale }]}>
        <Text variant="row">{title}</Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </Stack>
      <Stack style={{ width: FIELD_WIDTH * fontScale }}>{children}</Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: spacing.lg, paddingRight: spacing.md, paddingVertical: spacing.sm },
  texts: { flexGrow: 1, flexShrink: 1 },
});
