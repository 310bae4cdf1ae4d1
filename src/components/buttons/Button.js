import { StyleSheet } from "react-native";
import { colors, radii, shadows, sizes, spacing, tones, applyOpacity } from "../../theme";
import { useIsLargeText } from "../basics/fontScale";
import { Icon } from "../basics/Icon";
import { Text } from "../basics/Text";
import { DelayedSpinner } from "./DelayedSpinner";
import { Touchable } from "./Touchable";

const VARIANTS = {
  primary: { color: colors.textOnColor, surface: { backgroundColor: colors.green, boxShadow: shadows.action } },
  tinted: { color: colors.blueText, surface: { backgroundColor: applyOpacity(colors.blue, 0.1) } },
  neutral: { color: colors.text, surface: { backgroundColor: colors.track } },
  destructive: { color: tones.red.text, surface: { backgroundColor: tones.red.background } },
  plain: { color: colors.blueText },
};

export function Button({
  title,
  label = title,
  variant = "primary",
  size = "regular",
  icon,
  trailingIcon,
  style,
  ...props
}) {
  const { color, surface } = VARIANTS[variant];
  const isLargeText = useIsLargeText();
  const isSmall = size === "small";
  const leadingIcon = icon ? <Icon name={icon} size={isSmall ? 18 : 20} color={color} /> : null;

  return (
    <Touchable
      label={label}
      haptic={variant === "primary" ? "confirm" : undefined}
      style={[styles.button, isSmall && styles.small, surface, style]}
      {...props}
    >
      {({ isPending }) => (
        <>
          {isPending ? <DelayedSpinner color={color}>{leadingIcon}</DelayedSpinner> : leadingIcon}
          <Text
            variant="row"
            weight="bold"
            align="center"
            color={color}
            style={[styles.title, variant === "primary" && styles.primaryTitle, isSmall && styles.smallTitle]}
          >
            {title}
          </Text>
          {trailingIcon && !isLargeText ? <Icon name={trailingIcon} color={color} /> : null}
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 7,
    minHeight: sizes.control,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md, borderRadius: radii.track },
  title: { flexShrink: 1 },
  primaryTitle: { fontSize: 17 },
  smallTitle: { fontSize: 15 },
});
