import { toBig } from "../../../utils/decimal";
import { formatMoney } from "../../../utils/money";
import { parseMoneyCents } from "../../../utils/parseNumber";
import { MAX_AMOUNT_CENTS } from "../../limits";
import { CsvError } from "./CsvError";

const MAX_QUOTED_LENGTH = 40;
const DECIMAL_COMMA_PATTERN = /\d,\d{1,2}\D*$/;
// One separator before exactly three digits: 1.250 is either 1250 or 1.25.
const SINGLE_GROUP_PATTERN = /^\D*[1-9]\d{0,2}([.,])\d{3}\D*$/;
const SCIENTIFIC_PATTERN = /^\d(\.\d+)?e[+-]?\d{1,2}$/i;

/** Quotes a cell for a message, shortened if it is long. */
export function quoteCell(cell) {
  return `“${cell.length > MAX_QUOTED_LENGTH ? `${cell.slice(0, MAX_QUOTED_LENGTH)}…` : cell}”`;
}

export function includesDecimalComma(cell = "") {
  return DECIMAL_COMMA_PATTERN.test(cell);
}

function toPlainNotation(cell) {
  return SCIENTIFIC_PATTERN.test(cell) ? toBig(cell).toFixed() : cell.normalize("NFKC");
}

/** Returns cents, or null for a null cell. `hasDecimalComma` tells whether other amounts in the file use one. */
export function parseAmountCell(cell, column, hasDecimalComma) {
  if (cell === null) return null;
  const createError = (problem) =>
    new CsvError(`invalid ${column} ${cell}`, `The ${column} ${quoteCell(cell)} ${problem}`);

  const text = toPlainNotation(cell);
  const separator = SINGLE_GROUP_PATTERN.exec(text)?.[1];
  if (separator === "." || (separator === "," && hasDecimalComma)) {
    throw createError("could be read two ways. Write it with two decimals, such as 1250.00 or 1.25.");
  }
  const cents = parseMoneyCents(text);
  if (cents === null) throw createError("is not an amount in dollars and cents. Write it like 12.50.");
  if (cents < 0) throw createError("is below zero.");
  if (cents > MAX_AMOUNT_CENTS) throw createError(`is above the limit of ${formatMoney(MAX_AMOUNT_CENTS)}.`);
  return cents;
}
