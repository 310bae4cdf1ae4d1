import { StyleSheet } from "react-native";
import { colors, radii, shadows, spacing } from "../../theme";
import { Icon } from "../basics/Icon";
import { Text } from "../basics/Text";
import { Touchable } from "../buttons/Touchable";

/** A chip that `isCompact` has no room for an icon or a check mark. */
export function Chip({ label, isSelected = false, isCompact, icon, iconColor, role = "checkbox", ...props }) {
  const color = isSelected ? "textOnColor" : "text";
  const iconName = isSelected && role === "checkbox" ? "checkmark" : icon;
  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={role === "button" ? undefined : isSelected}
      haptic="toggle"
      style={[styles.chip, isCompact && styles.compact, isSelected && styles.selected]}
      {...props}
    >
      {iconName && !isCompact ? <Icon name={iconName} size={16} color={isSelected ? color : iconColor} /> : null}
      <Text variant="subhead" weight="semibold" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 5,
    maxWidth: "100%",
    paddingHorizontal: 13,
    paddingVertical: spacing.xs,
    borderRadius: radii.input,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  compact: { paddingHorizontal: 0 },
  selected: { backgroundColor: colors.blue },
  label: { flexShrink: 1 },
});
