import { StyleSheet, View } from "react-native";

import { Card, Text } from "../../components";
import { formatOrderQuantity } from "../../domain/materials/calculationResult";
import { getMaterialDefaults } from "../../domain/materials/materialDefaults";
import { getOrderUnitLabel } from "../../domain/materials/materials";
import { describePackaging } from "../../domain/materials/packaging";
import { evaluateQuantityRule } from "../../domain/materials/quantityRules";
import { radii, spacing, tones } from "../../theme";

function Order({ quantityRule, material, record: { business, estimate, measurements } }) {
  const { unitSystem } = estimate;
  const { quantity, exactQuantity, unit, steps } = evaluateQuantityRule(quantityRule, measurements, unitSystem);
  const defaults = getMaterialDefaults(business.materialDefaults, unitSystem);
  const alternatives = describePackaging({ material, quantity: exactQuantity, unit }, defaults, unitSystem);
  return (
    <>
      <Text variant="hero">
        {formatOrderQuantity(quantity, unit)}{" "}
        <Text variant="heading" isNested>
          {getOrderUnitLabel(material, unit)}
        </Text>
      </Text>
      {alternatives.length > 0 ? (
        <Text variant="subhead" color="textSecondary">
          or {alternatives.join(", ")}
        </Text>
      ) : null}
      <View style={styles.formula}>
        {steps.map((step) => (
          <Text key={step} variant="label" color={tones.green.text}>
            {step}
          </Text>
        ))}
      </View>
    </>
  );
}

/** `quantityRule` is undefined while an input is missing or invalid. */
export function OrderCard(props) {
  return (
    <Card role="group" aria-label="Order" style={styles.card}>
      <Text variant="caption">Order</Text>
      {props.quantityRule ? (
        <Order {...props} />
      ) : (
        <Text variant="subhead" color="textSecondary">
          Choose what to cover and fill in the numbers. The quantity and its working appear here.
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  formula: {
    gap: spacing.xs,
    marginTop: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.input,
    backgroundColor: tones.green.background,
  },
});
