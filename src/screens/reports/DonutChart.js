import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

const SIZE = 132;
const STROKE_WIDTH = 16;
const SEGMENT_GAP = 3;
const CENTER = SIZE / 2;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

const sumCounts = (segments) => segments.reduce((sum, segment) => sum + segment.count, 0);

/** Draws `[{ label, count, color }]` clockwise from the top, around `children`. */
export function DonutChart({ segments, children }) {
  const visibleSegments = segments.filter((segment) => segment.count > 0);
  const lengthPerCount = CIRCUMFERENCE / sumCounts(segments);
  const gap = visibleSegments.length > 1 ? SEGMENT_GAP : 0;

  // An SVG circle's stroke starts 90 degrees clockwise from the top.
  const getStartAngle = (index) => (360 * sumCounts(visibleSegments.slice(0, index))) / sumCounts(segments) - 90;

  return (
    <View style={styles.frame}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill} aria-hidden>
        {visibleSegments.map(({ label, count, color }, index) => (
          <Circle
            key={label}
            cx={CENTER}
            cy={CENTER}
            r={RADIUS}
            fill="none"
            stroke={color}
            strokeWidth={STROKE_WIDTH}
            strokeDasharray={[Math.max(count * lengthPerCount - gap, 1), CIRCUMFERENCE]}
            transform={`rotate(${getStartAngle(index)} ${CENTER} ${CENTER})`}
          />
        ))}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: SIZE, height: SIZE, alignItems: "center", justifyContent: "center" },
});
