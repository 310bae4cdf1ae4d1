import { listSeedTemplates } from "../jobTemplates/seedTemplates";
import { createLineItemFromLibraryItem } from "../library/libraryItem";
import { getSeedItem, listSeedItems } from "../library/seeds/seedItems";
import { TRADES } from "../library/trades";
import { LINE_ITEM_DEFAULTS } from "../lineItems/lineItem";
import { evaluateQuantityRule } from "../materials/quantityRules";
import { generateScopeText } from "./generateScopeText";

function writeScope(lines, { unitSystem = "imperial", ...content } = {}) {
  const lineItems = lines.map((line) => ({ ...LINE_ITEM_DEFAULTS, section: "lawn", unitPriceCents: 100, ...line }));
  const record = { estimate: { unitSystem }, measurements: [], optionGroups: [], extraFees: [], ...content };
  return generateScopeText({ ...record, lineItems });
}

function buildSeedLine(key, quantity, overrides = {}) {
  return {
    ...createLineItemFromLibraryItem(getSeedItem(key, "imperial"), quantity),
    unitPriceCents: 100,
    ...overrides,
  };
}

function writeTemplateScope(seedKey, measurement, unitSystem = "imperial") {
  const template = TRADES.flatMap((trade) => listSeedTemplates(trade, unitSystem)).find(
    (candidate) => candidate.seedKey === seedKey,
  );
  const measurements = [{ id: "a", method: "rectangle", unitSystem, parentMeasurementId: null, ...measurement }];
  const lines = template.lines.map(({ libraryItem, quantityRule: rule }) => {
    const quantityRule = { ...rule, ...(rule.kind === "coverage" && { wastePercent: "10" }), measurementIds: ["a"] };
    const { quantity } = evaluateQuantityRule(quantityRule, measurements, unitSystem);
    return { ...createLineItemFromLibraryItem(libraryItem, quantity), unitPriceCents: 100, quantityRule };
  });
  return writeScope(lines, { unitSystem, measurements });
}

describe("template jobs", () => {
  test("a mulch job states each material once, with the labor that installs it", () => {
    expect(writeTemplateScope("mulch-bed", { label: "Front bed", area: "200", perimeter: "60" })).toBe(
      "For the front bed, we will spread 2 cubic yards of hardwood mulch 3 inches deep and install 60 feet of steel edging.",
    );
  });

  test("a patio states its area once, without the waste", () => {
    expect(writeTemplateScope("paver-patio", { label: "Patio", area: "320", perimeter: "72" })).toBe(
      "For the patio (320 square feet), we will excavate and grade to a depth of 7.5 inches (7.5 cubic yards), lay " +
        "geotextile fabric, and place and compact 4.75 cubic yards of crushed stone base 4 inches deep. We will then " +
        "spread 1 cubic yard of bedding sand 1 inch deep, lay concrete pavers, and install 72 feet of paver edge " +
        "restraint. We will also sweep in polymeric joint sand and haul away 2 loads of excavated soil.",
    );
  });

  test("a mowing job names the lawn and states its area", () => {
    expect(writeTemplateScope("mowing", { label: "Back lawn", area: "12400", perimeter: "452" })).toBe(
      "We will mow the back lawn (12,400 square feet), and trim and edge 452 feet of borders.",
    );
  });

  test("a metric job spells metric units", () => {
    expect(writeTemplateScope("mulch-bed", { label: "Front bed", area: "20", perimeter: "18" }, "metric")).toContain(
      "1.5 cubic metres of hardwood mulch 7.5 cm deep and install 18 metres of steel edging",
    );
  });

  test("a measurement's default name is left out", () => {
    expect(writeTemplateScope("mulch-bed", { label: "Area 1", area: "200", perimeter: "60" })).toMatch(
      /^We will spread/,
    );
  });
});

