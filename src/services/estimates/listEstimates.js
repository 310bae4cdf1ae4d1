import {
  findEstimatePage,
  findJobListRows,
  findStatusTotals,
  hasAnyEstimate,
  searchEstimatePage,
} from "../../database/repositories/estimateListRepository";

/** Reads "Q-0042", "q42" and "42" as 42. Returns null for any other text. */
function parseQuoteNumber(text) {
  const match = /^(?:q-?\s*)?(\d{1,9})$/i.exec(text.trim());
  return match && Number(match[1]);
}

/** Lists one status, or, given `searchText`, the matches of every status by customer, title or quote number. */
export function listEstimates({ database }, { status, searchText = "", afterRow, limit }) {
  return database.runQuery((handle) =>
    searchText.trim() === ""
      ? findEstimatePage(handle, { status, afterRow, limit })
      : searchEstimatePage(handle, { searchText, quoteNumber: parseQuoteNumber(searchText), afterRow, limit }),
  );
}

export function listJobVariants({ database }, { measurementSetId }) {
  return database.runQuery((handle) => findJobListRows(handle, measurementSetId));
}

/** Returns `{ status, hasEstimates, totals }`, where `totals` has one entry for each currency in `status`. */
export function getEstimateSummary({ database }, { status }) {
  return database.runQuery(async (handle) => ({
    status,
    hasEstimates: await hasAnyEstimate(handle),
    totals: await findStatusTotals(handle, status),
  }));
}
