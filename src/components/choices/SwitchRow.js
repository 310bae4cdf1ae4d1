import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { colors, motion, radii, shadows } from "../../theme";
import { ListRow } from "../lists/ListRow";

const THUMB_TRAVEL = 20;

function SwitchMark({ isOn }) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: motion.durationMs }) }],
  }));
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

/** The whole row is the switch, so it can be hit with a gloved thumb. */
export function SwitchRow({ value, onChange, ...props }) {
  return (
    <ListRow
      role="switch"
      aria-checked={Boolean(value)}
      haptic="toggle"
      right={<SwitchMark isOn={value} />}
      onPress={() => onChange(!value)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 51, padding: 2, borderRadius: radii.pill, backgroundColor: colors.border },
  trackOn: { backgroundColor: colors.green },
  thumb: { width: 27, height: 27, borderRadius: radii.pill, backgroundColor: colors.card, boxShadow: shadows.thumb },
});
