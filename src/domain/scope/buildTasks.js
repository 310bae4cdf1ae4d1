import { toBig } from "../../utils/decimal";
import { isServiceName, parseDescription } from "./parseDescription";

const BULK_UNITS = new Set(["cu yd", "m³", "ton", "tonne"]);
const WEIGHT_UNITS = new Set(["lb", "kg"]);
const INSTALLATION_VERB = /\b(apply|install|lay|overseed|place|plant|seed|set|sow|spread)\b/;
const PLANTING_VERB = "supply and plant";

const toStem = (word) => word.toLowerCase().replace(/s$/, "");
const getHeadStem = (noun) => toStem(noun.replace(/ mix$/, "").split(" ").at(-1));

function isMaterial({ verb, noun, costClass, potSize }) {
  return verb === null && (potSize !== null || (costClass === "materials" && !isServiceName(noun)));
}

/** Whether `labor` is the work of putting `material` in: "Spread mulch" for "Hardwood mulch". */
function isInstallationOf(labor, material) {
  if (labor.section !== material.section || !INSTALLATION_VERB.test(labor.verb ?? "")) return false;
  if (material.potSize !== null) return labor.verb === "plant";
  const headStem = getHeadStem(material.noun);
  if (labor.noun === "") return headStem === "seed" && labor.verb.includes("seed");
  const isNamed = labor.noun.split(" ").some((word) => word.length > 2 && headStem.endsWith(toStem(word)));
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
  const tasks = lineItems.map((lineItem) => ({ ...lineItem, ...parseDescription(lineItem) }));
  const materials = tasks.filter(isMaterial);
  const laborTasks = tasks.filter((task) => !isMaterial(task));

  return tasks.flatMap((task) => {
    if (!isMaterial(task)) return materials.some((material) => isInstallationOf(task, material)) ? [] : [task];
    const labor = laborTasks.find((laborTask) => isInstallationOf(laborTask, task));
    if (!labor || task.potSize !== null) return [{ ...task, verb: chooseMaterialVerb(task, laborTasks.length > 0) }];
    const materialCount = materials.filter((material) => isInstallationOf(labor, material)).length;
    return [{ ...task, verb: getInstallationVerb(labor), quantity: getInstalledQuantity(task, labor, materialCount) }];
  });
}
