import {
  countLibraryItems,
  findLibraryItem,
  findLibraryItemIds,
  findLibraryItemPage,
  findLibraryItemsByIds,
  findLibraryItemsForMaterial,
  upsertLibraryItems,
} from "../../database/repositories/libraryRepository";
import { libraryItemsTable } from "../../database/tables";

const OPTIONAL_FIELDS = { trade: null, potSize: null, priceCents: null, costCents: null, material: null };

/** `params` is `{ searchText, section, isUnpricedOnly, afterRow, limit }`. */
export function listLibraryItems(context, params) {
  return context.database.runQuery((handle) => findLibraryItemPage(handle, params));
}

export function listLibraryItemsByIds(context, { libraryItemIds }) {
  return context.database.runQuery((handle) => findLibraryItemsByIds(handle, libraryItemIds));
}

export function countUnpricedItems(context, { searchText, section }) {
  return context.database.runQuery((handle) =>
    countLibraryItems(handle, { searchText, section, isUnpricedOnly: true }),
  );
}

export function listUnpricedItemIds(context, { searchText, section }) {
  return context.database.runQuery((handle) =>
    findLibraryItemIds(handle, { searchText, section, isUnpricedOnly: true }),
  );
}

/** Priced items come first. */
export function listLibraryItemsForMaterial(context, { material, unit }) {
  return context.database.runQuery((handle) => findLibraryItemsForMaterial(handle, { material, unit }));
}

export function getLibraryItem(context, { libraryItemId }) {
  return context.database.runQuery((handle) => findLibraryItem(handle, libraryItemId));
}

/** Creates an item, or applies `fields` to the item with that `id`. Returns the item as stored. */
export function saveLibraryItem(context, { id = context.device.ids.createId(), ...fields }) {
  return context.database.runTransaction(async (handle) => {
    const storedItem = await findLibraryItem(handle, id);
    const item = { ...OPTIONAL_FIELDS, ...storedItem, ...fields, id };
    const isChanged = !storedItem || Object.keys(fields).some((name) => fields[name] !== storedItem[name]);
    if (isChanged) await upsertLibraryItems(handle, [item]);
    return item;
  });
}

export function deleteLibraryItem(context, { libraryItemId }) {
  return context.database.runTransaction((handle) => libraryItemsTable.remove(handle, libraryItemId));
}
