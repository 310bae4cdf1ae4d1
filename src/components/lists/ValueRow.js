import { StyleSheet } from "react-native";
import { Row } from "../basics/Row";
import { Text } from "../basics/Text";

export function ValueRow({ label, value, isStrong, style }) {
  return (
    <Row align="flex-start" style={style}>
      <Text variant={isStrong ? "heading" : "subhead"} color={isStrong ? "text" : "textSecondary"} style={styles.label}>
        {label}
      </Text>
      <Text variant={isStrong ? "heading" : "row"} align="right" isTabular style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  value: { maxWidth: "65%" },
});
