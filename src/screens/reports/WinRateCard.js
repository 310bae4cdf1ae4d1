import { StyleSheet } from "react-native";

import { Row, Stack, Text } from "../../components";
import { colors } from "../../theme";
import { formatDecimal } from "../../utils/decimal";
import { formatCount } from "../../utils/text";
import { DonutChart } from "./DonutChart";
import { LegendDot } from "./LegendDot";
import { ReportCard } from "./ReportCard";

export function WinRateCard({ outcomes }) {
  const { wonCount, declinedCount, expiredCount, openCount, decidedCount, winRatePercent } = outcomes;
  const segments = [
    { label: "Won", count: wonCount, color: colors.green },
    { label: "Declined", count: declinedCount, color: colors.amber },
    { label: "Expired", count: expiredCount, color: colors.outline },
  ];
  const openText = openCount > 0 ? `${formatCount(openCount, "job")} still open, not counted.` : "";

  return (
    <ReportCard
      title="Win rate"
      method="Jobs won out of all won, declined or expired. Variants count as one job."
      emptyMessage={decidedCount === 0 && `No job was decided in these dates. ${openText}`.trim()}
    >
      <Row gap={24} isWrapping justify="center">
        <DonutChart segments={segments}>
          <Text variant="number" weight="extrabold" maxFontSizeMultiplier={1.2}>{`${winRatePercent}%`}</Text>
          <Text variant="caption" maxFontSizeMultiplier={1.2}>
            won
          </Text>
        </DonutChart>
        <Stack style={styles.legend}>
          {segments.map(({ label, count, color }) => (
            <Row key={label} gap={8} accessible>
              <LegendDot color={color} />
              <Text style={styles.legendLabel}>{label}</Text>
              <Text variant="row" isTabular>
                {formatDecimal(count)}
              </Text>
            </Row>
          ))}
        </Stack>
      </Row>
      {openCount > 0 && <Text variant="caption">{openText}</Text>}
    </ReportCard>
  );
}

const styles = StyleSheet.create({
  legend: { flexGrow: 1 },
  legendLabel: { flexGrow: 1 },
});
