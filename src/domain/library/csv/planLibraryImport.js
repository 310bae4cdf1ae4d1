import { normalizeSearchText } from "../../../utils/searchText";
import { inferPricingMode } from "../libraryItem";
import { findTrade, findUnit } from "./keywords";
import { normalizeLineEndings } from "./readCsvTable";

const IDENTIFYING_FIELDS = ["name", "section", "unit", "potSize"];
const VALUE_FIELDS = ["priceCents", "costCents", "trade", "pricingMode", "costClass"];
const ALL_FIELDS = [...IDENTIFYING_FIELDS, ...VALUE_FIELDS];

const KEYWORD_LOOKUPS = { trade: findTrade, unit: findUnit };

/** Whether `storedValue`, written to a file and read back, would give `importedValue`. */
function isSameValue(field, storedValue, importedValue) {
  if (storedValue === importedValue) return true;
  if (typeof storedValue !== "string") return false;
  const text = normalizeLineEndings(storedValue).trim();
  return (KEYWORD_LOOKUPS[field]?.(text) ?? text) === importedValue;
}

function getNameKey({ name, potSize }) {
  return normalizeSearchText(`${name} | ${potSize ?? ""}`).replace(/\s+/g, " ");
}

function createItemIndex(libraryItems) {
  const itemsById = new Map();
  const itemsByName = new Map();
  function addItem(item) {
    const nameKey = getNameKey(item);
    if (item.id !== null) itemsById.set(item.id, item);
    if (!itemsByName.has(nameKey)) itemsByName.set(nameKey, []);
    itemsByName.get(nameKey).push(item);
  }
  function findMatches(row) {
    if (row.id !== null) return itemsById.has(row.id) ? [itemsById.get(row.id)] : [];
    const hasSection = (item) => row.section === null || row.section === item.section;
    const hasUnit = (item) =>
      row.unit === null || row.unit.toLowerCase() === (findUnit(item.unit) ?? item.unit).toLowerCase();
    return (itemsByName.get(getNameKey(row)) ?? []).filter((item) => hasSection(item) && hasUnit(item));
  }
  libraryItems.forEach(addItem);
  return { addItem, findMatches };
}

function buildNewItem({ lineNumber, ...row }) {
  const pricingMode = row.pricingMode ?? inferPricingMode(row);
  const isHourly = pricingMode === "hour";
  return {
    ...row,
    pricingMode,
    unit: row.unit ?? (isHourly ? "hr" : "each"),
    costClass: row.costClass ?? (isHourly ? "labor" : "materials"),
  };
}

/** A blank cell leaves its field as it is, except that an item no longer priced by pot size loses its pot size. */
function findChanges(item, row) {
  const changes = {};
  for (const field of row.id === null ? VALUE_FIELDS : ALL_FIELDS) {
    if (row[field] !== null && !isSameValue(field, item[field], row[field])) changes[field] = row[field];
  }
  if (item.pricingMode === "potSize" && changes.pricingMode && row.potSize === null) changes.potSize = null;
  return changes;
}

function findRowProblem(row, matches, lineNumbersByItem) {
  if (matches.length === 0) return row.section === null ? "This item is new, so it needs a section." : null;
  if (matches.length > 1 && (row.section === null || row.unit === null)) {
    return "More than one item in your library has this name. Add its section and unit.";
  }
  const earlierLineNumber = lineNumbersByItem.get(matches[0]);
  return earlierLineNumber === undefined ? null : `This is the same item as line ${earlierLineNumber}.`;
}

/**
 * Compares the result of parseLibraryCsv with the library.
 * Returns `{ newItems, changedItems: [{ item, changes }], unchangedItems, errors }`. A new item's id may be null.
 */
export function planLibraryImport({ rows, errors }, libraryItems) {
  const index = createItemIndex(libraryItems);
  const lineNumbersByItem = new Map();
  const plan = { newItems: [], changedItems: [], unchangedItems: [], errors: [...errors] };

  for (const row of rows) {
    const matches = index.findMatches(row);
    const problem = findRowProblem(row, matches, lineNumbersByItem);
    if (problem) {
      plan.errors.push({ lineNumber: row.lineNumber, message: problem });
      continue;
    }
    const item = matches[0] ?? buildNewItem(row);
    lineNumbersByItem.set(item, row.lineNumber);
    if (matches.length === 0) {
      index.addItem(item);
      plan.newItems.push(item);
      continue;
    }
    const changes = findChanges(item, row);
    if (Object.keys(changes).length > 0) plan.changedItems.push({ item, changes });
    else plan.unchangedItems.push(item);
  }
  plan.errors.sort((first, second) => first.lineNumber - second.lineNumber);
  return plan;
}
