import { Pressable, StyleSheet } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { motion, sizes } from "../../theme";
import { playHaptic } from "./haptics";
import { useGuardedHandler } from "./useGuardedHandler";

/** The base of every control. `children` may be a function of `{ isPending }`. */
export function Touchable({ onPress, label, role = "button", haptic, isDisabled, style, children, ...props }) {
  const isMotionReduced = useReducedMotion();
  const [runHandler, isPending] = useGuardedHandler(() => {
    if (haptic) playHaptic(haptic);
    return onPress?.();
  });

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={Boolean(isDisabled)}
      onPress={() => void runHandler()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressed && !isMotionReduced && styles.scaled,
        isDisabled && styles.disabled,
      ]}
      {...props}
    >
      {typeof children === "function" ? children({ isPending }) : children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  pressed: { opacity: 0.75 },
  scaled: { transform: [{ scale: motion.pressedScale }] },
  disabled: { opacity: 0.45 },
});
