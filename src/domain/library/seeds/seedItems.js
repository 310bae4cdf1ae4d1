import { UNITS } from "../../units";
import { inferPricingMode } from "../libraryItem";
import { BEDS_AND_MULCH_ITEMS } from "./bedsAndMulchItems";
import { CLEANUP_ITEMS } from "./cleanupItems";
import { HARDSCAPE_ITEMS } from "./hardscapeItems";
import { IRRIGATION_ITEMS } from "./irrigationItems";
import { LAWN_CARE_ITEMS } from "./lawnCareItems";
import { PLANTING_ITEMS } from "./plantingItems";

const ITEMS_BY_TRADE = {
  lawnCare: LAWN_CARE_ITEMS,
  bedsAndMulch: BEDS_AND_MULCH_ITEMS,
  planting: PLANTING_ITEMS,
  hardscape: HARDSCAPE_ITEMS,
  irrigation: IRRIGATION_ITEMS,
  cleanup: CLEANUP_ITEMS,
};

const SEED_ITEMS = Object.entries(ITEMS_BY_TRADE).flatMap(([trade, itemsBySection]) =>
  Object.entries(itemsBySection).flatMap(([section, items]) => items.map((item) => ({ ...item, trade, section }))),
);

/** Resolves a seed value that may be given as `{ imperial, metric }`. */
export function selectForUnitSystem(value, unitSystem) {
  return value?.[unitSystem] ?? value;
}

/** An item that differs between the unit systems has an id in each, so that a price never changes its unit. */
function buildLibraryItem({ key, ...seedItem }, unitSystem) {
  const name = selectForUnitSystem(seedItem.name, unitSystem);
  const potSize = selectForUnitSystem(seedItem.potSize, unitSystem);
  const unit = UNITS[unitSystem][seedItem.unit] ?? seedItem.unit;
  const isShared = name === seedItem.name && potSize === seedItem.potSize && unit === seedItem.unit;
  return {
    ...seedItem,
    id: isShared ? key : `${key}-${unitSystem}`,
    name,
    potSize,
    unit,
    pricingMode: inferPricingMode({ unit, potSize }),
    priceCents: null,
    costCents: null,
  };
}

export function listSeedItems(trade, unitSystem) {
  return SEED_ITEMS.filter((item) => item.trade === trade).map((item) => buildLibraryItem(item, unitSystem));
}

export function getSeedItem(key, unitSystem) {
  const seedItem = SEED_ITEMS.find((item) => item.key === key);
  if (!seedItem) throw new RangeError(`key must name a seed item, received ${key}`);
  return buildLibraryItem(seedItem, unitSystem);
}
