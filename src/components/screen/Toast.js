import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import Animated, { FadeIn } from "react-native-reanimated";
import { hideToast, useToastStore } from "../../state/toastStore";
import { colors, illustrationColors, motion, radii, shadows, spacing } from "../../theme";
import { Text } from "../basics/Text";
import { Touchable } from "../buttons/Touchable";

const MESSAGE_DURATION_MS = 3000;
const UNDO_DURATION_MS = 8000;

/** Every screen renders one; only that of the focused screen is visible. */
export function Toast({ keyboardOffset }) {
  const isFocused = useIsFocused();
  const toast = useToastStore((state) => (isFocused ? state.toast : null));

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(hideToast, toast.onUndo ? UNDO_DURATION_MS : MESSAGE_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  if (!toast) return null;

  function undoAction() {
    hideToast();
    return toast.onUndo();
  }

  return (
    <KeyboardStickyView offset={keyboardOffset} style={[styles.container, !toast.onUndo && styles.passive]}>
      <Animated.View role="status" entering={FadeIn.duration(motion.durationMs)} style={styles.toast}>
        <Text variant="subhead" color="textOnColor" style={styles.message}>
          {toast.message}
        </Text>
        {toast.onUndo ? (
          <Touchable label="Undo" haptic="toggle" onPress={undoAction} style={styles.undo}>
            <Text variant="row" weight="bold" color={illustrationColors.leafLight}>
              Undo
            </Text>
          </Touchable>
        ) : null}
      </Animated.View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: "stretch" },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radii.button,
    backgroundColor: colors.text,
    boxShadow: shadows.bar,
  },
  passive: { pointerEvents: "none" },
  message: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: 14 },
  undo: { alignSelf: "stretch", justifyContent: "center", paddingHorizontal: spacing.lg },
});
