import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { G, Line, Rect, Text as SvgText } from "react-native-svg";

import { calculateAxisTicks, formatAxisAmount } from "../../domain/reports/chartAxis";
import { colors, fonts } from "../../theme";
import { formatMonth } from "../../utils/dates";

const HEIGHT = 176;
const PLOT_TOP = 8;
const PLOT_BOTTOM = 152;
const AXIS_WIDTH = 48;
const MAX_BAR_WIDTH = 22;
const MIN_ABBREVIATION_WIDTH = 30;
const LABEL_PROPS = { fontSize: 12, fontFamily: fonts.medium, fill: colors.textSecondary };

function MonthColumn({ entry, series, left, width, getY }) {
  const center = left + width / 2;
  const barWidth = Math.min((width * 0.7) / series.length, MAX_BAR_WIDTH);
  const monthName = formatMonth(entry.month, "short");

  return (
    <G>
      {series.map(({ key, color }, index) => (
        <Rect
          key={key}
          x={center + (index - series.length / 2) * barWidth + 0.5}
          y={getY(Math.max(entry[key], 0))}
          width={barWidth - 1}
          height={Math.abs(getY(entry[key]) - getY(0))}
          rx={2.5}
          fill={color}
        />
      ))}
      <SvgText x={center} y={PLOT_BOTTOM + 18} textAnchor="middle" {...LABEL_PROPS}>
        {width < MIN_ABBREVIATION_WIDTH ? monthName[0] : monthName}
      </SvgText>
    </G>
  );
}

/** Grouped columns: `series` is `[{ key, color }]`, and each key names an amount in cents on every entry of `months`. */
export function MonthlyChart({ months, series, label }) {
  const [plotWidth, setPlotWidth] = useState(0);
  const ticks = calculateAxisTicks(months.flatMap((entry) => series.map(({ key }) => entry[key])));
  const getY = (cents) => PLOT_BOTTOM - ((cents - ticks[0]) / (ticks.at(-1) - ticks[0])) * (PLOT_BOTTOM - PLOT_TOP);
  const columnWidth = plotWidth / months.length;

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={styles.frame}
      onLayout={(event) => setPlotWidth(event.nativeEvent.layout.width - AXIS_WIDTH)}
    >
      {plotWidth > 0 && (
        <Svg width={AXIS_WIDTH + plotWidth} height={HEIGHT}>
          {ticks.map((cents) => (
            <G key={cents}>
              <SvgText x={AXIS_WIDTH - 6} y={getY(cents) + 4} textAnchor="end" {...LABEL_PROPS}>
                {formatAxisAmount(cents)}
              </SvgText>
              <Line
                x1={AXIS_WIDTH}
                x2={AXIS_WIDTH + plotWidth}
                y1={getY(cents)}
                y2={getY(cents)}
                stroke={cents === 0 ? colors.outline : colors.divider}
              />
            </G>
          ))}
          {months.map((entry, index) => (
            <MonthColumn
              key={entry.month}
              entry={entry}
              series={series}
              left={AXIS_WIDTH + index * columnWidth}
              width={columnWidth}
              getY={getY}
            />
          ))}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { height: HEIGHT } });
