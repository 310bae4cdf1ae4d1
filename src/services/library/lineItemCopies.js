import { findLibraryItem, upsertLibraryItems } from "../../database/repositories/libraryRepository";
import { libraryItemsTable } from "../../database/tables";
import { inferMaterial } from "../../domain/library/inferMaterial";
import { createLibraryItemFromLineItem, isLineForItem } from "../../domain/library/libraryItem";

/** Returns a new library item, not yet stored, with the fields of `lineItem`. */
export function createLibraryCopy({ device }, lineItem) {
  const fields = createLibraryItemFromLineItem(lineItem);
  return { ...fields, id: device.ids.createId(), material: inferMaterial(fields) };
}

/** Returns the id of the new library item. */
export async function insertLibraryCopy(handle, context, lineItem) {
  const item = createLibraryCopy(context, lineItem);
  await upsertLibraryItems(handle, [item]);
  return item.id;
}

/** Copies a line's price and cost to its library item where the item has none. */
export async function fillMissingLibraryPrices(handle, lineItem) {
  const item = lineItem.libraryItemId && (await findLibraryItem(handle, lineItem.libraryItemId));
  if (!item || !isLineForItem(lineItem, item)) return;
  const priceCents = item.priceCents ?? lineItem.unitPriceCents;
  const costCents = item.costCents ?? lineItem.unitCostCents;
  const isChanged = priceCents !== item.priceCents || costCents !== item.costCents;
  // Not an upsert, which would take the item out of a price adjustment's Undo.
  if (isChanged) await libraryItemsTable.update(handle, item.id, { priceCents, costCents });
}
