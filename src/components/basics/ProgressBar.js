import { StyleSheet, View } from "react-native";
import { colors, radii } from "../../theme";

/** `fraction` is clamped to the range 0 to 1. */
export function ProgressBar({ fraction, label, style }) {
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: "stretch", height: 10, borderRadius: radii.pill, backgroundColor: colors.track },
  fill: { height: "100%", borderRadius: radii.pill, backgroundColor: colors.green },
});
