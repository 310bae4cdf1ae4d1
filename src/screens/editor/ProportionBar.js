import { StyleSheet, View } from "react-native";

import { Row, Text } from "../../components";
import { radii, spacing } from "../../theme";
import { sumCents } from "../../utils/money";
import { LegendDot } from "../reports/LegendDot";

/** One bar divided between `shares`, which are `{ label, amountCents, color }`, with a legend of percentages. */
export function ProportionBar({ shares }) {
  const positiveShares = shares.filter((share) => share.amountCents > 0);
  const totalCents = sumCents(positiveShares, (share) => share.amountCents);
  if (totalCents === 0) return null;
  return (
    <>
      <Row gap={2} style={styles.bar}>
        {positiveShares.map(({ label, amountCents, color }) => (
          <View key={label} style={[styles.segment, { flexGrow: amountCents / totalCents, backgroundColor: color }]} />
        ))}
      </Row>
      <Row isWrapping style={styles.legend}>
        {positiveShares.map(({ label, amountCents, color }) => (
          <Row key={label} gap={6}>
            <LegendDot color={color} />
            <Text variant="caption">{`${label} ${Math.round((100 * amountCents) / totalCents)}%`}</Text>
          </Row>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { overflow: "hidden", borderRadius: radii.pill },
  segment: { height: 12, minWidth: 4 },
  legend: { rowGap: spacing.xs },
});
