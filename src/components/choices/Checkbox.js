import { StyleSheet, View } from "react-native";
import { colors } from "../../theme";
import { Icon } from "../basics/Icon";

/** Only the mark: the enclosing control has the role and the checked state. */
export function Checkbox({ isChecked, isRound, size = 28 }) {
  const shape = { width: size, height: size, borderRadius: size * (isRound ? 0.5 : 0.32) };
  return (
    <View style={[styles.box, shape, isChecked && styles.checked]}>
      {isChecked ? <Icon name="checkmark" size={size * 0.72} color="textOnColor" /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  checked: { borderColor: colors.green, backgroundColor: colors.green },
});
