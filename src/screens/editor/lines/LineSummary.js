import { useWatch } from "react-hook-form";

import { Notice, Row, Text } from "../../../components";
import { createMoneyField } from "../../../domain/fields";
import { calculateMargin } from "../../../domain/lineItems/margin";
import { createQuantityField } from "../../../domain/lineItems/pricedItemSchema";
import { calculateLineAmount } from "../../../domain/pricing/calculateTotals";
import { spacing } from "../../../theme";
import { toBig } from "../../../utils/decimal";
import { formatMoney } from "../../../utils/money";

const QUANTITY_FIELD = createQuantityField();
const MONEY_FIELD = createMoneyField();

/** The numbers typed so far. One that is blank or unclear is null. */
function useTypedAmounts(form) {
  const [quantity, price, cost] = useWatch({
    control: form.control,
    name: ["quantity", "unitPriceCents", "unitCostCents"],
  });
  return {
    quantity: QUANTITY_FIELD.safeParse(quantity).data ?? null,
    unitPriceCents: MONEY_FIELD.safeParse(price).data ?? null,
    unitCostCents: MONEY_FIELD.safeParse(cost).data ?? null,
  };
}

/** The working behind a measured quantity, or a warning once another quantity is typed over it. */
export function QuantityWorking({ form, lineItem }) {
  const { quantity } = useTypedAmounts(form);
  if (!lineItem.formulaNote) return null;
  if (quantity !== null && toBig(quantity).eq(lineItem.quantity)) {
    return <Notice tone="green" icon="calculator-outline" message={lineItem.formulaNote.replaceAll(". ", ".\n")} />;
  }
  return <Notice tone="blue" icon="create-outline" message="A typed quantity no longer follows the measurements." />;
}

export function LineTotal({ form }) {
  const line = useTypedAmounts(form);
  const isComplete = line.quantity !== null && line.unitPriceCents !== null;
  const margin = isComplete && line.unitCostCents !== null ? calculateMargin([line]) : null;
  const marginPercent = margin?.marginPercent ?? null;
  return (
    <Row justify="space-between" isWrapping style={{ paddingHorizontal: spacing.sm }}>
      <Text variant="caption" color={margin?.marginCents < 0 ? "red" : "textSecondary"}>
        {marginPercent === null ? "Line total" : `Line total · ${marginPercent}% margin`}
      </Text>
      <Text variant="heading" isTabular>
        {isComplete ? formatMoney(calculateLineAmount(line)) : "—"}
      </Text>
    </Row>
  );
}
