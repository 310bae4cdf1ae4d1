import { createTestContext } from "../../../dev/testing/createTestContext";
import { createTestEstimate } from "../../../dev/testing/fixtures";
import { buildRectangleValues } from "../../../dev/testing/measurementFixtures";
import { estimatesTable } from "../../database/tables";
import { evaluateQuantityRule, listOutdatedLineItems } from "../../domain/materials/quantityRules";
import { generateScope } from "../editor/estimateDetails";
import { addLineItems } from "../estimates/addLineItems";
import { createVariant } from "../estimates/copyEstimate";
import { insertDraftEstimate } from "../estimates/createEstimate";
import { getEstimateRecord } from "../estimates/getEstimateRecord";
import { applyMeasurementChanges } from "./applyMeasurementChanges";
import { deleteMeasurement, restoreMeasurements } from "./deleteMeasurement";
import { saveMeasurement } from "./saveMeasurement";

let context;
let estimateId;
let bedId;

const getRecord = (id = estimateId) => getEstimateRecord(context, { estimateId: id });
const getQuantity = async (id) => (await getRecord(id)).lineItems[0].quantity;
const addRectangle = (...values) => saveMeasurement(context, { estimateId, values: buildRectangleValues(...values) });
const addCutOut = (length, width) => addRectangle(length, width, { parentMeasurementId: bedId });

function resizeBed(length, width) {
  return saveMeasurement(context, { estimateId, measurementId: bedId, values: buildRectangleValues(length, width) });
}

function markSent() {
  return context.database.runTransaction((handle) => estimatesTable.update(handle, estimateId, { status: "sent" }));
}

async function addAreaLine(id) {
  const quantityRule = { kind: "area", measurementIds: [bedId] };
  const { quantity, unit, formulaNote } = evaluateQuantityRule(
    quantityRule,
    (await getRecord()).measurements,
    "imperial",
  );
  const lineItem = {
    section: "lawn",
    description: "Sod",
    unitPriceCents: 100,
    quantity,
    unit,
    formulaNote,
    quantityRule,
  };
  await addLineItems(context, { estimateId: id, lineItems: [lineItem] });
}

beforeEach(async () => {
  context = await createTestContext();
  estimateId = await createTestEstimate(context, { lineItems: [] });
  bedId = await addRectangle(20, 10);
  await addAreaLine(estimateId);
});

test("a measurement is saved with its area, perimeter and a default label", async () => {
  expect((await getRecord()).measurements).toMatchObject([{ label: "Area 1", area: "200", perimeter: "60" }]);
});

describe("changing a measurement", () => {
  test("updates a draft's line and stored total", async () => {
    await resizeBed(30, 10);
    expect(await getRecord()).toMatchObject({ lineItems: [{ quantity: "300" }], estimate: { totalCents: 300_00 } });
  });

  test("updates the job's other drafts", async () => {
    const { customerId, measurementSetId } = (await getRecord()).estimate;
    const variantId = await context.database.runTransaction((handle) =>
      insertDraftEstimate(handle, context, { customerId, measurementSetId }),
    );
    await addAreaLine(variantId);
    await resizeBed(30, 10);
    expect((await getRecord(variantId)).estimate.totalCents).toBe(300_00);
  });

  test("puts a new label into the generated scope of the job's other drafts", async () => {
    await generateScope(context, { estimateId });
    const variantId = await createVariant(context, { estimateId });
    const values = buildRectangleValues(20, 10, { label: "Rose bed" });
    await saveMeasurement(context, { estimateId, measurementId: bedId, values });
    expect((await getRecord(variantId)).estimate.scopeText).toMatch(/rose bed/i);
  });

  test("leaves a sent estimate's line outdated", async () => {
    await markSent();
    await resizeBed(30, 10);
    expect(listOutdatedLineItems(await getRecord())).toMatchObject([
      { lineItem: { quantity: "200" }, quantity: "300" },
    ]);
  });

  test("reports how many lines of a sent estimate it updated", async () => {
    await markSent();
    await resizeBed(30, 10);
    expect(await applyMeasurementChanges(context, { estimateId })).toBe(1);
  });

  test("reaches a sent estimate on request", async () => {
    await markSent();
    await resizeBed(30, 10);
    await applyMeasurementChanges(context, { estimateId });
    expect(await getQuantity()).toBe("300");
  });
});

describe("a cut-out", () => {
  test("reduces the lines of its parent", async () => {
    await addCutOut(5, 10);
    expect(await getQuantity()).toBe("150");
  });

  test("cannot take all of the remaining area", async () => {
    await addCutOut(5, 10);
    await expect(addCutOut(15, 10)).rejects.toMatchObject({
      userMessage: "A cut-out must be smaller than the 150 sq ft left in Area 1.",
    });
  });

  test("stops its parent from shrinking below it", async () => {
    await addCutOut(5, 10);
    await expect(resizeBed(5, 10)).rejects.toMatchObject({ code: "noNetArea" });
  });

  test("cannot be cut out of another cut-out", async () => {
    const parentMeasurementId = await addCutOut(5, 10);
    await expect(addRectangle(1, 1, { parentMeasurementId })).rejects.toMatchObject({ code: "noNetArea" });
  });

  test("gives its area back when deleted", async () => {
    await deleteMeasurement(context, { estimateId, measurementId: await addCutOut(5, 10) });
    expect(await getQuantity()).toBe("200");
  });
});

describe("deleting a measurement", () => {
  test("keeps the lines and their quantities", async () => {
    await deleteMeasurement(context, { estimateId, measurementId: bedId });
    expect(await getRecord()).toMatchObject({ measurements: [], lineItems: [{ quantity: "200" }] });
  });

  test("is undone with its cut-outs", async () => {
    await addCutOut(5, 10);
    const expected = (await getRecord()).measurements;
    const measurements = await deleteMeasurement(context, { estimateId, measurementId: bedId });
    await restoreMeasurements(context, { estimateId, measurements });
    expect((await getRecord()).measurements).toEqual(expected);
  });

  test("does not stop the lines from following it after Undo", async () => {
    const measurements = await deleteMeasurement(context, { estimateId, measurementId: bedId });
    await restoreMeasurements(context, { estimateId, measurements });
    await resizeBed(30, 10);
    expect(await getQuantity()).toBe("300");
  });
});

test("an edging line keeps its length when its bed becomes a shape with no perimeter", async () => {
  const quantityRule = { kind: "length", measurementIds: [bedId] };
  const lineItems = [{ section: "lawn", description: "Edging", quantity: "60", unit: "ft", quantityRule }];
  await addLineItems(context, { estimateId, lineItems });
  const values = buildRectangleValues(20, 10, { method: "triangle" });
  await saveMeasurement(context, { estimateId, measurementId: bedId, values });
  expect((await getRecord()).lineItems.at(-1).quantity).toBe("60");
});
