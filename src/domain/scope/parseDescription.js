import { hasDeterminer, toMidSentenceCase } from "./grammar";
import {
  AMBIGUOUS_VERBS,
  MANNER_WORDS,
  SERVICE_NOUNS,
  TIMING_WORDS,
  VERB_PARTICLES,
  VERBS,
  VERBS_BY_ACTION_NOUN,
} from "./vocabulary";

const CONJUNCTIONS = new Set(["and", "&", "or"]);
const SIZE_QUALIFIERS = new Set(["small", "medium", "large"]);

const toBareWord = (word = "") => word.replace(/,$/, "").toLowerCase();
const isVerb = (word) => VERBS.has(toBareWord(word)) || AMBIGUOUS_VERBS.has(toBareWord(word));

/** Later lines and sentences of a description are detail, which the itemized lines already print. */
function getFirstSentence(description) {
  const [firstSentence] = description.trim().split(/\n|\. (?=[A-Z][a-z]* )/);
  return firstSentence.replace(/\s+/g, " ").replace(/[.!;: ]+$/, "");
}

/** Counts the words of a leading run of verbs, such as "mow, trim and blow" or "haul away". */
function countVerbWords(words, startIndex = 0) {
  const verbIndex = MANNER_WORDS.has(words[startIndex]) ? startIndex + 1 : startIndex;
  if (!isVerb(words[verbIndex])) return 0;
  const endIndex = VERB_PARTICLES.has(words[verbIndex + 1]) ? verbIndex + 2 : verbIndex + 1;
  if (CONJUNCTIONS.has(words[endIndex])) return countVerbWords(words, endIndex + 1) || endIndex;
  if (words[endIndex - 1].endsWith(",")) return countVerbWords(words, endIndex) || endIndex;
  return endIndex;
}

/** "shrub, small" is a small shrub; in "drip line, 1/2 in" the text after the comma is a qualifier. */
function splitQualifier(text) {
  const [noun, ...otherParts] = text.split(", ");
  const qualifier = otherParts.join(", ");
  if (SIZE_QUALIFIERS.has(qualifier)) return { noun: `${qualifier} ${noun}`, qualifier: "" };
  return { noun, qualifier };
}

/** Whether a noun phrase names work rather than a thing: "weed control", "weekly mowing". */
export function isServiceName(nounPhrase) {
  const lastWord = nounPhrase.split(" ").at(-1);
  return SERVICE_NOUNS.has(lastWord) || VERBS_BY_ACTION_NOUN.has(lastWord);
}

function parseInstruction(text, costClass) {
  const words = text.split(" ");
  const verbWordCount = countVerbWords(words);
  if (verbWordCount === 0) return null;
  const objectText = words.slice(verbWordCount).join(" ");
  const isCertain = VERBS.has(toBareWord(words[0])) || verbWordCount > 1 || hasDeterminer(objectText);
  if (!isCertain && (costClass !== "labor" || isServiceName(objectText))) return null;
  const verb = words.slice(0, verbWordCount).join(" ").replace(/,$/, "").replace("&", "and").toLowerCase();
  return { verb, ...splitQualifier(objectText), isNounGeneric: false };
}

function parseServiceName(text) {
  const { noun: serviceName, qualifier } = splitQualifier(text);
  const words = serviceName.split(" ");
  const verb = VERBS_BY_ACTION_NOUN.get(words.at(-1));
  const modifiers = words.slice(0, -1);
  if (!verb || modifiers.some((word) => CONJUNCTIONS.has(word) || TIMING_WORDS.has(word))) return null;
  if (MANNER_WORDS.has(modifiers.at(-1))) {
    return {
      verb: `${modifiers.at(-1)} ${verb}`,
      noun: modifiers.slice(0, -1).join(" "),
      qualifier,
      isNounGeneric: true,
    };
  }
  return { verb, noun: modifiers.join(" "), qualifier, isNounGeneric: true };
}

/**
 * Reads a line's description as an instruction ("Spread mulch"), a service ("Hedge trimming") or a thing ("Steel
 * edging"). Returns `{ verb, noun, qualifier, isNounGeneric }`. `verb` is null for a thing. `isNounGeneric` marks a
 * singular that stands for many, as "hedge" does in "Hedge trimming".
 */
export function parseDescription({ description, costClass }) {
  const text = toMidSentenceCase(getFirstSentence(description));
  return (
    parseInstruction(text, costClass) ??
    parseServiceName(text) ?? { verb: null, ...splitQualifier(text), isNounGeneric: false }
  );
}
