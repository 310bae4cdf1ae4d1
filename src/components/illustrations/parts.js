import { Circle, G, Path, Rect } from "react-native-svg";
import { colors, illustrationColors } from "../../theme";

export const palette = { ...illustrationColors, ...colors };

export function Stroke({ d, color = palette.border, width = 4, ...props }) {
  return (
    <Path
      d={d}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
      {...props}
    />
  );
}

export function Sheet(props) {
  return <Rect rx={9} fill={palette.card} stroke={palette.border} strokeWidth={1.5} {...props} />;
}

/** A seedling whose stem starts at (`x`, `y`). */
export function Sprout({ x, y, scale = 1 }) {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Path d="M0-16C-12-15-18-22-18-32-7-32 0-26 0-16z" fill={palette.leaf} />
      <Path d="M0-22C0-35 8-42 20-42 20-30 13-22 0-22z" fill={palette.green} />
      <Stroke d="M0 0v-24" color={palette.green} width={2.6} />
    </G>
  );
}

export function CheckMark({ x, y, scale = 1 }) {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Circle r={14} fill={palette.green} />
      <Stroke d="M-6 0l4 5 8-10" color={palette.card} width={3.2} />
    </G>
  );
}
