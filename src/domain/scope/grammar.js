import { IRREGULAR_PLURALS, PROPER_WORDS, UNCOUNTABLE_NOUNS } from "./vocabulary";

const STARTS_WITH_DETERMINER = /^(the|a|an|all|any|both|each|every|some|of|from|along|around|\d+)\b/i;
const NOUN_PHRASE_PARTS = /^(.*?)([a-z]+)((?: (?:along|and|around|at|by|for|from|in|near|of|on|to|with) .*)?)$/i;

/** Lowers the capital that only marks the start of a name, and leaves acronyms and proper names alone. */
export function toMidSentenceCase(text) {
  const [firstWord, ...otherWords] = text.split(" ");
  const isTitleCase = otherWords.length > 0 && [firstWord, ...otherWords].every((word) => /^[A-Z][a-z-]+$/.test(word));
  const lowerWord = (word) => (/^[A-Z][a-z-]+,?$/.test(word) && !PROPER_WORDS.has(word) ? word.toLowerCase() : word);
  return [lowerWord(firstWord), ...(isTitleCase ? otherWords.map(lowerWord) : otherWords)].join(" ");
}

function pluralizeWord(word) {
  if (IRREGULAR_PLURALS.has(word)) return IRREGULAR_PLURALS.get(word);
  if (UNCOUNTABLE_NOUNS.has(word)) return word;
  if (/(ss|x|z|ch|sh)$/.test(word)) return `${word}es`;
  if (word.endsWith("s")) return word;
  return /[^aeiou]y$/.test(word) ? `${word.slice(0, -1)}ies` : `${word}s`;
}

/**
 * Pluralizes the head noun: "stump by the gate" gives "stumps by the gate". Text in other scripts is returned as is.
 */
export function pluralizeNounPhrase(nounPhrase) {
  const match = NOUN_PHRASE_PARTS.exec(nounPhrase);
  return match ? `${match[1]}${pluralizeWord(match[2])}${match[3]}` : nounPhrase;
}

export function hasDeterminer(nounPhrase) {
  return STARTS_WITH_DETERMINER.test(nounPhrase);
}

export function addDefiniteArticle(nounPhrase) {
  return hasDeterminer(nounPhrase) ? nounPhrase : `the ${nounPhrase}`;
}

/** Joins with "and", after a comma wherever the phrases could otherwise run together. */
export function joinPhrases(phrases) {
  if (phrases.length === 1) return phrases[0];
  const isCommaNeeded =
    phrases.length > 2 || phrases.some((phrase) => phrase.replace(/\(.*?\)/g, "").includes(" and "));
  return `${phrases.slice(0, -1).join(", ")}${isCommaNeeded ? "," : ""} and ${phrases.at(-1)}`;
}
