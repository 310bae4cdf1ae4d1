import { formatDecimal, toBig } from "../../utils/decimal";
import { pluralizeNounPhrase } from "./grammar";

const UNIT_NAMES = new Map([
  ["sq ft", ["square foot", "square feet"]],
  ["m²", ["square metre", "square metres"]],
  ["cu yd", ["cubic yard", "cubic yards"]],
  ["m³", ["cubic metre", "cubic metres"]],
  ["ft", ["foot", "feet"]],
  ["m", ["metre", "metres"]],
  ["in", ["inch", "inches"]],
  ["cm", ["cm", "cm"]],
  ["lb", ["pound", "pounds"]],
  ["kg", ["kg", "kg"]],
  ["hr", ["hour", "hours"]],
]);

export const isOne = (quantity) => toBig(quantity).eq(1);

/** "2.75 cubic yards". A unit of the owner's own, such as "load", is pluralized as a word. */
export function spellAmount(quantity, unit) {
  const [singular, plural] = UNIT_NAMES.get(unit) ?? [unit, pluralizeNounPhrase(unit)];
  return `${formatDecimal(quantity)} ${isOne(quantity) ? singular : plural}`;
}
