// A quantity method is one way in which a template line can get its quantity, as offered in the line's form.
import { z } from "zod";

import { joinDetails } from "../../utils/text";
import { createDecimalField } from "../fields";
import { MATERIALS } from "../materials/materials";
import { listRuleParameters } from "../materials/quantityRuleParameters";
import { getQuantityRuleUnit } from "../materials/quantityRules";
import { UNITS } from "../units";

const KIND_LABELS = {
  area: "Area",
  coverage: "Area plus waste",
  volume: "Area × depth",
  weight: "Area × depth × weight",
  plants: "Plant spacing",
  rate: "Spread rate",
  rows: "Rows across the area",
  length: "Edge or length",
  wallBlocks: "Wall blocks",
  wallCaps: "Wall caps",
};

const DERIVED_KIND_LABELS = { area: "By area", volume: "By volume", length: "By length", plants: "By plant count" };
const FIXED_METHOD = { value: "fixed", label: "Fixed quantity", kind: null, isDerived: false };
const HOUR_STEP = "0.25";

function createDerivedMethod(kind) {
  return { value: `derived-${kind}`, label: DERIVED_KIND_LABELS[kind] ?? KIND_LABELS[kind], kind, isDerived: true };
}

/** Lists only the methods that give a quantity in `unit`, so a price is never applied to another unit. */
export function listQuantityMethods(unit, unitSystem) {
  const directMethods = Object.entries(KIND_LABELS)
    .filter(([kind]) => getQuantityRuleUnit({ kind }, unitSystem) === unit)
    .map(([kind, label]) => ({ value: kind, label, kind, isDerived: false }));
  const isMeasuredUnit = Object.values(UNITS).some((units) => Object.values(units).includes(unit));
  if (isMeasuredUnit) return [...directMethods, FIXED_METHOD];
  return [FIXED_METHOD, ...directMethods, ...Object.keys(DERIVED_KIND_LABELS).map(createDerivedMethod)];
}

export function getQuantityMethod({ quantityRule }) {
  if (!quantityRule) return FIXED_METHOD;
  const { kind, derived } = quantityRule;
  return derived ? createDerivedMethod(kind) : { value: kind, label: KIND_LABELS[kind], kind, isDerived: false };
}

/** The methods for a line's unit, and the line's own method if it came from elsewhere, such as the calculator. */
export function listMethodsForLine(line, unitSystem) {
  const methods = listQuantityMethods(line.libraryItem.unit, unitSystem);
  const ownMethod = getQuantityMethod(line);
  return methods.some(({ value }) => value === ownMethod.value) ? methods : [ownMethod, ...methods];
}

/** Gives `libraryItem` the rule of `previousLine` if their units agree, otherwise the usual rule for the item. */
export function createLineForItem(libraryItem, previousLine, unitSystem) {
  if (previousLine?.libraryItem.unit === libraryItem.unit) return { ...previousLine, libraryItem };
  const methods = listQuantityMethods(libraryItem.unit, unitSystem);
  const { kind } = methods.find(({ value }) => value === MATERIALS[libraryItem.material]?.kind) ?? methods[0];
  return { libraryItem, quantityRule: kind && { kind }, quantity: "1" };
}

/** The typed values of a method for an item priced per `unit`, as [{ name, label, unit, field }]. */
export function listMethodParameters({ kind, isDerived }, unit, unitSystem) {
  if (kind === null)
    return [{ name: "quantity", label: "Quantity", unit, field: createDecimalField({ noun: "a quantity" }) }];
  const parameters = listRuleParameters(kind, unitSystem);
  if (!isDerived) return parameters;
  const amountParameter = {
    name: "amountPerUnit",
    label: unit === "each" ? "One covers" : `One ${unit === "hr" ? "hour" : unit} covers`,
    unit: kind === "plants" ? "plants" : getQuantityRuleUnit({ kind }, unitSystem),
    field: createDecimalField({ noun: "an amount" }),
  };
  return [...parameters, amountParameter];
}

function getParameterValue({ quantity, quantityRule }, name) {
  return { quantity, ...quantityRule, ...quantityRule?.derived }[name] ?? null;
}

/** The typed text of every parameter that any of the line's methods can ask for. */
export function toTemplateLineFormValues(line, unitSystem) {
  const parameters = listMethodsForLine(line, unitSystem).flatMap((method) =>
    listMethodParameters(method, line.libraryItem.unit, unitSystem),
  );
  return Object.fromEntries(parameters.map(({ name }) => [name, String(getParameterValue(line, name) ?? "")]));
}

/** A schema from the typed parameters of `method` to a copy of `line` that uses the method. */
export function createTemplateLineSchema(line, method, unitSystem) {
  const { unit } = line.libraryItem;
  const parameters = listMethodParameters(method, unit, unitSystem);
  const previousRule = getQuantityMethod(line).value === method.value ? line.quantityRule : null;
  return z
    .object(Object.fromEntries(parameters.map(({ name, field }) => [name, field])))
    .transform(({ quantity, amountPerUnit, ...values }) => {
      if (method.kind === null) return { ...line, quantityRule: null, quantity };
      const quantityRule = { ...previousRule, kind: method.kind, ...values };
      if (method.isDerived) {
        quantityRule.derived = { step: unit === "hr" ? HOUR_STEP : "1", ...previousRule?.derived, unit, amountPerUnit };
      }
      return { ...line, quantityRule, quantity: null };
    });
}

/** "Area × depth · Depth 3 in" */
export function describeTemplateLine(line, unitSystem) {
  const method = getQuantityMethod(line);
  const parameterTexts = listMethodParameters(method, line.libraryItem.unit, unitSystem).flatMap((parameter) => {
    const value = getParameterValue(line, parameter.name);
    if (!Number(value)) return [];
    const unitText = parameter.unit === "%" ? "%" : ` ${parameter.unit ?? ""}`;
    return `${parameter.label} ${value}${unitText}`.trim();
  });
  return joinDetails([method.kind !== null && method.label, ...parameterTexts]);
}
