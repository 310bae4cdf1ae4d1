import Papa from "papaparse";

const BYTE_ORDER_MARK = "\uFEFF";

// Leading apostrophes match too, so that escaping is reversible. A plain negative number is not a formula.
const FORMULA_PATTERN = /^(?!-\d+(\.\d+)?$)'*[=+\-@\t\r\n]/;

/**
 * Serializes rows of cells as spreadsheets expect them: a byte order mark, CRLF line endings, and an apostrophe before
 * any text that would be evaluated as a formula. A null cell is written empty.
 */
export function serializeCsv(rows) {
  return `${BYTE_ORDER_MARK}${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

/** Removes the apostrophe that serializeCsv puts before a formula. */
export function unescapeFormula(cell) {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell.slice(1)) ? cell.slice(1) : cell;
}
