import { StyleSheet, View } from "react-native";
import { colors, radii, shadows, spacing } from "../../theme";
import { Touchable } from "../buttons/Touchable";

export const cardSurface = { backgroundColor: colors.card, borderRadius: radii.card, boxShadow: shadows.card };

export function Card({ onPress, label, style, ...props }) {
  const cardStyle = [cardSurface, styles.card, style];
  if (onPress) return <Touchable onPress={onPress} label={label} style={cardStyle} {...props} />;
  return <View style={cardStyle} {...props} />;
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, gap: spacing.sm },
});
