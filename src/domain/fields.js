import { z } from "zod";

import { formatDecimal, toBig } from "../utils/decimal";
import { formatMoney } from "../utils/money";
import { parseDecimal, parseFeetAndInches, parseMoneyCents } from "../utils/parseNumber";
import { MAX_AMOUNT_CENTS, MAX_DIMENSION } from "./limits";
import { UNITS } from "./units";

// Zod schemas for form fields: typed text in, a stored value out, and messages in the user's words.

const MAX_DECIMAL = 10_000_000_000;

/** `findError(value)` returns a message or null. Blank optional text parses to null. */
function createNumberField({ isOptional, parse, blankMessage, unclearMessage, findError }) {
  return z.string().transform((text, context) => {
    const isBlank = text.trim() === "";
    if (isBlank && isOptional) return null;
    const value = parse(text);
    const parseMessage = isBlank ? blankMessage : unclearMessage;
    const message = value === null ? parseMessage : findError(value);
    if (!message) return value;
    context.addIssue({ code: "custom", message });
    return z.NEVER;
  });
}

function findRangeError(value, { noun, isZeroAllowed, max, maxLabel = formatDecimal(max) }) {
  const number = toBig(value);
  if (isZeroAllowed ? number.lt(0) : number.lte(0))
    return `Enter ${noun} ${isZeroAllowed ? "of zero or more" : "above zero"}`;
  return number.gt(max) ? `Enter ${maxLabel} or less` : null;
}

export function createTextField({ requiredMessage, maxLength = 200 } = {}) {
  const schema = z
    .string()
    .trim()
    .max(maxLength, `Use ${formatDecimal(maxLength)} characters or fewer`);
  return requiredMessage ? schema.min(1, requiredMessage) : schema;
}

export function createEmailField() {
  return createTextField().refine(
    (text) => text === "" || z.regexes.unicodeEmail.test(text),
    "Enter an email address like name@example.com",
  );
}

export function createMoneyField({ isOptional = false, isZeroAllowed = true } = {}) {
  const range = { noun: "an amount", isZeroAllowed, max: MAX_AMOUNT_CENTS, maxLabel: formatMoney(MAX_AMOUNT_CENTS) };
  return createNumberField({
    isOptional,
    parse: parseMoneyCents,
    blankMessage: "Enter an amount",
    unclearMessage: "Enter dollars and cents, like 1,250.50",
    findError: (cents) => findRangeError(cents, range),
  });
}

/** `noun` includes its article: "a depth". */
export function createDecimalField({ isOptional = false, max = MAX_DECIMAL, noun = "a number" } = {}) {
  return createNumberField({
    isOptional,
    parse: parseDecimal,
    blankMessage: `Enter ${noun}`,
    unclearMessage: `Enter ${noun} like 12 or 12.5`,
    findError: (value) => findRangeError(value, { noun, isZeroAllowed: false, max }),
  });
}

export function createPercentField({ isOptional = false, max = 100 } = {}) {
  const range = { noun: "a percentage", isZeroAllowed: true, max, maxLabel: `${max}%` };
  return createNumberField({
    isOptional,
    parse: (text) => parseDecimal(text, { isPercent: true }),
    blankMessage: "Enter a percentage",
    unclearMessage: "Enter a percentage like 10 or 8.25",
    findError: (value) => (/\.\d{4}/.test(value) ? "Use at most three decimals" : findRangeError(value, range)),
  });
}

function parseNumberValue(text) {
  const decimal = parseDecimal(text);
  return decimal === null ? null : Number(decimal);
}

export function createIntegerField({ min, max }) {
  const message = `Enter a whole number from ${formatDecimal(min)} to ${formatDecimal(max)}`;
  return createNumberField({
    parse: parseNumberValue,
    blankMessage: message,
    unclearMessage: message,
    findError: (number) => (Number.isInteger(number) && number >= min && number <= max ? null : message),
  });
}

export function createLengthField({ unitSystem, isOptional = false, noun = "a length" }) {
  const isImperial = unitSystem === "imperial";
  const max = MAX_DIMENSION[unitSystem];
  const range = { noun, isZeroAllowed: false, max, maxLabel: `${formatDecimal(max)} ${UNITS[unitSystem].length}` };
  return createNumberField({
    isOptional,
    parse: isImperial ? parseFeetAndInches : parseDecimal,
    blankMessage: `Enter ${noun}`,
    unclearMessage: isImperial ? `Enter feet, like 12.5 or 12' 6"` : "Enter metres, like 3.8",
    findError: (value) => findRangeError(value, range),
  });
}
