import { G, Path } from "react-native-svg";

/** Draws SVG path data with a tinted fill and a halo. An open path is filled as if it were closed. */
export function GlowingOutline({ path, color, isDashed }) {
  return (
    <G stroke={color} strokeLinejoin="round" strokeLinecap="round">
      <Path d={path} fill={color} fillOpacity={0.14} strokeWidth={11} strokeOpacity={0.14} />
      <Path d={path} fill="none" strokeWidth={3} strokeDasharray={isDashed ? "6 8" : undefined} />
    </G>
  );
}
