import { getLibrarySearchText, getLibrarySortKey } from "../../domain/library/libraryOrder";
import { normalizeSearchText } from "../../utils/searchText";
import { joinConditions } from "../joinConditions";
import { planSearch } from "../searchIndex";

const ITEM_COLUMNS = [
  "id",
  "section",
  "trade",
  "name",
  "pricingMode",
  "unit",
  "potSize",
  "priceCents",
  "costCents",
  "costClass",
  "material",
];
const WRITTEN_COLUMNS = [...ITEM_COLUMNS, "searchText", "sortKey"];
const UPSERT_ASSIGNMENTS = WRITTEN_COLUMNS.filter((column) => column !== "id").map(
  (column) => `${column} = excluded.${column}`,
);
const SELECT_ITEMS = `SELECT ${ITEM_COLUMNS.join(", ")} FROM libraryItems`;
const HAS_LISTED_ID = "id IN (SELECT value FROM json_each(?))";

/**
 * Inserts or replaces any number of items in one statement. A replaced item leaves the undo point of the last price
 * adjustment, so that Undo cannot overwrite a later edit.
 */
export async function upsertLibraryItems(handle, items) {
  const rows = items.map((item) => [
    ...ITEM_COLUMNS.map((column) => item[column] ?? null),
    getLibrarySearchText(item),
    getLibrarySortKey(item),
  ]);
  // SQLite needs the WHERE clause to tell ON CONFLICT from a join condition.
  await handle.run(
    `INSERT INTO libraryItems (${WRITTEN_COLUMNS.join(", ")})
     SELECT ${WRITTEN_COLUMNS.map((column, index) => `value ->> ${index}`).join(", ")} FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET previousPriceCents = NULL, ${UPSERT_ASSIGNMENTS.join(", ")}`,
    [JSON.stringify(rows)],
  );
}

export function findAllLibraryItems(handle) {
  return handle.getAll(`${SELECT_ITEMS} ORDER BY sortKey`);
}

export function findLibraryItem(handle, id) {
  return handle.getFirst(`${SELECT_ITEMS} WHERE id = ?`, [id]);
}

export function findLibraryItemsByIds(handle, ids) {
  return handle.getAll(`${SELECT_ITEMS} WHERE ${HAS_LISTED_ID} ORDER BY sortKey`, [JSON.stringify(ids)]);
}

/** Finds an item with the same section, name, pot size and unit, in any letter case. */
export function findEquivalentLibraryItem(handle, item) {
  return handle.getFirst(`${SELECT_ITEMS} WHERE sortKey = ? AND unit = ?`, [getLibrarySortKey(item), item.unit]);
}

export function findLibraryItemsForMaterial(handle, { material, unit }) {
  return handle.getAll(`${SELECT_ITEMS} WHERE material = ? AND unit = ? ORDER BY priceCents IS NULL, rowid`, [
    material,
    unit,
  ]);
}

/** Returns the FROM and WHERE `clauses` of the items that match a filter, and their `params`. */
async function planFilter(handle, { searchText = "", section = null, isUnpricedOnly = false, afterRow }) {
  const words = normalizeSearchText(searchText).split(" ");
  const { source, conditions } = await planSearch(handle, "libraryItems", words);
  const { condition, params } = joinConditions([
    ...conditions,
    section && ["section = ?", section],
    isUnpricedOnly && ["priceCents IS NULL"],
    afterRow && ["(sortKey, id) > (?, ?)", getLibrarySortKey(afterRow), afterRow.id],
  ]);
  return { clauses: `FROM ${source} WHERE ${condition}`, params };
}

export async function findLibraryItemPage(handle, { limit, ...filter }) {
  const { clauses, params } = await planFilter(handle, filter);
  const sql = `SELECT ${ITEM_COLUMNS.join(", ")} ${clauses} ORDER BY sortKey, id LIMIT ?`;
  return handle.getAll(sql, [...params, limit]);
}

export async function findLibraryItemIds(handle, filter) {
  const { clauses, params } = await planFilter(handle, filter);
  const rows = await handle.getAll(`SELECT id ${clauses} ORDER BY sortKey, id`, params);
  return rows.map((row) => row.id);
}

export async function countLibraryItems(handle, filter) {
  const { clauses, params } = await planFilter(handle, filter);
  return (await handle.getFirst(`SELECT count(*) AS itemCount ${clauses}`, params)).itemCount;
}

export async function countPricedLibraryItems(handle) {
  return (await handle.getFirst("SELECT count(priceCents) AS itemCount FROM libraryItems")).itemCount;
}

export async function hasPriceUndoPoint(handle) {
  return (await handle.getFirst("SELECT 1 FROM libraryItems WHERE previousPriceCents IS NOT NULL LIMIT 1")) !== null;
}

export async function deleteUnpricedLibraryItems(handle, ids) {
  await handle.run(`DELETE FROM libraryItems WHERE ${HAS_LISTED_ID} AND priceCents IS NULL AND costCents IS NULL`, [
    JSON.stringify(ids),
  ]);
}

/** Finds the earliest added item with a price in each section. */
export function findPricedItemPerSection(handle) {
  return handle.getAll(
    `${SELECT_ITEMS} WHERE rowid IN (SELECT MIN(rowid) FROM libraryItems WHERE priceCents > 0 GROUP BY section)
     ORDER BY sortKey`,
  );
}

export function findLibraryPrices(handle) {
  return handle.getAll("SELECT id, priceCents FROM libraryItems WHERE priceCents IS NOT NULL");
}

export async function clearPriceUndoPoint(handle) {
  await handle.run("UPDATE libraryItems SET previousPriceCents = NULL WHERE previousPriceCents IS NOT NULL");
}

/** Sets each `{ id, priceCents }`, and keeps the price that it replaces as the undo point. */
export async function replaceLibraryPrices(handle, prices) {
  await handle.run(
    `UPDATE libraryItems SET previousPriceCents = priceCents, priceCents = prices.value ->> 'priceCents'
     FROM json_each(?) AS prices WHERE libraryItems.id = prices.value ->> 'id'`,
    [JSON.stringify(prices)],
  );
}

export async function restorePreviousPrices(handle) {
  await handle.run(
    `UPDATE libraryItems SET priceCents = previousPriceCents, previousPriceCents = NULL
     WHERE previousPriceCents IS NOT NULL`,
  );
}
