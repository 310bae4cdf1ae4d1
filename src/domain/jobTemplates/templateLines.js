// A template line is { libraryItem, quantityRule, quantity }, with either a rule (less its measurementIds) or a fixed
// quantity. libraryItem is an unpriced copy, so the line outlives the deletion of its item from the library.
import { toBig } from "../../utils/decimal";
import { normalizeSearchText } from "../../utils/searchText";
import { createTextField } from "../fields";
import { createLineItemFromLibraryItem } from "../library/libraryItem";
import { evaluateQuantityRule, getQuantityRuleBasis } from "../materials/quantityRules";
import { hasArea } from "../measurement/measurementTotals";

const WASTE_SETTINGS = { sod: "sodWastePercent", pavers: "paverWastePercent" };
// Default measurement labels are "Area 1" and "Length 1", which say nothing of the work.
const GENERIC_WORDS = ["and", "area", "length"];

export const templateNameField = createTextField({ requiredMessage: "Enter a name for the template" });

export function removePrices(line) {
  return { ...line, libraryItem: { ...line.libraryItem, priceCents: null, costCents: null } };
}

export function getLineBasis({ quantityRule }) {
  return quantityRule && getQuantityRuleBasis(quantityRule);
}

export function hasLineWithBasis(lines, basis) {
  return lines.some((line) => getLineBasis(line) === basis);
}

function splitSingularWords(text) {
  const words = normalizeSearchText(text).split(/\s+/);
  return words.map((word) => word.replace(/s$/, ""));
}

function listUsedMeasurementIds(lines, lineItems) {
  const itemIds = lines.map((line) => line.libraryItem.id);
  const templateLineItems = lineItems.filter(({ libraryItemId }) => itemIds.includes(libraryItemId));
  return templateLineItems.flatMap(({ quantityRule }) => quantityRule?.measurementIds ?? []);
}

/**
 * The measurements that a template starts on, of the kind it needs and not yet priced with its items: all that share a
 * word with its name, as "Front bed" does with "Mulch bed", or else the latest.
 */
export function listDefaultMeasurements({ name, lines }, { measurements, lineItems }) {
  const isAreaBased = hasLineWithBasis(lines, "area");
  const usedIds = listUsedMeasurementIds(lines, lineItems);
  const suitableMeasurements = measurements.filter(
    (item) => !item.parentMeasurementId && hasArea(item) === isAreaBased,
  );
  const candidates = suitableMeasurements.filter(({ id }) => !usedIds.includes(id));
  const nameWords = splitSingularWords(name).filter((word) => !GENERIC_WORDS.includes(word));
  const matches = candidates.filter(({ label }) => splitSingularWords(label).some((word) => nameWords.includes(word)));
  if (matches.length > 0) return matches;
  return (candidates.length > 0 ? candidates : suitableMeasurements).slice(-1);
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
