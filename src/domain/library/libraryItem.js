import { formatMoney } from "../../utils/money";
import { formatLineName } from "../lineItems/lineItem";

export const COST_CLASS_LABELS = { materials: "Materials", labor: "Labor" };

export function inferPricingMode({ unit, potSize }) {
  if (potSize) return "potSize";
  return unit === "hr" ? "hour" : "unit";
}

export function getLibraryItemTitle({ name, potSize }) {
  return formatLineName({ description: name, potSize });
}

export function describePricingUnit(unit) {
  return unit === "each" ? "each" : `per ${unit}`;
}

export function describeLibraryPrice({ priceCents, unit }) {
  return priceCents === null ? "No price yet" : `${formatMoney(priceCents)} ${describePricingUnit(unit)}`;
}

/** Whether a line still describes `libraryItem`, so that its price and cost are also the item's. */
export function isLineForItem({ description, unit, potSize }, libraryItem) {
  return description === libraryItem.name && unit === libraryItem.unit && (potSize || null) === libraryItem.potSize;
}

export function createLineItemFromLibraryItem(libraryItem, quantity) {
  return {
    section: libraryItem.section,
    libraryItemId: libraryItem.id,
    description: libraryItem.name,
    pricingMode: libraryItem.pricingMode,
    unit: libraryItem.unit,
    potSize: libraryItem.potSize,
    quantity,
    unitPriceCents: libraryItem.priceCents,
    unitCostCents: libraryItem.costCents,
    costClass: libraryItem.costClass,
  };
}

/** The inverse of createLineItemFromLibraryItem. The result has no id. */
export function createLibraryItemFromLineItem(lineItem) {
  return {
    section: lineItem.section,
    name: lineItem.description,
    pricingMode: lineItem.pricingMode,
    unit: lineItem.unit,
    potSize: lineItem.potSize,
    priceCents: lineItem.unitPriceCents,
    costCents: lineItem.unitCostCents,
    costClass: lineItem.costClass,
  };
}
