import { StyleSheet } from "react-native";
import { useIsLargeText } from "../basics/fontScale";
import { Row } from "../basics/Row";
import { Text } from "../basics/Text";

export function ValueRow({ label, value, isStrong }) {
  const isLargeText = useIsLargeText();
  return (
    <Row align="flex-start" isWrapping style={styles.row}>
      <Text
        variant={isStrong ? "heading" : "subhead"}
        color={isStrong ? "text" : "textSecondary"}
        style={[styles.label, isLargeText && styles.wideLabel]}
      >
        {label}
      </Text>
      <Text variant={isStrong ? "heading" : "row"} align="right" isTabular style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  // The value wraps below the label when it would leave the label less than its basis.
  row: { rowGap: 0 },
  label: { flexGrow: 1, flexBasis: "40%" },
  wideLabel: { flexBasis: "60%" },
  value: { maxWidth: "100%", marginLeft: "auto" },
});
