import { unescapeFormula } from "../../../utils/csv";
import { SECTION_LABELS } from "../../sections";
import { CsvError } from "./CsvError";
import { findCostClass, findPricingMode, findSection, findTrade, findUnit } from "./keywords";
import { parseAmountCell, quoteCell, includesDecimalComma } from "./parseAmountCell";
import { readCsvTable } from "./readCsvTable";

const SECTION_CHOICES = Object.values(SECTION_LABELS).join(", ");
const SPLIT_AMOUNT_PATTERN = /^\$?\d{1,3},\d{3}(\.\d\d)?$/;

function parseKeywordCell(cell, find, noun, choices) {
  if (cell === null) return null;
  const value = find(cell);
  if (value === undefined) {
    throw new CsvError(`unknown ${noun} ${cell}`, `${quoteCell(cell)} is not a ${noun}. Use one of: ${choices}.`);
  }
  return value;
}

function assertWellFormed({ cells, lineNumber, lastLineNumber, hasMalformedQuotes }, columnCount) {
  if (hasMalformedQuotes) {
    const consequence = lastLineNumber > lineNumber ? ` Everything down to line ${lastLineNumber} was skipped.` : "";
    throw new CsvError(
      `malformed quotes at lineNumber ${lineNumber}`,
      `A quotation mark is not closed properly.${consequence}`,
    );
  }
  if (cells.length > columnCount && cells.slice(columnCount).some((cell) => cell.trim() !== "")) {
    throw new CsvError(
      `cell count ${cells.length} exceeds column count ${columnCount}`,
      "This row has more cells than there are headings. Put quotation marks around any value with a comma in it.",
    );
  }
}

/** An unquoted $1,250.00 splits into two cells. With a column after the price, it would otherwise read as $1. */
function assertPriceNotSplit(cells, priceIndex, columnCount) {
  const text = `${cells[priceIndex]},${cells[priceIndex + 1]}`.trim();
  if (SPLIT_AMOUNT_PATTERN.test(text) && (text.startsWith("$") || cells.length > columnCount)) {
    throw new CsvError(
      `price ${text} spans two cells`,
      `Put quotation marks around the price ${quoteCell(text)}, or remove its comma.`,
    );
  }
}

function parseRecord(record, { columnIndexes, columnCount }, hasDecimalComma) {
  assertWellFormed(record, columnCount);
  assertPriceNotSplit(record.cells, columnIndexes.price, columnCount);
  const readCell = (column) => unescapeFormula(record.cells[columnIndexes[column]] ?? "").trim() || null;

  const name = readCell("name");
  if (name === null) throw new CsvError("name is blank", "The name is blank.");
  const trade = readCell("trade");
  const unit = readCell("unit");
  return {
    lineNumber: record.lineNumber,
    id: readCell("id"),
    section: parseKeywordCell(readCell("section"), findSection, "section", SECTION_CHOICES),
    trade: trade && (findTrade(trade) ?? trade),
    name,
    pricingMode: parseKeywordCell(readCell("pricingMode"), findPricingMode, "pricing mode", "unit, hour, pot size"),
    unit: unit && (findUnit(unit) ?? unit),
    potSize: readCell("potSize"),
    priceCents: parseAmountCell(readCell("price"), "price", hasDecimalComma),
    costClass: parseKeywordCell(readCell("costClass"), findCostClass, "cost class", "materials, labor"),
    costCents: parseAmountCell(readCell("cost"), "cost", hasDecimalComma),
  };
}

function toErrorEntry(error, lineNumber) {
  if (!(error instanceof CsvError)) throw error;
  return { lineNumber, message: error.userMessage };
}

function parseTable(table) {
  const { price, cost } = table.columnIndexes;
  const hasDecimalComma = table.records.some(({ cells }) => [cells[price], cells[cost]].some(includesDecimalComma));
  const rows = [];
  const errors = [];
  for (const record of table.records) {
    try {
      rows.push(parseRecord(record, table, hasDecimalComma));
    } catch (error) {
      errors.push(toErrorEntry(error, record.lineNumber));
    }
  }
  return { rows, errors };
}

/**
 * Returns `{ rows, errors }`. A blank or absent cell is null in its row. A fault of the whole file is the only entry in
 * `errors`, with a null `lineNumber`.
 */
export function parseLibraryCsv(bytes) {
  try {
    return parseTable(readCsvTable(bytes));
  } catch (error) {
    return { rows: [], errors: [toErrorEntry(error, null)] };
  }
}
