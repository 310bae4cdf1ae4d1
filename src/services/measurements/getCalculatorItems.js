import { findLibraryItem, findLibraryItemsForMaterial } from "../../database/repositories/libraryRepository";
import { getSeedItem } from "../../domain/library/seeds/seedItems";
import { MATERIALS } from "../../domain/materials/materials";
import { getQuantityRuleUnit } from "../../domain/materials/quantityRules";
import { UNITS } from "../../domain/units";

// An item that is not in the library has no id and no price.
function createUnsavedItem(fields) {
  return { pricingMode: "unit", potSize: null, ...fields, id: null, priceCents: null, costCents: null };
}

async function findMaterialItems(handle, material, unit, unitSystem) {
  const { kind, label, section } = MATERIALS[material];
  const items = await findLibraryItemsForMaterial(handle, { material, unit });
  if (kind === "volume") {
    items.push(...(await findLibraryItemsForMaterial(handle, { material, unit: UNITS[unitSystem].bulkWeight })));
  }
  if (items.length === 0) return [createUnsavedItem({ name: label, section, unit, material, costClass: "materials" })];
  return [...items.filter((item) => item.priceCents !== null), ...items.filter((item) => item.priceCents === null)];
}

async function findLaborItem(handle, material, unit, unitSystem) {
  const { laborSeedKey } = MATERIALS[material];
  if (!laborSeedKey) return null;
  const seedItem = getSeedItem(laborSeedKey, unitSystem);
  const item = await findLibraryItem(handle, seedItem.id);
  return item?.unit === unit ? item : createUnsavedItem(seedItem);
}

/** The library items that can price a material in unitSystem, priced ones first, and the labor to install it. */
export function getCalculatorItems({ database }, { material, unitSystem }) {
  const unit = getQuantityRuleUnit(MATERIALS[material], unitSystem);
  return database.runQuery(async (handle) => ({
    material,
    materialItems: await findMaterialItems(handle, material, unit, unitSystem),
    laborItem: await findLaborItem(handle, material, unit, unitSystem),
  }));
}
