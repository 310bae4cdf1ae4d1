import { createTestEstimate } from "../../../dev/testing/fixtures";
import { createLibraryContext, getSeededItem } from "../../../dev/testing/libraryFixtures";
import { createTemplateChoices } from "../../domain/jobTemplates/templateChoices";
import { getQuantityRuleUnit } from "../../domain/materials/quantityRules";
import { updateEstimateDetails } from "../editor/estimateDetails";
import { getEstimateRecord } from "../estimates/getEstimateRecord";
import { deleteLibraryItem, saveLibraryItem } from "../library/libraryItems";
import { saveMeasurement } from "../measurements/saveMeasurement";
import { applyJobTemplate } from "./applyJobTemplate";
import { getJobTemplate, listJobTemplates } from "./jobTemplates";
import { saveEstimateAsTemplate } from "./saveEstimateAsTemplate";

const MULCH_BED = "mulch-bed-imperial";
const RECTANGLE = { method: "rectangle", dimensionA: "20", dimensionB: "10" };

async function createJob(context, shapes = [RECTANGLE]) {
  const estimateId = await createTestEstimate(context, { lineItems: [] });
  const measurementIds = [];
  for (const values of shapes) measurementIds.push(await saveMeasurement(context, { estimateId, values }));
  return { estimateId, measurementIds };
}

/** Applies a template as its preview does, with `answers` typed over the defaults, and returns the estimate record. */
async function applyTemplate(context, jobTemplateId, { shapes, answers, ...options } = {}) {
  const job = await createJob(context, shapes);
  const template = await getJobTemplate(context, { jobTemplateId });
  const { schema, defaultValues } = createTemplateChoices(template);
  const { lines } = schema.parse({ ...defaultValues, ...answers });
  await applyJobTemplate(context, { ...job, name: template.name, lines, ...options });
  return getEstimateRecord(context, job);
}

const getQuantities = ({ lineItems }) => Object.fromEntries(lineItems.map((line) => [line.description, line.quantity]));

describe("applyJobTemplate", () => {
  test("a mulch bed gets mulch, edging and the labor for both", async () => {
    expect(getQuantities(await applyTemplate(await createLibraryContext(), MULCH_BED))).toEqual({
      "Hardwood mulch": "2",
      "Spread mulch": "2",
      "Steel edging": "60",
      "Install edging": "60",
    });
  });

  test("a patio gets waste on its pavers but not on its labor", async () => {
    expect(getQuantities(await applyTemplate(await createLibraryContext(), "paver-patio-imperial"))).toEqual({
      "Excavate and grade": "4.75",
      "Geotextile fabric": "200",
      "Crushed stone base": "3",
      "Place and compact base": "200",
      "Bedding sand": "0.75",
      "Concrete pavers": "220",
      "Lay patio pavers": "200",
      "Paver edge restraint": "60",
      "Polymeric joint sand": "200",
      "Haul away excavated soil": "1",
    });
  });

  test.each(["imperial", "metric"])("all twelve %s templates give each line in its item's unit", async (unitSystem) => {
    const context = await createLibraryContext({ unitSystem });
    const templates = await listJobTemplates(context, { unitSystem });
    expect(templates).toHaveLength(12);
    for (const template of templates) {
      const { lineItems } = await applyTemplate(context, template.id);
      const expectedUnits = template.lines.map(({ quantityRule }) =>
        quantityRule ? getQuantityRuleUnit(quantityRule, unitSystem) : "each",
      );
      expect(lineItems.map((line) => line.unit).sort()).toEqual(expectedUnits.sort());
    }
  });

  test("a typed depth applies to the material and to its labor", async () => {
    const record = await applyTemplate(await createLibraryContext(), MULCH_BED, { answers: { settings: ["2"] } });
    expect(getQuantities(record)).toMatchObject({ "Hardwood mulch": "1.25", "Spread mulch": "1.25" });
  });

  test("a length left out shortens the edging", async () => {
    const record = await applyTemplate(await createLibraryContext(), MULCH_BED, { answers: { omittedLength: "20" } });
    expect(getQuantities(record)["Steel edging"]).toBe("40");
  });

  test("a chosen length replaces the perimeter", async () => {
    const shapes = [RECTANGLE, { method: "length", dimensionA: "25" }];
    const record = await applyTemplate(await createLibraryContext(), MULCH_BED, { shapes });
    expect(getQuantities(record)["Steel edging"]).toBe("25");
  });

  test("an area with no perimeter gets no edging", async () => {
    const shapes = [{ method: "direct", dimensionA: "200" }];
    const record = await applyTemplate(await createLibraryContext(), MULCH_BED, { shapes });
    expect(Object.keys(getQuantities(record))).toEqual(["Hardwood mulch", "Spread mulch"]);
  });

  test("its lines follow a later change to the measurement", async () => {
    const context = await createLibraryContext();
    const { estimate, measurements } = await applyTemplate(context, MULCH_BED);
    const values = { ...RECTANGLE, dimensionA: "40" };
    await saveMeasurement(context, { estimateId: estimate.id, measurementId: measurements[0].id, values });
    expect(getQuantities(await getEstimateRecord(context, { estimateId: estimate.id }))["Hardwood mulch"]).toBe("3.75");
  });

  test("an optional template is one option group", async () => {
    const { optionGroups, lineItems } = await applyTemplate(await createLibraryContext(), MULCH_BED, {
      isOptional: true,
    });
    expect(optionGroups).toMatchObject([{ name: "Mulch bed", isAccepted: true }]);
    expect(lineItems.map((line) => line.optionGroupId)).toEqual(Array(4).fill(optionGroups[0].id));
  });

  test("a typed price is saved to the library and not asked for again", async () => {
    const context = await createLibraryContext({ isPriced: false });
    await applyTemplate(context, MULCH_BED, { answers: { prices: ["48", "45", "4.25", ""] } });
    const { missingPrices } = createTemplateChoices(await getJobTemplate(context, { jobTemplateId: MULCH_BED }));
    expect(missingPrices.map(({ libraryItem }) => libraryItem.name)).toEqual(["Install edging"]);
  });

  test("a price typed for an excluded line is still saved", async () => {
    const context = await createLibraryContext({ isPriced: false });
    await applyTemplate(context, MULCH_BED, { answers: { prices: ["48", "", "", ""] }, excludedIndexes: [0] });
    expect((await getSeededItem(context, "hardwood-mulch")).priceCents).toBe(4800);
  });

  test("an item deleted from the library returns with the typed price", async () => {
    const context = await createLibraryContext();
    await deleteLibraryItem(context, { libraryItemId: (await getSeededItem(context, "hardwood-mulch")).id });
    await applyTemplate(context, MULCH_BED, { answers: { prices: ["50"] } });
    const { lines } = await getJobTemplate(context, { jobTemplateId: MULCH_BED });
    expect(lines[0].libraryItem).toMatchObject({ name: "Hardwood mulch", priceCents: 5000 });
  });

  test("a price per bag is not applied to cubic yards", async () => {
    const context = await createLibraryContext();
    await saveLibraryItem(context, { id: (await getSeededItem(context, "hardwood-mulch")).id, unit: "bag" });
    const { lineItems } = await applyTemplate(context, MULCH_BED);
    expect(lineItems[0]).toMatchObject({ unit: "cu yd", unitPriceCents: null });
  });
});

