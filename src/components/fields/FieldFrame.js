import { StyleSheet, View } from "react-native";
import { colors, radii, sizes, spacing } from "../../theme";
import { Text } from "../basics/Text";

export function getInputBoxStyle({ isActive, error }) {
  return [styles.box, isActive && styles.activeBox, error && styles.invalidBox];
}

/** Puts a label above a control, and its error or hint below. */
export function FieldFrame({ label, error, hint, style, children }) {
  return (
    <View style={[styles.frame, style]}>
      {label ? (
        <Text variant="label" style={styles.text}>
          {label}
        </Text>
      ) : null}
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="label" color="red" style={styles.text}>
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" style={styles.text}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  text: { paddingHorizontal: spacing.xs },
  box: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: sizes.control - 2,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radii.input,
    backgroundColor: colors.card,
  },
  activeBox: { borderColor: colors.blue },
  invalidBox: { borderColor: colors.red },
});
