import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme";
import { MaxFontScaleContext, useIsLargeText } from "./fontScale";
import { Row } from "./Row";

// Keeps "$99,999,999.99" on one line of a 360 pt screen.
const MAX_TRAILING_FONT_SCALE = 1.75;

/** `children` on the left and `trailing` on the right, or below them when it would leave less than half the width. */
export function SplitRow({ trailing, children, style, ...props }) {
  const isLargeText = useIsLargeText();
  return (
    <Row align="flex-start" isWrapping style={[styles.row, style]} {...props}>
      <View style={[styles.leading, isLargeText && styles.fullWidth]}>{children}</View>
      <View style={styles.trailing}>
        <MaxFontScaleContext value={MAX_TRAILING_FONT_SCALE}>{trailing}</MaxFontScaleContext>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0, columnGap: spacing.md },
  leading: { flexGrow: 1, flexBasis: "48%", gap: 2 },
  fullWidth: { flexBasis: "100%" },
  trailing: { maxWidth: "100%", marginLeft: "auto" },
});
