import { memo } from "react";
import { Path } from "react-native-svg";

import { colors } from "../../theme";

const DOT_SPACING = 20;

/** Each row is one line with round dashes of almost no length. */
export const DotGrid = memo(function DotGrid({ width, height }) {
  const rows = Array.from(
    { length: Math.floor(height / DOT_SPACING) },
    (_, index) => `M${DOT_SPACING / 2} ${(index + 0.5) * DOT_SPACING}H${width - DOT_SPACING / 4}`,
  );
  return (
    <Path
      d={rows.join("")}
      stroke={colors.gridDot}
      strokeWidth={2}
      strokeLinecap="round"
      strokeDasharray={[0.1, DOT_SPACING - 0.1]}
    />
  );
});
