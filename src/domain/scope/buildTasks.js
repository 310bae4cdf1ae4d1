import { toBig } from "../../utils/decimal";
import { isServiceName, parseDescription } from "./parseDescription";

const BULK_UNITS = new Set(["cu yd", "m³", "ton", "tonne"]);
const WEIGHT_UNITS = new Set(["lb", "kg"]);
const INSTALLATION_VERB = /\b(apply|install|lay|overseed|place|plant|seed|set|sow|spread)\b/;
const PLANTING_VERB = "supply and plant";

const toStem = (word) => word.toLowerCase().replace(/s$/, "");
const getHeadStem = (noun) => toStem(noun.replace(/ mix$/, "").split(" ").at(-1));
const listStems = (noun) => noun.split(" ").flatMap((word) => (word.length > 2 ? toStem(word) : []));

function parseTask(lineItem) {
  const description = parseDescription(lineItem);
  const { noun } = description;
  return { ...lineItem, ...description, headStem: getHeadStem(noun), nounStems: listStems(noun) };
}

function isMaterial({ verb, noun, costClass, potSize }) {
  return verb === null && (potSize !== null || (costClass === "materials" && !isServiceName(noun)));
}

/** Whether `labor`, which has an installation verb, puts `material` in: "Spread mulch" for "Hardwood mulch". */
function isInstallationOf(labor, material) {
  if (labor.section !== material.section) return false;
  if (material.potSize !== null) return labor.verb === "plant";
  if (labor.noun === "") return material.headStem === "seed" && labor.verb.includes("seed");
  const isNamed = labor.nounStems.some((stem) => material.headStem.endsWith(stem));
  const isSameLoad = BULK_UNITS.has(labor.unit) && labor.unit === material.unit && labor.quantity === material.quantity;
  return isNamed || isSameLoad;
}

function chooseMaterialVerb({ noun, unit, potSize }, hasLabor) {
  if (potSize !== null) return PLANTING_VERB;
  if (!hasLabor && (BULK_UNITS.has(unit) || WEIGHT_UNITS.has(unit))) return "supply";
  if (/\bseed$/.test(noun)) return "sow";
  if (/\bjoint sand$/.test(noun)) return "sweep in";
  if (WEIGHT_UNITS.has(unit) || (/\b(fertili[sz]er|preventer|herbicide)$/.test(noun) && unit !== "each"))
    return "apply";
  if (BULK_UNITS.has(unit) || /\b(mulch|straw)\b/.test(noun)) return "spread";
  return /\b(sod|turf|fabric|pavers|flagstone)$/.test(noun) ? "lay" : "install";
}

/** "Overseeding" and "Seed and rake in" cannot take the seed as their object as they stand. */
function getInstallationVerb({ verb }) {
  return verb === "overseed" ? "overseed with" : verb.replace(/^seed\b/, "sow");
}

/** Materials are ordered with waste, so the labor line has the area that the customer will see finished. */
function getInstalledQuantity(material, labor, materialCount) {
  const includesWaste =
    material.quantityRule?.kind === "coverage" &&
    labor.unit === material.unit &&
    toBig(labor.quantity).lt(material.quantity);
  return includesWaste && materialCount === 1 ? labor.quantity : material.quantity;
}

/**
 * Turns lines into tasks: lines with a `verb`, `noun` and `qualifier`. A material takes the verb of the labor line that
 * installs it, and that labor line is dropped, so that the work is stated once.
 */
export function buildTasks(lineItems) {
  const tasks = lineItems.map(parseTask);
  const materials = tasks.filter(isMaterial);
  const hasLabor = materials.length < tasks.length;
  const installations = tasks
    .filter((task) => INSTALLATION_VERB.test(task.verb ?? ""))
    .map((labor) => ({ labor, materials: new Set(materials.filter((material) => isInstallationOf(labor, material))) }))
    .filter((installation) => installation.materials.size > 0);
  const mergedLabor = new Set(installations.map(({ labor }) => labor));

  return tasks.flatMap((task) => {
    if (!isMaterial(task)) return mergedLabor.has(task) ? [] : [task];
    const installation = installations.find((candidate) => candidate.materials.has(task));
    if (!installation || task.potSize !== null) return [{ ...task, verb: chooseMaterialVerb(task, hasLabor) }];
    const quantity = getInstalledQuantity(task, installation.labor, installation.materials.size);
    return [{ ...task, verb: getInstallationVerb(installation.labor), quantity }];
  });
}
