import Svg, { Circle } from "react-native-svg";

export function LegendDot({ color }) {
  return (
    <Svg width={10} height={10} aria-hidden>
      <Circle cx={5} cy={5} r={5} fill={color} />
    </Svg>
  );
}
