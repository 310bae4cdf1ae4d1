import { getSeedItem, selectForUnitSystem } from "../library/seeds/seedItems";

const defineByUnitSystem = (imperial, metric) => ({ imperial, metric });
const defineVolume = (depth, compactionPercent = "0") => ({ kind: "volume", depth, compactionPercent });
const deriveUnits = (rule, unit, amountPerUnit, step) => ({ ...rule, derived: { unit, amountPerUnit, step } });

const AREA = { kind: "area" };
const LENGTH = { kind: "length" };
// With no wastePercent, the line takes the sod or paver waste from the business profile.
const COVERAGE = { kind: "coverage" };
const MULCH = defineVolume(defineByUnitSystem("3", "7.5"));
const SOIL = defineVolume(defineByUnitSystem("2", "5"));
const TOP_DRESSING = defineVolume(defineByUnitSystem("1", "2.5"));
const GRAVEL = defineVolume(defineByUnitSystem("3", "7.5"));
const EXCAVATION = defineVolume(defineByUnitSystem("7.5", "19"));
const PLANTS = { kind: "plants", spacing: defineByUnitSystem("24", "60"), pattern: "staggered" };
const DRIP_ROWS = { kind: "rows", spacing: defineByUnitSystem("18", "45") };
const STARTER_FERTILIZER = { kind: "rate", rate: defineByUnitSystem("4", "2") };
const WALL_BLOCKS = {
  kind: "wallBlocks",
  height: defineByUnitSystem("24", "60"),
  blockLength: defineByUnitSystem("16", "40"),
  blockHeight: defineByUnitSystem("6", "15"),
  buriedCourseCount: "1",
};

function definePavingLines(laborKey) {
  return {
    excavation: EXCAVATION,
    geotextile: AREA,
    "base-gravel": defineVolume(defineByUnitSystem("4", "10"), "20"),
    "compact-base": AREA,
    "bedding-sand": defineVolume(defineByUnitSystem("1", "2.5")),
    "concrete-pavers": COVERAGE,
    [laborKey]: AREA,
    "edge-restraint": LENGTH,
    "joint-sand": AREA,
    "haul-spoil": deriveUnits(EXCAVATION, "load", defineByUnitSystem("5", "4"), "1"),
  };
}

/** `lines` maps a seed item's key to its quantity rule, or to a fixed quantity. `key` must never change. */
const SEED_TEMPLATES = [
  {
    key: "mulch-bed",
    name: "Mulch bed",
    trade: "bedsAndMulch",
    lines: { "hardwood-mulch": MULCH, "spread-mulch": MULCH, "steel-edging": LENGTH, "install-edging": LENGTH },
  },
  {
    key: "planting-bed",
    name: "Planting bed",
    trade: "planting",
    lines: { "planting-mix": SOIL, "till-planting-bed": AREA, perennial: PLANTS, "plant-small": PLANTS },
  },
  {
    key: "new-sod",
    name: defineByUnitSystem("New sod", "New turf"),
    trade: "lawnCare",
    lines: {
      "strip-lawn": AREA,
      "lawn-soil": SOIL,
      "spread-lawn-soil": SOIL,
      "starter-fertilizer": STARTER_FERTILIZER,
      sod: COVERAGE,
      "lay-sod": AREA,
    },
  },
  {
    key: "seeding",
    name: "Seeding",
    trade: "lawnCare",
    lines: {
      "grade-lawn": AREA,
      "top-dressing": TOP_DRESSING,
      "grass-seed": { kind: "rate", rate: defineByUnitSystem("8", "4") },
      "starter-fertilizer": STARTER_FERTILIZER,
      "sow-seed": AREA,
      "straw-cover": AREA,
    },
  },
  {
    key: "aerate-and-overseed",
    name: "Aerate and overseed",
    trade: "lawnCare",
    lines: {
      "core-aeration": AREA,
      "grass-seed": { kind: "rate", rate: defineByUnitSystem("5", "2.5") },
      "starter-fertilizer": STARTER_FERTILIZER,
      overseeding: AREA,
    },
  },
  { key: "paver-patio", name: "Paver patio", trade: "hardscape", lines: definePavingLines("lay-patio") },
  { key: "walkway", name: "Walkway", trade: "hardscape", lines: definePavingLines("lay-walkway") },
  {
    key: "gravel-area",
    name: "Gravel area",
    trade: "bedsAndMulch",
    lines: {
      "landscape-fabric": AREA,
      "lay-fabric": AREA,
      "pea-gravel": GRAVEL,
      "spread-gravel": GRAVEL,
      "steel-edging": LENGTH,
      "install-edging": LENGTH,
    },
  },
  {
    key: "retaining-wall",
    name: "Retaining wall",
    trade: "hardscape",
    lines: {
      "wall-footing": LENGTH,
      "wall-backfill": LENGTH,
      "drain-pipe": LENGTH,
      "wall-block": WALL_BLOCKS,
      "wall-cap": { kind: "wallCaps", capLength: defineByUnitSystem("16", "40") },
      "build-wall": WALL_BLOCKS,
    },
  },
  {
    key: "drip-zone",
    name: "Drip zone",
    trade: "irrigation",
    lines: {
      "drip-line": DRIP_ROWS,
      "lay-drip-line": DRIP_ROWS,
      "drip-kit": "1",
      "valve-box": "1",
      "install-valve": "1",
    },
  },
  {
    key: "mowing",
    name: "Mowing",
    trade: "lawnCare",
    lines: {
      "mowing-hour": deriveUnits(AREA, "hr", defineByUnitSystem("15000", "1400"), "0.25"),
      "trim-edges": LENGTH,
    },
  },
  {
    key: "seasonal-cleanup",
    name: "Seasonal cleanup",
    trade: "cleanup",
    lines: {
      "seasonal-cleanup": deriveUnits(AREA, "hr", defineByUnitSystem("2000", "185"), "0.5"),
      "haul-debris": deriveUnits(AREA, "load", defineByUnitSystem("10000", "930"), "1"),
    },
  },
];

function resolveRule(rule, unitSystem) {
  return Object.fromEntries(
    Object.entries(rule).map(([name, value]) => [
      name,
      name === "derived" ? resolveRule(value, unitSystem) : selectForUnitSystem(value, unitSystem),
    ]),
  );
}

function buildLine(itemKey, ruleOrQuantity, unitSystem) {
  const libraryItem = getSeedItem(itemKey, unitSystem);
  return typeof ruleOrQuantity === "string"
    ? { libraryItem, quantityRule: null, quantity: ruleOrQuantity }
    : { libraryItem, quantityRule: resolveRule(ruleOrQuantity, unitSystem), quantity: null };
}

export function listSeedTemplates(trade, unitSystem) {
  return SEED_TEMPLATES.filter((template) => template.trade === trade).map((template) => ({
    id: `${template.key}-${unitSystem}`,
    seedKey: template.key,
    name: selectForUnitSystem(template.name, unitSystem),
    unitSystem,
    lines: Object.entries(template.lines).map(([itemKey, rule]) => buildLine(itemKey, rule, unitSystem)),
    sortIndex: SEED_TEMPLATES.indexOf(template),
  }));
}
