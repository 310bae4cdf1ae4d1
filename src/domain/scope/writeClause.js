import { formatDecimal } from "../../utils/decimal";
import { UNITS } from "../units";
import { addDefiniteArticle, pluralize } from "./grammar";
import { isOne, spellAmount } from "./spellAmount";
import { LAWN_VERBS } from "./vocabulary";

const VOLUME_UNITS = new Set(["cu yd", "m³"]);
const UNMEASURED_UNITS = new Set(["hr", "visit"]);
const LUMP_SUM_UNITS = new Set(["each", "job", "lot"]);

const joinWords = (...words) => words.filter(Boolean).join(" ");

/** What an instruction without a noun acts on: "Dethatching" is done to the lawn. */
function getImpliedNoun({ verb, unit }) {
  if (LAWN_VERBS.has(verb.split(" ").at(-1))) return "lawn";
  if (verb.endsWith("weed")) return "beds";
  if (verb === "transplant") return "plants";
  return VOLUME_UNITS.has(unit) ? "soil" : "";
}

function writeObject(task) {
  const { quantity, unit, isNounGeneric } = task;
  const noun = task.noun || getImpliedNoun(task);
  const groupNoun = isNounGeneric ? pluralize(noun) : noun;
  if (UNMEASURED_UNITS.has(unit)) return noun && addDefiniteArticle(groupNoun);
  if (LUMP_SUM_UNITS.has(unit) && isOne(quantity)) return noun && addDefiniteArticle(noun);
  if (unit === "each")
    return noun ? `${formatDecimal(quantity)} ${pluralize(noun)}` : `${formatDecimal(quantity)} times`;
  return joinWords(spellAmount(quantity, unit), noun && `of ${groupNoun.replace(/^the /, "")}`);
}

function writePlants({ quantity, noun, potSize }) {
  return isOne(quantity)
    ? `1 ${noun} (${potSize} pot)`
    : `${formatDecimal(quantity)} ${pluralize(noun)} in ${potSize} pots`;
}

function writeDepth({ quantityRule, unit }, unitSystem) {
  if (!quantityRule?.depth || quantityRule.derived || unit === "each") return "";
  return `${spellAmount(quantityRule.depth, UNITS[unitSystem].depth)} deep`;
}

/** A labor line that names a thing and no action: "Spring cleanup", "Hardscape crew labor". */
function writeServiceClause(task) {
  if (task.unit === "visit") return { verb: "provide", object: task.noun };
  if (task.unit === "hr") return { verb: "provide", object: `${spellAmount(task.quantity, "hr")} of ${task.noun}` };
  return { verb: "complete", object: writeObject(task) };
}

/** Words one task as `{ verb, object }`, to follow "we will". The sentence around it states any number of visits. */
export function writeClause(task, unitSystem) {
  const qualifier = task.qualifier && `(${task.qualifier})`;
  if (task.verb === null) {
    const { verb, object } = writeServiceClause(task);
    return { verb, object: joinWords(object, qualifier) };
  }
  const object = task.potSize !== null && task.noun ? writePlants(task) : writeObject(task);
  const duration = task.unit === "hr" && `for ${spellAmount(task.quantity, "hr")}`;
  return { verb: task.verb, object: joinWords(object, qualifier, writeDepth(task, unitSystem), duration) };
}
