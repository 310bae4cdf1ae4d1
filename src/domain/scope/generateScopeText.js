import { formatDecimal, toBig } from "../../utils/decimal";
import { joinWithAnd } from "../../utils/text";
import { SECTIONS } from "../sections";
import { buildTasks } from "./buildTasks";
import { addDefiniteArticle, joinPhrases, toMidSentenceCase } from "./grammar";
import { isOne } from "./spellAmount";
import { writeClause } from "./writeClause";

const MAX_CLAUSES_PER_SENTENCE = 3;
const DEFAULT_MEASUREMENT_LABEL = /^(area|length) \d+$/i;
const FEE_NAMES = { dump: "dump fees", delivery: "delivery", rental: "equipment rental", permit: "permits" };

const getVisitCount = (task) => (task.unit === "visit" && !isOne(task.quantity) ? task.quantity : null);

/** "the front bed and tree ring", or null unless every measurement behind the task has a name of its own. */
function describeLocation(task, measurements) {
  const measurementIds = task.quantityRule?.measurementIds ?? [];
  const labels = measurements.filter(({ id }) => measurementIds.includes(id)).map(({ label }) => label);
  if (labels.length === 0 || labels.some((label) => DEFAULT_MEASUREMENT_LABEL.test(label))) return null;
  return addDefiniteArticle(joinWithAnd(labels.map(toMidSentenceCase)));
}

/** Splits tasks into runs that share an introduction, such as "for the front bed" or "on each of 28 visits". */
function groupByIntroduction(tasks, measurements) {
  const groups = [];
  for (const task of tasks) {
    const visitCount = getVisitCount(task);
    const location = describeLocation(task, measurements);
    const introduction = visitCount ? `on each of ${formatDecimal(visitCount)} visits` : location && `for ${location}`;
    if (groups.at(-1)?.introduction === introduction) groups.at(-1).tasks.push(task);
    else groups.push({ introduction, isRecurring: visitCount !== null, tasks: [task] });
  }
  return groups;
}

/** Neighbors with the same verb share it: "install 2 valves and the controller". */
function writeClauses(tasks, unitSystem) {
  const clauses = [];
  for (const { verb, object } of tasks.map((task) => writeClause(task, unitSystem))) {
    const previous = clauses.at(-1);
    if (object && previous?.verb === verb && previous.objects[0]) previous.objects.push(object);
    else clauses.push({ verb, objects: [object] });
  }
  return clauses.map(({ verb, objects }) => `${verb} ${joinPhrases(objects)}`.trim());
}

function splitEvenly(clauses) {
  const sentenceCount = Math.ceil(clauses.length / MAX_CLAUSES_PER_SENTENCE);
  const size = Math.ceil(clauses.length / sentenceCount);
  return Array.from({ length: sentenceCount }, (_, index) => clauses.slice(index * size, (index + 1) * size));
}

function writeSentence(introductions, predicate) {
  const sentence = [...introductions.filter(Boolean), `we will ${predicate}.`].join(", ");
  return sentence[0].toUpperCase() + sentence.slice(1);
}

/** With a `condition`, every sentence refers to it, so that none promises work that the customer has unticked. */
function writeWorkSentences(lineItems, { estimate, measurements }, condition) {
  const sortedLineItems = SECTIONS.flatMap((section) => lineItems.filter((lineItem) => lineItem.section === section));
  const sentences = [];
  for (const { introduction, isRecurring, tasks } of groupByIntroduction(buildTasks(sortedLineItems), measurements)) {
    splitEvenly(writeClauses(tasks, estimate.unitSystem)).forEach((clauses, index) => {
      const isFirst = sentences.length === 0;
      const sentenceCondition = isFirst ? condition : condition && "with that option";
      const sentenceIntroduction = isRecurring || (index === 0 && !condition) ? introduction : null;
      const adverb = isFirst || sentenceIntroduction ? "" : index % 2 === 1 ? "then " : "also ";
      sentences.push(writeSentence([sentenceCondition, sentenceIntroduction], adverb + joinPhrases(clauses)));
    });
  }
  return sentences;
}

function writeFeeSentences(extraFees, subject) {
  const feeNames = [...new Set(extraFees.map(({ kind }) => FEE_NAMES[kind]))];
  return feeNames.length === 0 ? [] : [`${subject} includes ${joinWithAnd(feeNames)}.`];
}

/** Writes the scope of work from the priced lines of an estimate record. Returns "" when there are none. */
export function generateScopeText(record) {
  const pricedLineItems = record.lineItems.filter(
    ({ unitPriceCents, quantity }) => unitPriceCents !== null && toBig(quantity).gt(0),
  );

  function writePart(optionGroupId, condition, feeSubject) {
    const isInPart = (row) => row.optionGroupId === optionGroupId;
    const sentences = writeWorkSentences(pricedLineItems.filter(isInPart), record, condition);
    if (sentences.length === 0) return [];
    return [...sentences, ...writeFeeSentences(record.extraFees.filter(isInPart), feeSubject)];
  }

  const optionSentences = record.optionGroups.flatMap(({ id, name }) =>
    writePart(id, name ? `if you select the “${name}” option` : "if selected", "That option"),
  );
  return [...writePart(null, null, "The price"), ...optionSentences].join(" ");
}
