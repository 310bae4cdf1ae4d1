import { createTestEstimate } from "../../../dev/testing/fixtures";
import { createLibraryContext, getSeededItem } from "../../../dev/testing/libraryFixtures";
import { createCalculatedLineItem } from "../../domain/materials/calculatedLineItems";
import { addLineItems } from "../estimates/addLineItems";
import { getEstimateRecord } from "../estimates/getEstimateRecord";
import { saveMeasurement } from "../measurements/saveMeasurement";
import { saveLineItem } from "./lineItems";

const ITEM_KEYS = ["hardwood-mulch", "spread-mulch", "pea-gravel"];
const RECTANGLE = { method: "rectangle", dimensionA: "20", dimensionB: "10" };

let context;
let estimateId;

const getRecord = () => getEstimateRecord(context, { estimateId });
const getLibraryMulch = () => getSeededItem(context, "hardwood-mulch");

async function saveMulchLine(fields, params) {
  const [{ id: lineItemId }] = (await getRecord()).lineItems;
  await saveLineItem(context, { estimateId, lineItemId, fields, ...params });
  return (await getRecord()).lineItems;
}

beforeEach(async () => {
  context = await createLibraryContext({ trades: ["bedsAndMulch"], isPriced: false });
  estimateId = await createTestEstimate(context, { lineItems: [] });
  const measurementIds = [await saveMeasurement(context, { estimateId, values: RECTANGLE })];
  const rule = { kind: "volume", depth: "3", compactionPercent: "0", measurementIds };
  const record = await getRecord();
  const items = await Promise.all(ITEM_KEYS.map((key) => getSeededItem(context, key)));
  const lineItems = items.map((item) => createCalculatedLineItem(rule, item, record));
  await addLineItems(context, { estimateId, lineItems });
});

describe("a line from the library", () => {
  test("gives its price and cost to an item that has none", async () => {
    await saveMulchLine({ unitPriceCents: 48_00, unitCostCents: 29_00 });
    expect(await getLibraryMulch()).toMatchObject({ priceCents: 48_00, costCents: 29_00 });
  });

  test("never overwrites the item's price", async () => {
    await saveMulchLine({ unitPriceCents: 48_00 });
    await saveMulchLine({ unitPriceCents: 40_00 });
    expect((await getLibraryMulch()).priceCents).toBe(48_00);
  });

  test.each([{ description: "Playground chips" }, { unit: "bag" }])("changed to %j prices no item", async (fields) => {
    await saveMulchLine({ ...fields, unitPriceCents: 6_00 });
    expect((await getLibraryMulch()).priceCents).toBeNull();
  });
});

describe("a new depth", () => {
  test("recalculates the line and keeps its rule", async () => {
    const [mulch] = await saveMulchLine({ quantity: "2.5" }, { settingValue: "4" });
    expect(mulch).toMatchObject({ quantityRule: { depth: "4" }, formulaNote: expect.stringContaining("× 4 in") });
  });

  test("recalculates the labor for it, but not another material", async () => {
    const lineItems = await saveMulchLine({}, { settingValue: "4" });
    expect(lineItems.map(({ quantity }) => quantity)).toEqual(["2.5", "2.5", "2"]);
  });
});
