import Papa from "papaparse";

import { CsvError } from "./CsvError";
import { findColumn, findColumnByAlias } from "./keywords";

const MAX_BYTE_COUNT = 10 * 1024 * 1024;
const MAX_ROW_COUNT = 50_000;
const DELIMITERS = [",", ";", "\t"];
const HEADER_SEARCH_LINE_COUNT = 50;
const HEADER_NOTE_PATTERN = /\(.*\)|\$/g;

export function assertCsvSize(byteCount) {
  if (byteCount > MAX_BYTE_COUNT) {
    throw new CsvError(
      `byteCount ${byteCount} exceeds ${MAX_BYTE_COUNT}`,
      "This file is larger than 10 MB. If it is your price list, split it and import each part.",
    );
  }
}

function decodeText(bytes) {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new CsvError(
      "bytes are not valid UTF-8",
      "This file is not saved as CSV UTF-8. Open it in your spreadsheet, choose Save As, then “CSV UTF-8”, and import that copy.",
    );
  }
}

export function normalizeLineEndings(text) {
  return text.replace(/\r\n?/g, "\n");
}

function splitCells(text, delimiter) {
  // Papa Parse takes a quotation mark after a space as literal text, but typed files put a space after each delimiter.
  const quotedCellPattern = new RegExp(`(^|[\\n${delimiter}]) *("[^"]*(?:""[^"]*)*")`, "g");
  return Papa.parse(text.replace(quotedCellPattern, "$1$2"), { delimiter, newline: "\n" });
}

/** Returns `[{ column, index }]` for the recognized cells of a candidate header row. */
function matchColumns(cells) {
  const headers = cells.map((cell) => cell.replace(HEADER_NOTE_PATTERN, ""));
  const matchHeaders = (find) =>
    headers.map((header, index) => ({ column: find(header), index })).filter(({ column }) => column);
  const standardMatches = matchHeaders(findColumn);
  const aliasMatches = matchHeaders(findColumnByAlias).filter(
    (match) => !standardMatches.some(({ column }) => column === match.column),
  );
  return [...standardMatches, ...aliasMatches];
}

/** The header is the line and delimiter that name the most columns. Lines above it are titles. */
function findHeader(lines) {
  const candidates = lines.flatMap((line, lineIndex) =>
    DELIMITERS.map((delimiter) => {
      const [cells = []] = splitCells(line, delimiter).data;
      return { lineIndex, delimiter, cellCount: cells.length, matches: matchColumns(cells) };
    }),
  );
  return candidates.reduce((best, candidate) => (candidate.matches.length > best.matches.length ? candidate : best));
}

function assertUsableHeader({ matches }) {
  const columns = matches.map(({ column }) => column);
  if (columns.length < 2) {
    throw new CsvError(
      `no header within ${HEADER_SEARCH_LINE_COUNT} lines`,
      "This does not look like a price list. It needs a heading row with columns such as section, name, unit and price.",
    );
  }
  const missingColumn = ["name", "price"].find((column) => !columns.includes(column));
  if (missingColumn) {
    throw new CsvError(`header lacks ${missingColumn}`, `The heading row has no “${missingColumn}” column. Add one.`);
  }
  const repeatedColumn = columns.find((column, index) => columns.indexOf(column) !== index);
  if (repeatedColumn) {
    throw new CsvError(
      `header repeats ${repeatedColumn}`,
      `More than one column could be the “${repeatedColumn}” column. Rename or remove the one to ignore.`,
    );
  }
}

function countLineBreaks(cells) {
  const text = cells.join("");
  return text.includes("\n") ? text.split("\n").length - 1 : 0;
}

function readRecords(text, header) {
  const { data, errors } = splitCells(text, header.delimiter);
  const malformedIndexes = new Set(errors.map((error) => error.row));
  const records = [];
  let lineNumber = header.lineIndex + 2;
  data.forEach((cells, index) => {
    const lastLineNumber = lineNumber + countLineBreaks(cells);
    if (cells.some((cell) => cell.trim() !== "")) {
      records.push({ lineNumber, lastLineNumber, cells, hasMalformedQuotes: malformedIndexes.has(index) });
    }
    lineNumber = lastLineNumber + 1;
  });
  return records;
}

/**
 * Returns `{ columnIndexes, columnCount, records }`, with one record for each non-blank row below the header.
 * Throws a CsvError for a fault of the whole file.
 */
export function readCsvTable(bytes) {
  assertCsvSize(bytes.length);
  const text = normalizeLineEndings(decodeText(bytes));
  if (text.trim() === "") throw new CsvError("text is empty", "This file is empty.");

  const leadingLines = text.split("\n", HEADER_SEARCH_LINE_COUNT);
  const header = findHeader(leadingLines);
  assertUsableHeader(header);

  const bodyOffset = leadingLines.slice(0, header.lineIndex + 1).join("\n").length + 1;
  const records = readRecords(text.slice(bodyOffset), header);
  if (records.length === 0) throw new CsvError("record count is 0", "This file has headings but no rows.");
  if (records.length > MAX_ROW_COUNT) {
    throw new CsvError(
      `record count ${records.length} exceeds ${MAX_ROW_COUNT}`,
      "This file has more than 50,000 rows. Split the price list and import each part.",
    );
  }
  const columnIndexes = Object.fromEntries(header.matches.map(({ column, index }) => [column, index]));
  return { columnIndexes, columnCount: header.cellCount, records };
}
