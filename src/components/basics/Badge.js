import { StyleSheet, View } from "react-native";
import { radii, spacing, tones } from "../../theme";
import { Icon } from "./Icon";
import { Text } from "./Text";

export function Badge({ label, tone = "neutral", icon }) {
  const { background, text } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: background }]}>
      {icon ? <Icon name={icon} size={13} color={text} /> : null}
      <Text variant="small" color={text} maxFontSizeMultiplier={1.5} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    maxWidth: "100%",
    paddingHorizontal: 9,
    paddingVertical: spacing.xs,
    borderRadius: radii.chip,
  },
  label: { flexShrink: 1 },
});
