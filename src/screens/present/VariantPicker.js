import { useState } from "react";
import { StyleSheet } from "react-native";

import { Button, Card, Row, Text } from "../../components";
import { colors, radii, spacing } from "../../theme";
import { formatMoney } from "../../utils/money";
import { VariantComparison } from "./VariantComparison";

export function VariantPicker({ variants, differences, selectedId, onSelect }) {
  const [isComparing, setIsComparing] = useState(false);
  return (
    <>
      <Row gap={spacing.sm} align="stretch" isWrapping role="radiogroup" aria-label="Choose one">
        {variants.map(({ id, name, totalCents }) => (
          <Card
            key={id}
            role="radio"
            label={`${name}, ${formatMoney(totalCents)}`}
            aria-checked={id === selectedId}
            haptic="toggle"
            onPress={() => onSelect(id)}
            style={[styles.card, id === selectedId && styles.selected]}
          >
            <Text variant="large" weight="bold" align="center" color={id === selectedId ? "textOnColor" : "text"}>
              {name}
            </Text>
            <Text variant="subhead" weight="semibold" color={id === selectedId ? "textOnColor" : "textSecondary"}>
              {formatMoney(totalCents)}
            </Text>
          </Card>
        ))}
      </Row>
      {differences.length > 0 ? (
        <Button
          title={isComparing ? "Hide comparison" : "Compare side by side"}
          variant="tinted"
          size="small"
          trailingIcon={isComparing ? "chevron-up" : "chevron-down"}
          onPress={() => setIsComparing(!isComparing)}
        />
      ) : null}
      {isComparing ? <VariantComparison variants={variants} differences={differences} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 0,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
  },
  selected: { backgroundColor: colors.blue },
});
