import { BlurView } from "expo-blur";
import { useEffect } from "react";
import { BackHandler, Keyboard, Platform, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { closeDialog, resetDialogs, useDialogStore } from "../../state/dialogStore";
import { hideToast } from "../../state/toastStore";
import { colors, motion, radii, shadows, sizes, spacing } from "../../theme";
import { ErrorReporterContext } from "../buttons/useGuardedHandler";
import { showError } from "./messageDialogs";

function DialogOverlay({ dialog }) {
  const { Content, props } = dialog;
  const insets = useSafeAreaInsets();
  const dismissDialog = () => closeDialog(dialog, null);

  useEffect(() => {
    if (Platform.OS !== "android") return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      closeDialog(dialog, null);
      return true;
    });
    return () => subscription.remove();
  }, [dialog]);

  return (
    <Animated.View entering={FadeIn.duration(motion.durationMs)} style={StyleSheet.absoluteFill}>
      <BlurView intensity={24} tint="dark" style={StyleSheet.absoluteFill} />
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
        >
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={props.hasInput ? Keyboard.dismiss : dismissDialog}
            style={StyleSheet.absoluteFill}
          />
          <View
            role="dialog"
            aria-modal
            aria-label={props.title}
            onAccessibilityEscape={dismissDialog}
            style={styles.card}
          >
            <Content {...props} onClose={(value) => closeDialog(dialog, value)} />
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

/**
 * Draws the first queued dialog over `children`. It is an overlay rather than a native modal, so a share sheet or a
 * picker can open as soon as a dialog resolves.
 */
export function DialogHost({ children }) {
  const dialog = useDialogStore((state) => state.dialogs[0]);

  useEffect(
    () => () => {
      resetDialogs();
      hideToast();
    },
    [],
  );

  return (
    <ErrorReporterContext value={showError}>
      <View aria-hidden={Boolean(dialog)} collapsable={false} style={styles.app}>
        {children}
      </View>
      {dialog ? <DialogOverlay key={dialog.id} dialog={dialog} /> : null}
    </ErrorReporterContext>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  content: { flexGrow: 1, alignItems: "center", justifyContent: "center", paddingHorizontal: 20 },
  card: {
    width: "100%",
    maxWidth: sizes.maxDialogWidth,
    gap: spacing.lg,
    marginVertical: spacing.lg,
    padding: 20,
    borderRadius: radii.bar,
    backgroundColor: colors.card,
    boxShadow: shadows.bar,
  },
});
