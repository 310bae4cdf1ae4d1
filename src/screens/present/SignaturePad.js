import { StyleSheet, View } from "react-native";

import { Card, Text } from "../../components";
import { DrawingCanvas } from "../../components/drawing/DrawingCanvas";
import { colors, spacing } from "../../theme";

const ASPECT_RATIO = 1.7;

export function SignaturePad({ canvasRef, isInvalid, onChange }) {
  return (
    <Card style={[styles.card, isInvalid && styles.invalid]}>
      <DrawingCanvas
        ref={canvasRef}
        aspectRatio={ASPECT_RATIO}
        accessibilityLabel="Signature pad"
        onChange={onChange}
      />
      <View style={styles.baseline}>
        <Text variant="subhead" color={isInvalid ? "red" : "textSecondary"} align="center" maxFontSizeMultiplier={1.3}>
          Sign above with your finger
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
