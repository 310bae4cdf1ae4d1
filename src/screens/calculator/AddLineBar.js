import { StyleSheet, View } from "react-native";

import { Button, Row, Text } from "../../components";
import { formatOrderQuantity } from "../../domain/materials/calculationResult";
import { getOrderUnitLabel } from "../../domain/materials/materials";
import { calculateLineAmount } from "../../domain/pricing/calculateTotals";
import { spacing } from "../../theme";
import { formatMoney, sumCents } from "../../utils/money";
import { useCalculation } from "./useCalculation";

function Summary({ form, items, record }) {
  const { materialLine, laborLine, includesLabor } = useCalculation(form, items, record);
  if (!materialLine) return null;
  const { quantity, unit } = materialLine;
  const lineItems = [materialLine, includesLabor && laborLine].filter(Boolean);
  const isPriced = lineItems.every(({ unitPriceCents }) => unitPriceCents !== null);
  return (
    <View style={styles.summary}>
      <Text variant="heading" isTabular>
        {formatOrderQuantity(quantity, unit)} {getOrderUnitLabel(items.material, unit)}
      </Text>
      <Text variant="caption" isTabular>
        {isPriced ? formatMoney(sumCents(lineItems, calculateLineAmount)) : "Needs a price"}
      </Text>
    </View>
  );
}

/** Repeats the result beside the button, where it stays in view above the keyboard. `items` may still be loading. */
export function AddLineBar({ onPress, ...props }) {
  return (
    <Row isWrapping>
      {props.items ? <Summary {...props} /> : null}
      <Button title="Add as line" onPress={onPress} style={styles.button} />
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { minWidth: "42%", maxWidth: "100%", paddingLeft: spacing.sm },
  button: { flexGrow: 1 },
});
