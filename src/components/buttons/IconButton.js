import { StyleSheet } from "react-native";
import { colors, radii, shadows, sizes } from "../../theme";
import { Icon } from "../basics/Icon";
import { Touchable } from "./Touchable";

export function IconButton({ icon, variant = "raised", color, style, ...props }) {
  return (
    <Touchable style={[styles.button, variant === "raised" && styles.raised, style]} {...props}>
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    justifyContent: "center",
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
  },
  raised: { backgroundColor: colors.card, boxShadow: shadows.card },
});
