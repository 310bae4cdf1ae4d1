import { memo } from "react";
import { G, Path, Text } from "react-native-svg";

import { LABEL_FONT_SIZE, toPathData } from "../../domain/drawing/drawingGeometry";
import { colors } from "../../theme";
import { inkColors } from "../../theme/inkColors";

function DrawingLabel({ label }) {
  const textProps = {
    x: label.x,
    y: label.y + LABEL_FONT_SIZE / 3,
    fontFamily: "Helvetica",
    fontSize: LABEL_FONT_SIZE,
    fontWeight: "bold",
    textAnchor: "middle",
  };

  // The first copy is a halo that keeps the text readable over lines.
  return (
    <G>
      <Text {...textProps} stroke={colors.card} strokeWidth={10} strokeLinejoin="round">
        {label.text}
      </Text>
      <Text {...textProps} fill={inkColors[label.color]}>
        {label.text}
      </Text>
    </G>
  );
}

export const DrawingElement = memo(function DrawingElement({ element }) {
  if (element.type === "label") return <DrawingLabel label={element} />;

  const color = inkColors[element.color];
  return (
    <Path
      d={toPathData(element)}
      stroke={color}
      strokeWidth={8}
      strokeLinecap="round"
      strokeLinejoin="round"
      fill={element.type === "shape" ? color : "none"}
      fillOpacity={0.2}
    />
  );
});
