// A quantity rule is { kind, measurementIds, ...parameters }; docs/measuring.md lists the parameters of each kind.
import { assertPositive, toBig } from "../../utils/decimal";
import { WALK_DISCLAIMER } from "../measurement/describeMeasurement";
import { UNITS } from "../units";
import {
  calculateApplicationWeight,
  calculateBulkVolume,
  calculateBulkWeight,
  calculateCoverage,
  calculatePlantCount,
  calculateRowLength,
} from "./areaCalculators";
import { createResult, formatOperand, prependSteps, roundUpResult } from "./calculationResult";
import { calculateEdgingLength, calculateWallBlocks, calculateWallCaps } from "./lengthCalculators";
import { resolveAreaInput, resolveLengthInput } from "./ruleInputs";

// `input` is what the calculator takes, and `output` the key of its unit in UNITS; a count has none.
const RULE_KINDS = {
  area: { input: "area", output: "area", calculate: calculateCoverage },
  coverage: { input: "area", output: "area", calculate: calculateCoverage },
  volume: { input: "area", output: "volume", calculate: calculateBulkVolume },
  weight: { input: "area", output: "bulkWeight", calculate: calculateBulkWeight },
  plants: { input: "area", calculate: calculatePlantCount },
  rate: { input: "area", output: "weight", calculate: calculateApplicationWeight },
  rows: { input: "area", output: "length", calculate: calculateRowLength },
  length: { input: "length", output: "length", calculate: calculateEdgingLength },
  wallBlocks: { input: "length", calculate: calculateWallBlocks },
  wallCaps: { input: "length", calculate: calculateWallCaps },
};

/** What a rule reads from its measurements: "area" or "length". */
export function getQuantityRuleBasis(rule) {
  return RULE_KINDS[rule.kind].input;
}

export function getQuantityRuleUnit(rule, unitSystem) {
  return rule.derived?.unit ?? UNITS[unitSystem][RULE_KINDS[rule.kind].output] ?? "each";
}

// Hours or loads: the base quantity divided by the amount that one hour or load handles.
function deriveResult(baseResult, { unit, amountPerUnit, step }) {
  assertPositive({ amountPerUnit });
  const baseUnit = baseResult.unit === "each" ? "" : ` ${baseResult.unit}`;
  const divisor = `${formatOperand(amountPerUnit)}${baseUnit} ${unit === "hr" ? "per hour" : "each"}`;
  const result = roundUpResult({
    expression: `${formatOperand(baseResult.quantity)}${baseUnit} ÷ ${divisor}`,
    exactQuantity: toBig(baseResult.quantity).div(amountPerUnit),
    unit,
    noun: unit === "each" ? "" : unit,
    step,
  });
  return prependSteps(baseResult.steps, result);
}

/**
 * Returns { quantity, unit, formulaNote, … } in unitSystem, or null if one of the rule's measurements was deleted.
 * `measurements` is the whole set, so that cut-outs are subtracted.
 */
export function evaluateQuantityRule(rule, measurements, unitSystem) {
  const selectedMeasurements = rule.measurementIds.map((id) => measurements.find((item) => item.id === id));
  if (selectedMeasurements.includes(undefined)) return null;

  const { steps, ...input } =
    getQuantityRuleBasis(rule) === "area"
      ? resolveAreaInput(selectedMeasurements, measurements, unitSystem)
      : resolveLengthInput(rule, selectedMeasurements, unitSystem);
  const baseResult = prependSteps(steps, RULE_KINDS[rule.kind].calculate({ ...rule, ...input, unitSystem }));
  const result = rule.derived ? deriveResult(baseResult, rule.derived) : baseResult;
  const isWalked = selectedMeasurements.some(({ method }) => method === "walk");
  return isWalked ? createResult({ ...result, steps: [...result.steps, WALK_DISCLAIMER] }) : result;
}

/** The lines whose rule no longer gives their quantity or working, as [{ lineItem, quantity, formulaNote }]. */
export function listOutdatedLineItems({ estimate, lineItems, measurements }) {
  // A material and its labor usually have the same rule.
  const resultsByRule = new Map();
  function evaluateOnce(rule) {
    const key = JSON.stringify(rule);
    if (!resultsByRule.has(key)) resultsByRule.set(key, evaluateQuantityRule(rule, measurements, estimate.unitSystem));
    return resultsByRule.get(key);
  }

  return lineItems.flatMap((lineItem) => {
    const result = lineItem.quantityRule && evaluateOnce(lineItem.quantityRule);
    // Zero means that the edge is no longer known, as when a rectangle becomes a triangle. The line keeps its quantity.
    if (!result || toBig(result.quantity).eq(0)) return [];
    const { quantity, formulaNote } = result;
    const isCurrent = toBig(quantity).eq(lineItem.quantity) && formulaNote === lineItem.formulaNote;
    return isCurrent ? [] : [{ lineItem, quantity, formulaNote }];
  });
}
