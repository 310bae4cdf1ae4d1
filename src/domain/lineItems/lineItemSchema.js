import { z } from "zod";

import { OPTION_SHAPE, toOptionFormValues } from "./options";
import { createPricedItemSchema, quantityField, toPricedItemFormValues } from "./pricedItemSchema";

export const lineItemSchema = createPricedItemSchema({
  ...OPTION_SHAPE,
  quantity: quantityField(),
  libraryItemId: z.string().nullable(),
  settingValue: z.string().nullable(),
  isTaxExempt: z.boolean(),
  savesToLibrary: z.boolean(),
});

/** `lineItem` may be partial, for a new line. */
export function toLineItemFormValues(lineItem, optionGroups) {
  return {
    ...toPricedItemFormValues(lineItem),
    ...toOptionFormValues(optionGroups, lineItem.optionGroupId),
    libraryItemId: lineItem.libraryItemId ?? null,
    settingValue: null,
    isTaxExempt: lineItem.isTaxExempt ?? false,
    savesToLibrary: false,
  };
}
