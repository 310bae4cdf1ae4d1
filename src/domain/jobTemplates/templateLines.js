// A template line is { libraryItem, quantityRule, quantity }, with either a rule (less its measurementIds) or a fixed
// quantity. libraryItem is an unpriced copy, so the line outlives the deletion of its item from the library.
import { toBig } from "../../utils/decimal";
import { normalizeSearchText } from "../../utils/searchText";
import { textField } from "../fields";
import { createLineItemFromLibraryItem } from "../library/libraryItem";
import { evaluateQuantityRule, getQuantityRuleBasis } from "../materials/quantityRules";
import { hasArea } from "../measurement/measurementTotals";

const WASTE_SETTINGS = { sod: "sodWastePercent", pavers: "paverWastePercent" };

export const templateNameField = textField({ requiredMessage: "Enter a name for the template" });

export function removePrices(line) {
  return { ...line, libraryItem: { ...line.libraryItem, priceCents: null, costCents: null } };
}

export function getLineBasis({ quantityRule }) {
  return quantityRule && getQuantityRuleBasis(quantityRule);
}

export function hasLineWithBasis(lines, basis) {
  return lines.some((line) => getLineBasis(line) === basis);
}

const splitWords = (text) => normalizeSearchText(text).split(/\s+/);

/**
 * The measurement that a template starts on: the latest of the kind it needs, and if possible one that shares a word
 * with its name, as "Front bed" does with "Mulch bed".
 */
export function findDefaultMeasurement({ name, lines }, measurements) {
  const needsArea = hasLineWithBasis(lines, "area");
  const outerMeasurements = measurements.filter((measurement) => !measurement.parentMeasurementId);
  const candidates = outerMeasurements.filter((measurement) => hasArea(measurement) === needsArea);
  const sharesWord = ({ label }) => splitWords(label).some((word) => splitWords(name).includes(word));
  return candidates.findLast(sharesWord) ?? candidates.at(-1) ?? outerMeasurements.at(-1) ?? null;
}

/** A chosen plain length replaces the perimeters, which would otherwise count the same edge twice. */
function selectMeasurements(basis, chosenMeasurements) {
  const areas = chosenMeasurements.filter(hasArea);
  const lengths = chosenMeasurements.filter((measurement) => !hasArea(measurement));
  return basis === "length" && lengths.length > 0 ? lengths : areas;
}

function bindRule(line, { measurements, business }, measurementIds) {
  const chosenMeasurements = measurements.filter(({ id }) => measurementIds.includes(id));
  const rule = {
    ...line.quantityRule,
    measurementIds: selectMeasurements(getLineBasis(line), chosenMeasurements).map(({ id }) => id),
  };
  if (rule.kind !== "coverage") return rule;
  return { ...rule, wastePercent: rule.wastePercent ?? business[WASTE_SETTINGS[line.libraryItem.material]] ?? "0" };
}

/** Returns the line item that a template line gives on an estimate record, or null if its quantity is zero. */
export function buildTemplateLineItem(line, record, measurementIds) {
  if (!line.quantityRule) return createLineItemFromLibraryItem(line.libraryItem, line.quantity);

  const quantityRule = bindRule(line, record, measurementIds);
  const { quantity, formulaNote } = evaluateQuantityRule(quantityRule, record.measurements, record.estimate.unitSystem);
  if (toBig(quantity).eq(0)) return null;
  return { ...createLineItemFromLibraryItem(line.libraryItem, quantity), quantityRule, formulaNote };
}

/** Keeps how a line item's quantity was worked out, without what was particular to its site. */
export function createTemplateLine(libraryItem, lineItem) {
  if (!lineItem.quantityRule) return { libraryItem, quantityRule: null, quantity: lineItem.quantity };
  const { measurementIds, lengthAdjustment, ...quantityRule } = lineItem.quantityRule;
  return { libraryItem, quantityRule, quantity: null };
}
