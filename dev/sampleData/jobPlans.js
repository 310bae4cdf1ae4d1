// A plan lists measurements, and lines as [library key, quantity or quantity rule without measurementIds].
// A rule uses every measurement of its plan, or those at `measurementIndexes`.

const rectangle = (label, dimensionA, dimensionB) => ({ label, method: "rectangle", dimensionA, dimensionB });
const delivery = { kind: "delivery", amountCents: 75_00 };
const dumpFee = { kind: "dump", amountCents: 95_00 };

const MULCH_VOLUME = { kind: "volume", depth: "3" };
const AREA = { kind: "area" };
const EDGE = { kind: "length" };

const createMulchLines = (rule) => [
  ["hardwood-mulch", rule],
  ["spread-mulch", rule],
];

function createPatioLines(paverKey, selection = {}) {
  return [
    ["excavation", { ...selection, kind: "volume", depth: "7" }],
    ["base-gravel", { ...selection, kind: "volume", depth: "4", compactionPercent: "20" }],
    [paverKey, { ...selection, kind: "coverage", wastePercent: "10" }],
    ["lay-patio", { ...selection, ...AREA }],
    ["edge-restraint", { ...selection, ...EDGE }],
  ];
}

const createDripLines = (length) => [
  ["drip-line", length],
  ["lay-drip-line", length],
  ["drip-kit", "1"],
];

const createPlantingLines = (key, count) => [
  [key, count],
  ["plant-medium", count],
];

export const JOB_PLANS = {
  bedsAndPatio: {
    title: "Front beds and patio",
    priceDetail: "sections",
    measurements: [
      rectangle("Front bed", "20", "10"),
      { label: "Tree ring", method: "circle", dimensionA: "5" },
      rectangle("Patio", "20", "16"),
    ],
    lines: [
      ...createMulchLines({ ...MULCH_VOLUME, measurementIndexes: [0, 1] }),
      ["steel-edging", { ...EDGE, measurementIndexes: [0, 1] }],
      ...createPlantingLines("boxwood", "8"),
    ],
    fees: [delivery],
    options: [
      { name: "Paver patio", lines: createPatioLines("concrete-pavers", { measurementIndexes: [2] }) },
      { name: "Drip line", lines: createDripLines("220"), isAccepted: false },
    ],
  },
  mulch: {
    title: "Spring mulch",
    measurements: [rectangle("Front bed", "42", "9"), rectangle("Side bed", "30", "6")],
    lines: [...createMulchLines(MULCH_VOLUME), ["spade-edge", EDGE]],
    fees: [delivery],
    options: [{ name: "Weed preventer", lines: [["pre-emergent", AREA]], isAccepted: false }],
  },
  sod: {
    title: "Sod",
    measurements: [rectangle("Common lawn", "90", "48")],
    lines: [
      ["strip-lawn", AREA],
      ["sod", { kind: "coverage", wastePercent: "5" }],
      ["lay-sod", AREA],
    ],
    fees: [delivery, dumpFee],
  },
  patio: {
    title: "Courtyard patio",
    variantLabel: "Good",
    measurements: [rectangle("Courtyard", "26", "18")],
    lines: createPatioLines("concrete-pavers"),
    fees: [dumpFee],
    options: [{ name: "Sealing", lines: [["seal-pavers", AREA]], isAccepted: false }],
    variants: [
      { variantLabel: "Better", lines: createPlantingLines("boxwood", "12") },
      { variantLabel: "Best", lines: [...createPlantingLines("hydrangea", "6"), ...createDripLines("140")] },
    ],
  },
  planting: {
    title: "Foundation planting",
    measurements: [rectangle("Foundation bed", "36", "6")],
    lines: [["prepare-bed", AREA], ...createPlantingLines("hydrangea", "14"), ...createMulchLines(MULCH_VOLUME)],
    options: [{ name: "Drip line", lines: createDripLines("120"), isAccepted: false }],
  },
  drip: {
    title: "Drip line",
    lines: [...createDripLines("640"), ["controller", "1"], ["zone-valve", "2"], ["install-valve", "2"]],
  },
  cleanup: {
    title: "Cleanup",
    lines: [
      ["seasonal-cleanup", "9"],
      ["large-shrub-removal", "3"],
      ["haul-debris", "1"],
    ],
    fees: [dumpFee],
    options: [{ name: "Stump grinding", lines: [["small-stump-grinding", "2"]], isAccepted: false }],
  },
  lawnCare: {
    title: "Season lawn care",
    measurements: [{ label: "Lawn", method: "direct", dimensionA: "8400" }],
    lines: [
      ["core-aeration", AREA],
      ["mowing-visit", "1"],
      ["bed-maintenance", "1"],
    ],
  },
};
