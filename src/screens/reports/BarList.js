import { StyleSheet } from "react-native";
import Svg, { Rect } from "react-native-svg";

import { Row, Stack, Text } from "../../components";

const BAR_HEIGHT = 10;

/** Horizontal bars for `[{ label, count, valueText }]`, scaled to the largest count. */
export function BarList({ bars, color }) {
  const maxCount = Math.max(...bars.map((bar) => bar.count));

  return bars.map(({ label, count, valueText }) => (
    <Stack key={label} gap={4} accessible>
      <Row align="flex-end">
        <Text variant="subhead" numberOfLines={2} style={styles.label}>
          {label}
        </Text>
        <Text variant="subhead" weight="semibold" isTabular>
          {valueText}
        </Text>
      </Row>
      <Svg width="100%" height={BAR_HEIGHT} aria-hidden>
        <Rect width={`${(100 * count) / maxCount}%`} height={BAR_HEIGHT} rx={BAR_HEIGHT / 2} fill={color} />
      </Svg>
    </Stack>
  ));
}

const styles = StyleSheet.create({ label: { flex: 1 } });
