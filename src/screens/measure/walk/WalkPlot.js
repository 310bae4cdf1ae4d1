import { StyleSheet, View } from "react-native";
import Svg, { Circle, Line } from "react-native-svg";
import { useStore } from "zustand";

import { Illustration, Text } from "../../../components";
import { buildWalkPlot } from "../../../domain/measurement/walkPlot";
import { colors, radii, spacing } from "../../../theme";
import { DotGrid } from "../DotGrid";
import { GlowingOutline } from "../GlowingOutline";
import { useLayoutSize } from "../useLayoutSize";

const PLOT_PADDING = 44;
const MIN_PLOT_HEIGHT = 3 * PLOT_PADDING;

function Track({ plot: { path, start, end, position }, palette, hasPosition }) {
  return (
    <>
      <GlowingOutline path={path} color={palette.outline} />
      <Line
        x1={end.x}
        y1={end.y}
        x2={start.x}
        y2={start.y}
        stroke={palette.solid}
        strokeWidth={2.5}
        strokeDasharray="4 7"
        strokeLinecap="round"
      />
      <Circle cx={start.x} cy={start.y} r={7} fill={colors.card} stroke={palette.solid} strokeWidth={4} />
      {hasPosition ? (
        <>
          <Circle cx={position.x} cy={position.y} r={22} fill={colors.blue} fillOpacity={0.15} />
          <Circle cx={position.x} cy={position.y} r={9} fill={colors.blue} stroke={colors.card} strokeWidth={3} />
        </>
      ) : null}
    </>
  );
}

function ScaleBar({ width, label }) {
  return (
    <View style={styles.scale}>
      <View style={[styles.scaleBar, { width }]} />
      <Text variant="label">{label}</Text>
    </View>
  );
}

export function WalkPlot({ session, unitSystem, palette }) {
  const walk = useStore(session, (state) => state.walk);
  const isStopped = useStore(session, (state) => state.phase === "stopped");
  const currentFix = useStore(session, (state) => (state.phase === "stopped" ? null : state.unrecordedFix));
  const [size, onLayout] = useLayoutSize();
  const box = { width: size.width, height: Math.max(size.height, MIN_PLOT_HEIGHT), padding: PLOT_PADDING };
  const plot = walk.fixCount > 0 ? buildWalkPlot(walk, box, unitSystem, currentFix) : null;

  return (
    <View accessible role="img" aria-label="Outline of the walk" onLayout={onLayout} style={styles.plot}>
      <Svg width={box.width} height={box.height} style={StyleSheet.absoluteFill}>
        <DotGrid width={box.width} height={box.height} />
        {plot ? <Track plot={plot} palette={palette} hasPosition={!isStopped} /> : null}
      </Svg>
      {plot ? (
        <ScaleBar {...plot.scaleBar} />
      ) : (
        <View>
          <Illustration name="location" width={Math.min(208, box.height)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  plot: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    marginHorizontal: -spacing.sm,
    borderRadius: radii.card,
    overflow: "hidden",
  },
  scale: {
    position: "absolute",
    left: spacing.lg,
    bottom: spacing.xs,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
  },
  scaleBar: { height: 7, borderWidth: 2, borderTopWidth: 0, borderColor: colors.textSecondary },
});
