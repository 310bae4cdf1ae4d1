import { useWatch } from "react-hook-form";
import { createMoneyField } from "../../../domain/fields";
import { createQuantityField } from "../../../domain/lineItems/pricedItemSchema";

const QUANTITY_FIELD = createQuantityField();
const MONEY_FIELD = createMoneyField();

/** The numbers typed so far. One that is blank or unclear is null. */
export function useTypedAmounts(form) {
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
