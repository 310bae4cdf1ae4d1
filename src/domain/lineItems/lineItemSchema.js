import { z } from "zod";

import { OPTION_SHAPE, toOptionFormValues } from "./options";
import { createPricedItemSchema, quantityField, toPricedItemFormValues } from "./pricedItemSchema";

export const lineItemSchema = createPricedItemSchema({
  ...OPTION_SHAPE,
  quantity: quantityField(),
  isTaxExempt: z.boolean(),
  savesToLibrary: z.boolean(),
});

/** `lineItem` may be partial, for a new line. */
export function toLineItemFormValues(lineItem, optionGroups) {
  return {
    ...toPricedItemFormValues(lineItem),
    ...toOptionFormValues(optionGroups, lineItem.optionGroupId),
    isTaxExempt: lineItem.isTaxExempt ?? false,
    savesToLibrary: false,
  };
}
