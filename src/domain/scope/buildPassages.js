import { formatDecimal } from "../../utils/decimal";
import { joinWithAnd } from "../../utils/text";
import { sumNetAreas } from "../measurement/measurementTotals";
import { UNITS } from "../units";
import { addDefiniteArticle, toMidSentenceCase } from "./grammar";
import { isOne, spellAmount } from "./spellAmount";
import { isTimed } from "./writeClause";

const DEFAULT_MEASUREMENT_LABEL = /^(area|length) \d+$/i;

/** "the front bed and tree ring", or null unless every measurement behind the task has a name of its own. */
function describeLocation(task, measurements) {
  const measurementIds = task.quantityRule?.measurementIds ?? [];
  const labels = measurements.filter(({ id }) => measurementIds.includes(id)).map(({ label }) => label);
  if (labels.length === 0 || labels.some((label) => DEFAULT_MEASUREMENT_LABEL.test(label))) return null;
  return addDefiniteArticle(joinWithAnd(labels.map(toMidSentenceCase)));
}

/** The area behind hours that were derived from it, such as those of mowing, or null. */
function describeTimedArea({ quantityRule, unit }, { estimate: { unitSystem }, measurements }) {
  if (unit !== "hr" || quantityRule?.kind !== "area") return null;
  const areas = measurements.filter(({ id }) => quantityRule.measurementIds.includes(id));
  if (areas.length < quantityRule.measurementIds.length) return null;
  return spellAmount(sumNetAreas(areas, measurements, unitSystem).round(), UNITS[unitSystem].area);
}

function describeVisits({ unit, quantity }) {
  return unit === "visit" && !isOne(quantity) ? `on each of ${formatDecimal(quantity)} visits` : null;
}

/** States an area once, instead of in every clause, when all the area tasks of a passage cover the same one. */
function extractSharedArea(passage, areaUnit) {
  const areaTasks = passage.tasks.filter(({ unit }) => unit === areaUnit);
  const isShared = areaTasks.length > 1 && areaTasks.every(({ quantity }) => quantity === areaTasks[0].quantity);
  if (!isShared) return { ...passage, area: null };
  const tasks = passage.tasks.map((task) => ({ ...task, isAmountStated: task.unit === areaUnit }));
  return { ...passage, tasks, area: spellAmount(areaTasks[0].quantity, areaUnit) };
}

/** "We will mow the back lawn", rather than "For the back lawn, we will mow the lawn". */
function moveLocationToObject(passage) {
  const [firstTask, ...otherTasks] = passage.tasks;
  if (!passage.location || firstTask.noun !== "" || !isTimed(firstTask)) return passage;
  const locatedTask = { ...firstTask, noun: passage.location, isNounGeneric: false };
  return { ...passage, location: null, tasks: [locatedTask, ...otherTasks] };
}

/** Splits tasks into runs of `{ location, visits, area, tasks }` that one introduction can cover. */
export function buildPassages(tasks, { estimate, measurements }) {
  const passages = [];
  for (const parsedTask of tasks) {
    const task = { ...parsedTask, timedArea: describeTimedArea(parsedTask, { estimate, measurements }) };
    const location = describeLocation(task, measurements);
    const visits = describeVisits(task);
    const previous = passages.at(-1);
    if (previous?.location === location && previous.visits === visits) previous.tasks.push(task);
    else passages.push({ location, visits, tasks: [task] });
  }
  return passages.map((passage) => moveLocationToObject(extractSharedArea(passage, UNITS[estimate.unitSystem].area)));
}