describe("library lines", () => {
  test("plants absorb the labor of planting them", () => {
    expect(writeScope([buildSeedLine("boxwood", "8"), buildSeedLine("plant-medium", "8")])).toBe(
      "We will supply and plant 8 boxwoods (#3 pots).",
    );
  });

  test("a bulk material with no labor is only supplied", () => {
    expect(writeScope([buildSeedLine("compost", "2")])).toBe("We will supply 2 cubic yards of compost.");
  });

  test("a material that is only supplied is not said to be spread to its depth", () => {
    expect(writeScope([buildSeedLine("compost", "2", { quantityRule: { depth: "3" } })])).toBe(
      "We will supply 2 cubic yards of compost for a depth of 3 inches.",
    );
  });

  test("recurring work states the number of visits once", () => {
    expect(writeScope([buildSeedLine("mowing-visit", "28"), buildSeedLine("bag-clippings", "28")])).toBe(
      "On each of 28 visits, we will mow, trim and blow, and bag and remove the clippings.",
    );
  });

  test("a service named by a noun becomes an instruction", () => {
    expect(writeScope([buildSeedLine("small-shrub-removal", "3"), buildSeedLine("small-stump-grinding", "2")])).toBe(
      "We will remove 3 small shrubs and grind 2 stumps (up to 12 in).",
    );
  });

  test.each(["imperial", "metric"])("every %s seed row gives a sentence with its quantity", (unitSystem) => {
    for (const item of TRADES.flatMap((trade) => listSeedItems(trade, unitSystem))) {
      const line = { ...createLineItemFromLibraryItem(item, "37"), unitPriceCents: 100 };
      expect(writeScope([line], { unitSystem })).toMatch(/^(We will [a-z].*\b37\b|On each of 37 visits, we will).*\.$/);
    }
  });
});

describe("custom lines", () => {
  test.each([
    ["Remove old fence", "We will remove the old fence."],
    ["Paver patio", "We will install the paver patio."],
    ["Weekly mowing", "We will provide weekly mowing."],
    ["Leaf pickup", "We will provide leaf pickup."],
    ["Bobcat", "The price includes use of the bobcat."],
    ["Skid steer rental", "The price includes skid steer rental."],
    ["Trip charge", "The price includes the trip charge."],
    ["Japanese Maple", "We will install the Japanese maple."],
    ["Fix the gate latch. Customer supplies paint.", "We will fix the gate latch."],
    ["Beds <3 ft & edging", "We will install the beds <3 ft & edging."],
    ["庭園", "We will install the 庭園."],
  ])("%j is worded as %j", (description, expectedText) => {
    expect(writeScope([{ description }])).toBe(expectedText);
  });
});

describe("what is left out or conditional", () => {
  const mulchLine = buildSeedLine("spread-mulch", "2");

  test("unpriced lines are left out", () => {
    expect(writeScope([mulchLine, { description: "Paver patio", unitPriceCents: null }])).not.toContain("patio");
  });

  test("a line priced at zero is included", () => {
    expect(writeScope([{ description: "Paver patio", unitPriceCents: 0 }])).toContain("patio");
  });

  test("a lone optional line is conditional", () => {
    const optionGroups = [{ id: "g", name: "" }];
    expect(writeScope([mulchLine, { description: "Paver patio", optionGroupId: "g" }], { optionGroups })).toBe(
      "We will spread 2 cubic yards of mulch. If selected, we will install the paver patio.",
    );
  });

  test("every sentence of a long option is conditional", () => {
    const keys = ["excavation", "compact-base", "lay-patio", "seal-pavers", "haul-spoil"];
    const lines = keys.map((key, index) => buildSeedLine(key, String(index + 2), { optionGroupId: "g" }));
    const text = writeScope(lines, { optionGroups: [{ id: "g", name: "Paver patio" }] });
    expect(text.split(". ").map((sentence) => sentence.split(",")[0])).toEqual([
      "If you select the “Paver patio” option",
      "With that option",
    ]);
  });

  test("equipment is named beside the fees, with its amount", () => {
    const lines = [mulchLine, { description: "Bobcat", quantity: "2", unit: "day" }];
    expect(writeScope(lines, { extraFees: [{ kind: "dump", optionGroupId: null }] })).toBe(
      "We will spread 2 cubic yards of mulch. The price includes use of the bobcat (2 days) and dump fees.",
    );
  });

  test("optional equipment is conditional", () => {
    const optionGroups = [{ id: "g", name: "" }];
    expect(writeScope([{ description: "Dumpster", optionGroupId: "g" }], { optionGroups })).toBe(
      "If selected, the price includes use of the dumpster.",
    );
  });

  test("fees are named as included", () => {
    const extraFees = ["delivery", "dump"].map((kind) => ({ kind, optionGroupId: null }));
    expect(writeScope([mulchLine], { extraFees })).toContain("The price includes delivery and dump fees.");
  });
});
