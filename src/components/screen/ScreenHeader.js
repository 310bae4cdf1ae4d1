import { StyleSheet, View } from "react-native";
import { sizes, spacing } from "../../theme";
import { Text } from "../basics/Text";

export function ScreenHeader({ title, subtitle, isLarge, left, right }) {
  return (
    <View style={styles.header}>
      {left}
      <View style={styles.titles}>
        {title ? (
          <Text role="heading" variant={isLarge ? "title" : "heading"} numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {right ? <View style={styles.actions}>{right}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.touchTarget + 2 * spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1 },
  actions: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
});
