import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Defs, Pattern, Rect } from "react-native-svg";

import { cardSurface } from "../../components";
import { DrawingCanvas } from "../../components/drawing/DrawingCanvas";
import { SKETCH_ASPECT_RATIO } from "../../domain/drawing/drawingGeometry";
import { colors } from "../../theme";

const GRID_SPACING = 20;

function DotGrid() {
  return (
    <Svg style={StyleSheet.absoluteFill} width="100%" height="100%">
      <Defs>
        <Pattern id="sketchGrid" width={GRID_SPACING} height={GRID_SPACING} patternUnits="userSpaceOnUse">
          <Circle cx={GRID_SPACING / 2} cy={GRID_SPACING / 2} r={1.1} fill={colors.gridDot} />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#sketchGrid)" />
    </Svg>
  );
}

/** The largest dotted sheet that fits the free space. Props go to its `DrawingCanvas`. */
export function SketchPaper(canvasProps) {
  const [maxWidth, setMaxWidth] = useState(0);

  return (
    <View style={styles.space} onLayout={(event) => setMaxWidth(event.nativeEvent.layout.height * SKETCH_ASPECT_RATIO)}>
      <View style={[cardSurface, styles.sheet, { maxWidth }]}>
        <DrawingCanvas aspectRatio={SKETCH_ASPECT_RATIO} accessibilityLabel="Sketch pad" {...canvasProps}>
          <DotGrid />
        </DrawingCanvas>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  space: { flex: 1, alignItems: "center", justifyContent: "center" },
  sheet: { width: "100%", overflow: "hidden" },
});
