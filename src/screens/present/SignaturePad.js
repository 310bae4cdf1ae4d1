import { StyleSheet, View } from "react-native";

import { Card, Text } from "../../components";
import { DrawingCanvas } from "../../components/drawing/DrawingCanvas";
import { colors, spacing } from "../../theme";

const ASPECT_RATIO = 1.7;

/** `error` replaces the hint inside the pad, where the bottom bar of a small phone cannot cover it. */
export function SignaturePad({ canvasRef, error, onChange }) {
  return (
    <Card style={[styles.card, error && styles.invalid]}>
      <DrawingCanvas
        ref={canvasRef}
        aspectRatio={ASPECT_RATIO}
        accessibilityLabel="Signature pad"
        onChange={onChange}
      />
      <View style={styles.baseline}>
        <Text
          role={error ? "alert" : undefined}
          variant="subhead"
          color={error ? "red" : "textSecondary"}
          align="center"
          maxFontSizeMultiplier={1.3}
        >
          {error ?? "Sign above with your finger"}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, borderWidth: 2, borderColor: colors.card },
  invalid: { borderColor: colors.red },
  baseline: {
    position: "absolute",
    left: spacing.xl,
    right: spacing.xl,
    bottom: spacing.md,
    paddingTop: spacing.sm,
    borderTopWidth: 1.5,
    borderColor: colors.outline,
    pointerEvents: "none",
  },
});
