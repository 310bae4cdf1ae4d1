import { toBig } from "../../utils/decimal";
import { splitEvenly } from "../../utils/splitIntoChunks";
import { joinWithAnd } from "../../utils/text";
import { localizeWords } from "../regionalWords";
import { sortBySection } from "../sections";
import { buildPassages } from "./buildPassages";
import { buildTasks } from "./buildTasks";
import { describeOverhead } from "./describeOverhead";
import { joinPhrases } from "./grammar";
import { writeClause } from "./writeClause";

const MAX_CLAUSES_PER_SENTENCE = 3;
const FEE_NAMES = { dump: "dump fees", delivery: "delivery", rental: "equipment rental", permit: "permits" };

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

function writeSentence(phrases) {
  const sentence = `${phrases.filter(Boolean).join(", ")}.`;
  return sentence[0].toUpperCase() + sentence.slice(1);
}

/** The words that open a passage. An option's condition takes the place of its location. */
function writeOpening({ location, area }, condition) {
  const opening = condition ?? (location && `for ${location}`);
  if (!area) return opening;
  return opening ? `${opening} (${area})` : `across ${area}`;
}

/** With a `condition`, every sentence refers to it, so that none promises work that the customer has unticked. */
function writeWorkSentences(lineItems, record, condition) {
  const sentences = [];
  for (const passage of buildPassages(buildTasks(sortBySection(lineItems)), record)) {
    const passageClauses = writeClauses(passage.tasks, record.estimate.unitSystem);
    for (const [index, clauses] of splitEvenly(passageClauses, MAX_CLAUSES_PER_SENTENCE).entries()) {
      const isFirst = sentences.length === 0;
      const sentenceCondition = isFirst ? condition : condition && "with that option";
      const opening = index === 0 ? writeOpening(passage, sentenceCondition) : sentenceCondition;
      const isIntroduced = isFirst || passage.visits || (opening && !condition);
      const adverb = isIntroduced ? "" : ["also ", "then "][index % 2];
      sentences.push(writeSentence([opening, passage.visits, `we will ${adverb}${joinPhrases(clauses)}`]));
    }
  }
  return sentences;
}

/** The sentences of the required work or, with its `condition`, of one option. */
function writePart({ lineItems, extraFees }, record, condition) {
  if (lineItems.length === 0) return [];
  const overheads = lineItems.map(describeOverhead);
  const workLineItems = lineItems.filter((lineItem, index) => overheads[index] === null);
  const sentences = writeWorkSentences(workLineItems, record, condition);
  const feeNames = extraFees.map(({ kind }) => localizeWords(FEE_NAMES[kind], record.estimate.currency));
  const inclusions = [...new Set([...overheads.filter(Boolean), ...feeNames])];
  if (inclusions.length === 0) return sentences;

  const predicate = `includes ${joinWithAnd(inclusions)}`;
  const isOptionIntroduced = condition && sentences.length > 0;
  const phrases = isOptionIntroduced ? [`that option ${predicate}`] : [condition, `the price ${predicate}`];
  return [...sentences, writeSentence(phrases)];
}

/** Writes the scope of work from the priced lines of an estimate record. Returns "" when there are none. */
export function generateScopeText(record) {
  const pricedLineItems = record.lineItems.filter(
    ({ unitPriceCents, quantity }) => unitPriceCents !== null && toBig(quantity).gt(0),
  );

  const selectRows = (optionGroupId) => ({
    lineItems: pricedLineItems.filter((lineItem) => lineItem.optionGroupId === optionGroupId),
    extraFees: record.extraFees.filter((fee) => fee.optionGroupId === optionGroupId),
  });
  const optionSentences = record.optionGroups.flatMap(({ id, name }) =>
    writePart(selectRows(id), record, name ? `if you select the “${name}” option` : "if selected"),
  );
  return [...writePart(selectRows(null), record, null), ...optionSentences].join(" ");
}
