import Svg, { Path } from "react-native-svg";

import { buildOutlinePath } from "../../domain/measurement/outline";

export function OutlineIcon({ measurement, color, size }) {
  return (
    <Svg width={size} height={size}>
      <Path
        d={buildOutlinePath(measurement, { width: size, height: size, padding: 2 })}
        fill={color}
        fillOpacity={measurement.parentMeasurementId ? 0 : 0.18}
        stroke={color}
        strokeWidth={2}
        strokeLinejoin="round"
        strokeLinecap="round"
        strokeDasharray={measurement.parentMeasurementId ? "2.5 4" : undefined}
      />
    </Svg>
  );
}
