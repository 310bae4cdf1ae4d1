import { StyleSheet, View } from "react-native";
import { sizes, spacing } from "../../theme";
import { useIsLargeText } from "../basics/fontScale";
import { Text } from "../basics/Text";

export function ScreenHeader({ title, subtitle, isLarge, left, right }) {
  const titleLineCount = useIsLargeText() && !subtitle ? 2 : 1;
  return (
    <View style={styles.header}>
      {left}
      <View style={styles.titles}>
        {title ? (
          <Text role="heading" variant={isLarge ? "title" : "heading"} numberOfLines={titleLineCount}>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="caption" numberOfLines={1}>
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
