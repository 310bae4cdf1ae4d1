import { createLineItemFromLibraryItem } from "../library/libraryItem";
import { UNITS } from "../units";
import { getDensityName, getMaterialDefaults } from "./materialDefaults";
import { evaluateQuantityRule } from "./quantityRules";

// A material that the library prices by the ton is ordered by weight, and labor takes no waste.
function adaptRule(rule, { costClass, material, unit }, { business, estimate: { unitSystem } }) {
  if (rule.kind === "volume" && unit === UNITS[unitSystem].bulkWeight) {
    const density = getMaterialDefaults(business.materialDefaults, unitSystem)[getDensityName(material)];
    return { ...rule, kind: "weight", density };
  }
  if (rule.kind === "coverage" && costClass === "labor") return { kind: "area", measurementIds: rule.measurementIds };
  return rule;
}

/** The line for a library item, with its quantity and working from `rule`. */
export function createCalculatedLineItem(rule, libraryItem, record) {
  const quantityRule = adaptRule(rule, libraryItem, record);
  const { quantity, formulaNote } = evaluateQuantityRule(quantityRule, record.measurements, record.estimate.unitSystem);
  return { ...createLineItemFromLibraryItem(libraryItem, quantity), quantityRule, formulaNote };
}