describe("saveEstimateAsTemplate", () => {
  function saveAllLines(context, { estimate, lineItems }) {
    const lineItemIds = lineItems.map(({ id }) => id);
    return saveEstimateAsTemplate(context, { estimateId: estimate.id, name: "My job", lineItemIds });
  }

  test("keeps the depth but not the length left out", async () => {
    const context = await createLibraryContext();
    const record = await applyTemplate(context, MULCH_BED, { answers: { settings: ["2"], omittedLength: "20" } });
    const quantities = getQuantities(await applyTemplate(context, await saveAllLines(context, record)));
    expect(quantities).toMatchObject({ "Hardwood mulch": "1.25", "Steel edging": "60" });
  });

  test("keeps the quantity and price of a custom line", async () => {
    const context = await createLibraryContext();
    const lineItem = { description: "Bird bath", quantity: "2", unitPriceCents: 9000 };
    const estimateId = await createTestEstimate(context, { lineItems: [lineItem] });
    const jobTemplateId = await saveAllLines(context, await getEstimateRecord(context, { estimateId }));
    expect((await applyTemplate(context, jobTemplateId)).lineItems).toMatchObject([lineItem]);
  });
});

describe("the title after a second template", () => {
  async function addPatio({ title, isOptional }) {
    const context = await createLibraryContext();
    const { estimate, measurements } = await applyTemplate(context, MULCH_BED);
    const estimateId = estimate.id;
    if (title) await updateEstimateDetails(context, { estimateId, changes: { title } });
    const { name, lines } = await getJobTemplate(context, { jobTemplateId: "paver-patio-imperial" });
    await applyJobTemplate(context, { estimateId, name, lines, isOptional, measurementIds: [measurements[0].id] });
    return (await getEstimateRecord(context, { estimateId })).estimate.title;
  }

  test("names both", async () => {
    expect(await addPatio({})).toBe("Mulch bed + Paver patio");
  });

  test("leaves out an option", async () => {
    expect(await addPatio({ isOptional: true })).toBe("Mulch bed");
  });

  test("stays as the owner typed it", async () => {
    expect(await addPatio({ title: "Back yard" })).toBe("Back yard");
  });
});
