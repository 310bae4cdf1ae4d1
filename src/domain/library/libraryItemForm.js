import { z } from "zod";

import { createPricedItemSchema, toPricedItemFormValues } from "../lineItems/pricedItemSchema";
import { MATERIALS } from "../materials/materials";
import { getQuantityRuleUnit } from "../materials/quantityRules";
import { UNITS } from "../units";
import { createLibraryItemFromLineItem, createLineItemFromLibraryItem } from "./libraryItem";

/** The calculator's materials that an item can stand for, given how it is priced. */
export function listMaterialsForItem({ unit, costClass }) {
  if (costClass !== "materials") return [];
  const getUnits = (kind) =>
    Object.keys(UNITS).flatMap((unitSystem) => [
      getQuantityRuleUnit({ kind }, unitSystem),
      kind === "volume" && UNITS[unitSystem].bulkWeight,
    ]);
  return Object.keys(MATERIALS).filter((material) => getUnits(MATERIALS[material].kind).includes(unit));
}

export const libraryItemSchema = createPricedItemSchema({ material: z.string().nullable() }).transform((values) => ({
  ...createLibraryItemFromLineItem(values),
  material: listMaterialsForItem(values).includes(values.material) ? values.material : null,
}));

/** `item` is null for a new item, which starts in `section` if one is given. */
export function toLibraryItemFormValues(item, section) {
  const defaults = section ? { section } : {};
  const values = toPricedItemFormValues(item ? createLineItemFromLibraryItem(item, "1") : defaults);
  return { ...values, material: item?.material ?? null };
}
