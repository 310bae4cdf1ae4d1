import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

import { cardSurface, IconTile, Text } from "../../components";
import { DrawingCanvas } from "../../components/drawing/DrawingCanvas";
import { SKETCH_ASPECT_RATIO } from "../../domain/drawing/drawingGeometry";
import { spacing } from "../../theme";
import { DotGrid } from "../measure/DotGrid";
import { useLayoutSize } from "../measure/useLayoutSize";

/** The largest dotted sheet that fits the free space. Other props go to its `DrawingCanvas`. */
export function SketchPaper({ isBlank, ...canvasProps }) {
  const [containerSize, handleLayout] = useLayoutSize();
  const width = Math.floor(Math.min(containerSize.width, containerSize.height * SKETCH_ASPECT_RATIO));
  const height = width / SKETCH_ASPECT_RATIO;

  return (
    <View style={styles.container} onLayout={handleLayout}>
      <View style={[cardSurface, styles.sheet, { width }]}>
        <DrawingCanvas aspectRatio={SKETCH_ASPECT_RATIO} accessibilityLabel="Sketch pad" {...canvasProps}>
          <Svg width={width} height={height}>
            <DotGrid width={width} height={height} />
          </Svg>
        </DrawingCanvas>
        {isBlank ? (
          <View style={styles.hint}>
            <IconTile icon="brush-outline" color="indigo" />
            <Text variant="subhead" color="textSecondary" align="center">
              Draw the yard with your finger
            </Text>
          </View>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: "center", justifyContent: "center" },
  hint: {
    position: "absolute",
    inset: spacing.lg,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    pointerEvents: "none",
  },
  sheet: { overflow: "hidden" },
});
