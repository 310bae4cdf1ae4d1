import { formatDecimal } from "../../utils/decimal";
import { UNITS } from "../units";
import { addDefiniteArticle, pluralizeNounPhrase } from "./grammar";
import { isServiceName } from "./parseDescription";
import { isOne, spellAmount } from "./spellAmount";
import { IMPLIED_NOUNS_BY_VERB } from "./vocabulary";

const LUMP_SUM_UNITS = new Set(["each", "job", "lot"]);

const joinWords = (...words) => words.filter(Boolean).join(" ");

export const isTimed = ({ unit }) => unit === "hr" || unit === "visit";

function writeObject(task) {
  const { verb, quantity, unit, isNounGeneric, isAmountStated } = task;
  const impliedNoun = IMPLIED_NOUNS_BY_VERB.get(verb?.split(" ").at(-1)) ?? "";
  const noun = task.noun || impliedNoun;
  const groupNoun = isNounGeneric && task.noun ? pluralizeNounPhrase(noun) : noun;
  if (isAmountStated && task.costClass === "materials") return noun;
  if (isAmountStated || isTimed(task)) return noun && addDefiniteArticle(groupNoun);
  if (LUMP_SUM_UNITS.has(unit) && isOne(quantity)) return noun && addDefiniteArticle(noun);
  if (unit === "each") return `${formatDecimal(quantity)} ${noun ? pluralizeNounPhrase(noun) : "times"}`;
  return joinWords(spellAmount(quantity, unit), noun && `of ${groupNoun.replace(/^the /, "")}`);
}

function writePlants({ quantity, noun, potSize }) {
  return isOne(quantity)
    ? `1 ${noun} (${potSize} pot)`
    : `${formatDecimal(quantity)} ${pluralizeNounPhrase(noun)} (${potSize} pots)`;
}

function spellDepth({ quantityRule }, unitSystem) {
  return quantityRule?.depth && !quantityRule.derived ? spellAmount(quantityRule.depth, UNITS[unitSystem].depth) : null;
}

/** A labor line that names no action: "Spring cleanup", "Hardscape work", "Paver patio". */
function writeServiceClause(task) {
  const { noun, quantity, unit } = task;
  if (unit === "hr") {
    const work = isServiceName(noun) ? noun : `work on ${addDefiniteArticle(noun)}`;
    return { verb: "provide", object: `${spellAmount(quantity, unit)} of ${work}` };
  }
  if (unit === "visit" || (isServiceName(noun) && isOne(quantity) && LUMP_SUM_UNITS.has(unit)))
    return { verb: "provide", object: noun };
  if (unit === "day") return { verb: "provide", object: `${noun} for ${spellAmount(quantity, unit)}` };
  return { verb: "complete", object: writeObject(task) };
}

/**
 * Words one task as `{ verb, object }`, to follow "we will". The sentence around it states any number of visits, and
 * the amount of a task that `isAmountStated`.
 */
export function writeClause(task, unitSystem) {
  const { verb, noun, quantity, unit } = task;
  const extent = verb && unit === "hr" && (task.timedArea ?? `${spellAmount(quantity, unit)} allowed`);
  const notes = [task.qualifier, extent].filter(Boolean);
  const note = notes.length > 0 && `(${notes.join(", ")})`;
  if (verb === null) {
    const clause = writeServiceClause(task);
    return { ...clause, object: joinWords(clause.object, note) };
  }
  const depth = spellDepth(task, unitSystem);
  if (depth && noun === "") return { verb, object: `to a depth of ${depth} (${spellAmount(quantity, unit)})` };
  const object = task.potSize !== null && noun ? writePlants(task) : writeObject(task);
  const depthPhrase = verb === "supply" ? `for a depth of ${depth}` : `${depth} deep`;
  return { verb, object: joinWords(object, note, depth && depthPhrase) };
}
