import { z } from "zod";

import { OPTION_SHAPE, toOptionFormValues } from "./options";
import { createPricedItemSchema, createQuantityField, toPricedItemFormValues } from "./pricedItemSchema";

export const lineItemSchema = createPricedItemSchema({
  ...OPTION_SHAPE,
  quantity: createQuantityField(),
  libraryItemId: z.string().nullable(),
  settingValue: z.string().nullable(),
  isTaxExempt: z.boolean(),
  isSavedToLibrary: z.boolean(),
});

/** `lineItem` may be partial, for a new line. */
export function toLineItemFormValues(lineItem, optionGroups) {
  return {
    ...toPricedItemFormValues(lineItem),
    ...toOptionFormValues(optionGroups, lineItem.optionGroupId),
    libraryItemId: lineItem.libraryItemId ?? null,
    settingValue: null,
    isTaxExempt: lineItem.isTaxExempt ?? false,
    isSavedToLibrary: false,
  };
}
