import { StyleSheet, View } from "react-native";

import { Card, Stack, Text } from "../../components";
import { DrawingCanvas } from "../../components/drawing/DrawingCanvas";
import { colors, spacing } from "../../theme";

const ASPECT_RATIO = 1.5;

export function SignaturePad({ canvasRef, error, onChange }) {
  return (
    <Stack gap={6}>
      <Card style={[styles.card, error && styles.invalid]}>
        <DrawingCanvas
          ref={canvasRef}
          aspectRatio={ASPECT_RATIO}
          accessibilityLabel="Signature pad"
          onChange={onChange}
        >
          <View style={styles.baseline}>
            <Text variant="subhead" color="textSecondary" align="center" maxFontSizeMultiplier={1.3}>
              Sign above with your finger
            </Text>
          </View>
        </DrawingCanvas>
      </Card>
      {error ? (
        <Text role="alert" variant="label" color="red" style={styles.error}>
          {error}
        </Text>
      ) : null}
    </Stack>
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
  error: { paddingHorizontal: spacing.xs },
});
