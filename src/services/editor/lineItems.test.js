import { createEstimateSubject } from "../../../dev/testing/createEstimateSubject";
import { buildLineItem } from "../../../dev/testing/fixtures";
import { listLibraryItems, saveLibraryItem } from "../library/libraryItems";
import { adjustLibraryPrices, undoPriceAdjustment } from "../library/priceAdjustment";
import { duplicateLineItem, reorderLineItems, saveLineItem, saveLineItemToLibrary } from "./lineItems";

const NEW_OPTION = { id: null, name: "", isAccepted: true };
const MEASURED_LINE = { quantity: "2", unit: "cu yd", quantityRule: { kind: "volume" }, formulaNote: "working" };
const THREE_LINES = ["A", "B", "C"].map((description) => ({ description }));

const listDescriptions = ({ lineItems }) => lineItems.map((line) => line.description);
const listLibrary = (context) => listLibraryItems(context, { searchText: "", limit: 10 });

describe("saveLineItem", () => {
  test("updates the stored total", async () => {
    const { runEdit, getRecord, lineItemIds } = await createEstimateSubject();
    await runEdit(saveLineItem, { lineItemId: lineItemIds[0], fields: { quantity: "2.5", unitPriceCents: 16_33 } });
    expect((await getRecord()).estimate.totalCents).toBe(40_83);
  });

  test("removes the rule when a quantity is typed", async () => {
    const { runEdit, getRecord, lineItemIds } = await createEstimateSubject([MEASURED_LINE]);
    await runEdit(saveLineItem, { lineItemId: lineItemIds[0], fields: { quantity: "3" } });
    expect((await getRecord()).lineItems[0]).toMatchObject({ quantityRule: null, formulaNote: null });
  });

  test("keeps the rule when only the price changes", async () => {
    const { runEdit, getRecord, lineItemIds } = await createEstimateSubject([MEASURED_LINE]);
    await runEdit(saveLineItem, { lineItemId: lineItemIds[0], fields: { quantity: "2.00", unitPriceCents: 1 } });
    expect((await getRecord()).lineItems[0].quantityRule).toEqual(MEASURED_LINE.quantityRule);
  });

  test("leaves an option that starts unticked out of the total", async () => {
    const { runEdit, getRecord } = await createEstimateSubject();
    await runEdit(saveLineItem, { fields: buildLineItem(), option: { ...NEW_OPTION, isAccepted: false } });
    expect((await getRecord()).totals.totalCents).toBe(100_00);
  });

  test("names an option after its first line when a second one joins", async () => {
    const { runEdit, getRecord } = await createEstimateSubject([]);
    await runEdit(saveLineItem, { fields: buildLineItem({ description: "Patio" }), option: NEW_OPTION });
    await runEdit(saveLineItem, { fields: buildLineItem(), option: (await getRecord()).optionGroups[0] });
    expect((await getRecord()).optionGroups).toMatchObject([{ name: "Patio" }]);
  });

  test("refuses the line after the thousandth", async () => {
    const { runEdit } = await createEstimateSubject(Array(1000).fill({}));
    await expect(runEdit(saveLineItem, { fields: buildLineItem() })).rejects.toMatchObject({
      userMessage: expect.stringContaining("up to 1,000 lines"),
    });
  });

  test("adds nothing to the library when the line is refused", async () => {
    const { context, runEdit } = await createEstimateSubject();
    const fields = buildLineItem({ quantity: "2000000" });
    await expect(runEdit(saveLineItem, { fields, isSavedToLibrary: true })).rejects.toThrow("exceeds");
    expect(await listLibrary(context)).toEqual([]);
  });
});

test("a custom line is saved to the library with its price and cost", async () => {
  const { context, runEdit, lineItemIds } = await createEstimateSubject([
    { description: "Gate", unitCostCents: 40_00 },
  ]);
  await runEdit(saveLineItemToLibrary, { lineItemId: lineItemIds[0] });
  expect(await listLibrary(context)).toMatchObject([{ name: "Gate", priceCents: 100_00, costCents: 40_00 }]);
});

test("a material that is saved to the library is offered in the calculator", async () => {
  const { context, runEdit, lineItemIds } = await createEstimateSubject([{ description: "Red mulch", unit: "cu yd" }]);
  await runEdit(saveLineItemToLibrary, { lineItemId: lineItemIds[0] });
  expect(await listLibrary(context)).toMatchObject([{ material: "mulch" }]);
});

test("a cost that a line gives its library item leaves the item's price adjustment undoable", async () => {
  const { context, runEdit, lineItemIds } = await createEstimateSubject([
    { description: "Gate", libraryItemId: "gate" },
  ]);
  const item = { id: "gate", section: "bedPreparation", name: "Gate", pricingMode: "unit", unit: "each" };
  await saveLibraryItem(context, { ...item, costClass: "materials", priceCents: 100_00 });
  await adjustLibraryPrices(context, { percent: "10" });
  await runEdit(saveLineItem, { lineItemId: lineItemIds[0], fields: { unitCostCents: 40_00 } });
  await undoPriceAdjustment(context);
  expect(await listLibrary(context)).toMatchObject([{ priceCents: 100_00, costCents: 40_00 }]);
});

describe("duplicateLineItem", () => {
  test("puts the copy right below the line", async () => {
    const { runEdit, getRecord, lineItemIds } = await createEstimateSubject(THREE_LINES);
    await runEdit(duplicateLineItem, { lineItemId: lineItemIds[0] });
    expect(listDescriptions(await getRecord())).toEqual(["A", "A", "B", "C"]);
  });

  test("gives the copy of a lone optional line its own tick box", async () => {
    const { runEdit, getRecord } = await createEstimateSubject([]);
    const lineItemId = await runEdit(saveLineItem, { fields: buildLineItem(), option: NEW_OPTION });
    await runEdit(duplicateLineItem, { lineItemId });
    expect((await getRecord()).optionGroups).toHaveLength(2);
  });
});

describe("reorderLineItems", () => {
  test("leaves lines that are not listed where they are", async () => {
    const { runEdit, getRecord, lineItemIds } = await createEstimateSubject(THREE_LINES);
    const positions = [lineItemIds[2], lineItemIds[0]].map((id) => ({ id, section: "bedPreparation" }));
    await runEdit(reorderLineItems, { positions });
    expect(listDescriptions(await getRecord())).toEqual(["C", "B", "A"]);
  });

  test("moves a line to another section", async () => {
    const { runEdit, getRecord, lineItemIds } = await createEstimateSubject();
    await runEdit(reorderLineItems, { positions: [{ id: lineItemIds[0], section: "lawn" }] });
    expect((await getRecord()).lineItems[0].section).toBe("lawn");
  });
});
