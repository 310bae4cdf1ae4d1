import { formatDecimal, roundUpToStep, toBig } from "../../utils/decimal";

// The smallest amount of each unit that is ordered.
const ORDER_STEPS = {
  "cu yd": "0.25",
  "m³": "0.01",
  "sq ft": "1",
  "m²": "0.01",
  ft: "1",
  m: "0.1",
  lb: "0.1",
  kg: "0.1",
  ton: "0.25",
  tonne: "0.01",
  each: "1",
};
const TWO_DIGIT_UNITS = ["cu yd", "m³", "ton", "tonne"];

export function formatOperand(value) {
  return formatDecimal(value, { maxDigits: 2 });
}

export function formatOrderQuantity(quantity, unit) {
  return formatDecimal(quantity, { maxDigits: 2, minDigits: TWO_DIGIT_UNITS.includes(unit) ? 2 : 0 });
}

export function addPercent(value, percent) {
  return toBig(value).times(toBig(percent).plus(100)).div(100);
}

/** Builds a calculator's result. `steps` are the lines of working, and `formulaNote` is the same as one text. */
export function createResult({ quantity, exactQuantity = quantity, unit, steps }) {
  return {
    quantity: toBig(quantity).toFixed(),
    exactQuantity: toBig(exactQuantity).toFixed(),
    unit,
    steps,
    formulaNote: steps.join(". "),
  };
}

export function prependSteps(steps, result) {
  // A result that only restates the last step's value adds no line.
  const resultSteps = result.steps.filter((step) => !steps.at(-1)?.endsWith(`= ${step}`));
  return createResult({ ...result, steps: [...steps, ...resultSteps] });
}

/**
 * Rounds exactQuantity up to `step`, and writes the working as "<expression> = 1.85 cu yd. Rounded up to 2.00 cu yd".
 */
export function roundUpResult({ expression, exactQuantity, unit, noun = unit, step = ORDER_STEPS[unit] }) {
  const quantity = roundUpToStep(exactQuantity, step);
  const appendNoun = (amount) => `${amount} ${noun === "load" && amount !== "1" ? "loads" : noun}`.trim();
  const orderText = appendNoun(formatOrderQuantity(quantity, unit));
  const prependExpression = (text) => (expression ? `${expression} = ${text}` : text);
  if (quantity.eq(exactQuantity)) return createResult({ quantity, unit, steps: [prependExpression(orderText)] });

  // Two decimals would show 2.001 as "2, rounded up to 2.25".
  const maxDigits = exactQuantity.round(2).mod(step).eq(0) ? 4 : 2;
  const exactText = appendNoun(formatDecimal(exactQuantity, { maxDigits }));
  return createResult({
    quantity,
    exactQuantity,
    unit,
    steps: [prependExpression(exactText), `Rounded up to ${orderText}`],
  });
}
