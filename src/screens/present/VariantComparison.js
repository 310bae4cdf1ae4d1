import { StyleSheet, View } from "react-native";

import { CardList, Icon, Row, Stack, Text } from "../../components";
import { spacing } from "../../theme";

function ComparisonCell({ variantName, description }) {
  const isIncluded = description !== null;
  const label = `${variantName}: ${description ?? "not included"}`;
  return (
    <View accessible role="img" aria-label={label} style={styles.cell}>
      <Icon name={isIncluded ? "checkmark-circle" : "remove"} color={isIncluded ? "green" : "textSecondary"} />
      {description ? <Text style={styles.description}>{description}</Text> : null}
    </View>
  );
}

/** Each item's name sits above its cells, which leaves a phone's width to the variants. */
export function VariantComparison({ variants, differences }) {
  return (
    <CardList>
      <Row style={styles.row}>
        {variants.map(({ id, name }) => (
          <Text key={id} variant="row" weight="bold" style={styles.columnTitle}>
            {name}
          </Text>
        ))}
      </Row>
      {differences.map(({ label, cells }, rowIndex) => (
        <Stack key={rowIndex} gap={spacing.xs} style={styles.row}>
          <Text color="textSecondary">{label}</Text>
          <Row>
            {variants.map((variant, index) => (
              <ComparisonCell key={variant.id} variantName={variant.name} description={cells[index]} />
            ))}
          </Row>
        </Stack>
      ))}
    </CardList>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  columnTitle: { flex: 1 },
  cell: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.xs },
  description: { flexShrink: 1 },
});
