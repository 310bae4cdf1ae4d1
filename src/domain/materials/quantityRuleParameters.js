import { createDecimalField, createIntegerField, createPercentField } from "../fields";
import { UNITS } from "../units";
import { RATE_AREAS } from "./areaCalculators";
import { formatOperand } from "./calculationResult";

const MAX_SIZE = 1000;
const MAX_BURIED_COURSE_COUNT = 10;

const PARAMETER_NAMES = {
  area: [],
  coverage: ["wastePercent"],
  volume: ["depth", "compactionPercent"],
  weight: ["depth", "compactionPercent", "density"],
  plants: ["spacing"],
  rate: ["rate"],
  rows: ["spacing"],
  length: [],
  wallBlocks: ["height", "buriedCourseCount", "blockLength", "blockHeight"],
  wallCaps: ["capLength"],
};

function createParameters(unitSystem) {
  const units = UNITS[unitSystem];
  const createSize = (label, noun) => ({
    label,
    unit: units.depth,
    field: createDecimalField({ noun, max: MAX_SIZE }),
  });
  const createPercent = (label) => ({ label, unit: "%", field: createPercentField({ isOptional: true }) });
  return {
    depth: createSize("Depth", "a depth"),
    spacing: createSize("Spacing", "a spacing"),
    height: createSize("Wall height", "a height"),
    blockLength: createSize("Block length", "a length"),
    blockHeight: createSize("Block height", "a height"),
    capLength: createSize("Cap length", "a length"),
    wastePercent: createPercent("Waste"),
    compactionPercent: createPercent("Extra for compaction"),
    buriedCourseCount: { label: "Buried courses", field: createIntegerField({ min: 0, max: MAX_BURIED_COURSE_COUNT }) },
    density: {
      label: "Weight",
      unit: `${units.bulkWeight}s/${units.volume}`,
      field: createDecimalField({ noun: "a weight", max: 10 }),
    },
    rate: {
      label: `Rate per ${formatOperand(RATE_AREAS[unitSystem])} ${units.area}`,
      unit: units.weight,
      field: createDecimalField({ noun: "a rate", max: MAX_SIZE }),
    },
  };
}

/** The typed parameters of a kind of quantity rule, as [{ name, label, unit, field }] with a zod `field`. */
export function listRuleParameters(kind, unitSystem) {
  const parameters = createParameters(unitSystem);
  return PARAMETER_NAMES[kind].map((name) => ({ name, ...parameters[name] }));
}
