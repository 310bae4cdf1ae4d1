import Big from "big.js";

import { toBig } from "./decimal";

const CURRENCY_SIGN = /^(?:[a-z]{0,3} ?\$|usd|cad|aud) ?| ?(?:\$ ?[a-z]{0,3}|usd|cad|aud)$/i;

// The first matching pattern wins, so "1,250" is grouped while "12,50" and "0,125" have a decimal comma.
const NUMBER_PATTERNS = [
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/,
  /^(\d*)(?:[.,](\d*))?$/,
  /^([1-9]\d{0,2}(?: \d{3})+)(?:[.,](\d*))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
];

const FEET_AND_INCHES = /^(?:([\d.,]+) ?(?:'|ft\.?|feet|foot))? ?-? ?(?:([\d.,]+) ?(?:"|''|in\.?|inch|inches)?)?$/i;

function collapseWhitespace(text) {
  return text.replace(/\s+/g, " ").trim();
}

function parseUnsignedDecimal(text) {
  const pattern = NUMBER_PATTERNS.find((candidate) => candidate.test(text));
  if (!pattern || !/\d/.test(text)) return null;
  const [, integerPart, fractionDigits] = pattern.exec(text);
  return toBig(`0${integerPart.replace(/\D/g, "")}.${fractionDigits || "0"}`);
}

/** Parses a typed number into a decimal string, or null if it is unclear. In a percentage a comma is always decimal. */
export function parseDecimal(text, { isPercent = false } = {}) {
  const signedText = collapseWhitespace(text);
  const unsignedText = signedText.replace(/^[-−+] ?/, "");
  const digits = isPercent
    ? unsignedText.replace(/ ?%$/, "").replace(",", ".")
    : unsignedText.replace(CURRENCY_SIGN, "");
  const value = parseUnsignedDecimal(digits);
  if (value === null) return null;
  return (/^[-−]/.test(signedText) ? value.neg() : value).toFixed();
}

/** Parses a typed amount into integer cents, or null if it is unclear or has a fraction of a cent. */
export function parseMoneyCents(text) {
  const amount = parseDecimal(text);
  // "1.250" is $1.25 or $1,250 depending on the writer's region.
  const isAmbiguous = /^\D*[1-9]\d{0,2}\.\d{3}\D*$/.test(text);
  if (amount === null || isAmbiguous) return null;
  const cents = toBig(amount).times(100);
  return cents.eq(cents.round()) ? cents.toNumber() : null;
}

/** Parses `12.5`, `12' 6"` or `12 ft 6 in` into a decimal string of feet, or null if it is unclear. */
export function parseFeetAndInches(text) {
  const plainFeet = parseDecimal(text);
  if (plainFeet !== null) return plainFeet;

  // iOS replaces typed quotes with typographic ones.
  const asciiText = collapseWhitespace(text).replace(/[‘’′]/g, "'").replace(/[“”″]/g, '"');
  const match = /^[\d.]/.test(asciiText) && FEET_AND_INCHES.exec(asciiText);
  if (!match) return null;
  const feet = parseDecimal(match[1] ?? "0");
  const inches = parseDecimal(match[2] ?? "0");
  if (feet === null || inches === null) return null;
  // Rounded toward zero, so that a repeating fraction cannot push a round-up rule over a whole number.
  return toBig(inches).div(12).plus(feet).round(12, Big.roundDown).toFixed();
}
