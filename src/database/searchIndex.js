import { splitIntoChunks } from "../utils/splitIntoChunks";
import { joinConditions } from "./joinConditions";

// Substring search in normalized text. The trigram indexes of migrations/initialSchema/search.js only narrow the rows
// to read; instr() decides what matches.

const TRIGRAM_LENGTH = 3;
// With more candidates than this, reading a list in its order fills a page sooner than sorting the candidates does.
export const MAX_CANDIDATE_COUNT = 250;

/** Lists the fewest trigrams that cover `word`: "mulch" gives "mul" and "lch". A shorter word has none. */
function listTrigrams(word) {
  const characters = [...word];
  if (characters.length < TRIGRAM_LENGTH) return [];
  const leadingChunks = splitIntoChunks(characters, TRIGRAM_LENGTH).slice(0, -1);
  return [...leadingChunks, characters.slice(-TRIGRAM_LENGTH)].map((chunk) => chunk.join(""));
}

/** Returns the FTS5 query for the rows that hold the trigrams of all `words`, or "" if they have none. */
function buildMatchQuery(words) {
  const quoteString = (text) => `"${text.replaceAll('"', '""')}"`;
  return words.flatMap(listTrigrams).map(quoteString).join(" ");
}

/** Returns a condition that limits `rowid` to the rows that may contain `words`, or null if there are too many. */
async function findCandidateCondition(handle, tableName, words) {
  const matchQuery = buildMatchQuery(words);
  // A word of one or two characters begins a trigram wherever it occurs.
  const prefixSql = `SELECT DISTINCT doc FROM ${tableName}Trigrams WHERE term BETWEEN ? AND ? || char(0x10FFFF)`;
  const [sql, ...params] = matchQuery
    ? [`SELECT rowid AS doc FROM ${tableName}Search (?)`, matchQuery]
    : [prefixSql, words[0], words[0]];
  const { rowIds, rowCount } = await handle.getFirst(
    `SELECT json_group_array(doc) AS rowIds, count(*) AS rowCount FROM (${sql} LIMIT ${MAX_CANDIDATE_COUNT + 1})`,
    params,
  );
  return rowCount > MAX_CANDIDATE_COUNT ? null : ["rowid IN (SELECT value FROM json_each(?))", rowIds];
}

/**
 * For a table that is indexed by its rowid, returns the FROM `source` and the `conditions` (for `joinConditions`) of
 * the rows whose `searchText` contains all `searchWords`.
 */
export async function planSearch(handle, tableName, searchWords) {
  const words = searchWords.filter(Boolean);
  const candidateCondition = words.length > 0 && (await findCandidateCondition(handle, tableName, words));
  return {
    // NOT INDEXED makes SQLite look up the candidates by rowid, instead of scanning the index of the list's order.
    source: candidateCondition ? `${tableName} NOT INDEXED` : tableName,
    conditions: [candidateCondition, ...words.map((word) => ["instr(searchText, ?)", word])],
  };
}

/** For a table that is indexed by document number, returns the highest numbers below `beforeNumber` that match. */
export async function findMatchingNumbers(handle, tableName, { text, beforeNumber, limit }) {
  const matchQuery = buildMatchQuery([text]);
  const { condition, params } = joinConditions([
    matchQuery ? [`${tableName}Search MATCH ?`, matchQuery] : await findCandidateCondition(handle, tableName, [text]),
    ["instr(text, ?)", text],
    // iOS binds a number as REAL, and FTS5 seeks only to an integer.
    beforeNumber && ["rowid < CAST(? AS INTEGER)", beforeNumber],
  ]);
  const sql = `SELECT rowid AS number FROM ${tableName}Search WHERE ${condition} ORDER BY rowid DESC LIMIT ?`;
  return (await handle.getAll(sql, [...params, limit])).map(({ number }) => number);
}
