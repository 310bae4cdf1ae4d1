// A calculated line's setting is the first parameter of its quantity rule: its depth, waste, spacing, rate or height.
import { listRuleParameters } from "../materials/quantityRuleParameters";
import { evaluateQuantityRule } from "../materials/quantityRules";

/** Returns `{ name, label, unit, field, value }`, or null for a line that has no setting or lost a measurement. */
export function getRuleSetting({ quantityRule }, { estimate, measurements }) {
  const parameter = quantityRule && listRuleParameters(quantityRule.kind, estimate.unitSystem)[0];
  if (!parameter || !evaluateQuantityRule(quantityRule, measurements, estimate.unitSystem)) return null;
  return { ...parameter, value: quantityRule[parameter.name] ?? "0" };
}

/** Returns the line with its setting at `value`, and the quantity and working that follow from it. */
export function applyRuleSetting(lineItem, value, record) {
  const quantityRule = { ...lineItem.quantityRule, [getRuleSetting(lineItem, record).name]: value };
  const { quantity, formulaNote } = evaluateQuantityRule(quantityRule, record.measurements, record.estimate.unitSystem);
  return { ...lineItem, quantityRule, quantity, formulaNote };
}

/** The other lines that share a line's setting, as the spreading of mulch shares its depth. Two materials never do. */
export function listLinkedLineItems(lineItem, record) {
  const { name, value } = getRuleSetting(lineItem, record);
  const getMeasurementKey = ({ quantityRule }) => [...quantityRule.measurementIds].sort().join();
  return record.lineItems.filter(
    (line) =>
      line.id !== lineItem.id &&
      line.optionGroupId === lineItem.optionGroupId &&
      (line.costClass === "labor" || lineItem.costClass === "labor") &&
      line.quantityRule?.[name] === value &&
      getMeasurementKey(line) === getMeasurementKey(lineItem),
  );
}
