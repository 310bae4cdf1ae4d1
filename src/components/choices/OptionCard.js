import { StyleSheet, View } from "react-native";
import { colors, spacing } from "../../theme";
import { useIsLargeText } from "../basics/fontScale";
import { Icon } from "../basics/Icon";
import { IconTile } from "../basics/IconTile";
import { Text } from "../basics/Text";
import { Touchable } from "../buttons/Touchable";
import { cardSurface } from "../lists/Card";
import { Checkbox } from "./Checkbox";

export function OptionCard({ title, description, icon, color, isSelected, role = "button", right, ...props }) {
  const isLargeText = useIsLargeText();
  const isSelectable = role !== "button";
  const indicator = isSelectable ? (
    <Checkbox isChecked={isSelected} isRound={role === "radio"} />
  ) : (
    <Icon name="chevron-forward" size={18} color="outline" />
  );
  return (
    <Touchable
      role={role}
      aria-checked={isSelectable ? Boolean(isSelected) : undefined}
      haptic="toggle"
      style={[cardSurface, styles.card, isSelected && styles.selected]}
      {...props}
    >
      {icon && !isLargeText ? <IconTile icon={icon} color={color} /> : null}
      <View style={styles.texts}>
        <Text variant="row">{title}</Text>
        {description ? <Text variant="caption">{description}</Text> : null}
      </View>
      {right ?? indicator}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderWidth: 2,
    borderColor: colors.card,
  },
  selected: { borderColor: colors.green },
  texts: { flex: 1, gap: 2 },
});
