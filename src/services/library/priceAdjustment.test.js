import { createTestEstimate } from "../../../dev/testing/fixtures";
import { createLibraryContext, getSeededItem, listAllLibraryItems } from "../../../dev/testing/libraryFixtures";
import { createLineItemFromLibraryItem } from "../../domain/library/libraryItem";
import { MAX_AMOUNT_CENTS } from "../../domain/limits";
import { getEstimateRecord } from "../estimates/getEstimateRecord";
import { getLibrarySummary } from "./getLibrarySummary";
import { saveLibraryItem } from "./libraryItems";
import { adjustLibraryPrices, keepPriceAdjustment, undoPriceAdjustment } from "./priceAdjustment";

let context;
beforeEach(async () => {
  context = await createLibraryContext();
});

const getMulchPrice = async () => (await getSeededItem(context, "hardwood-mulch")).priceCents;

async function setMulchPrice(priceCents) {
  await saveLibraryItem(context, { id: (await getSeededItem(context, "hardwood-mulch")).id, priceCents });
}

test.each([
  [85, "10", 94],
  [1005, "-10", 905],
  [null, "10", null],
])("%p cents adjusted by %s percent is %p", async (priceCents, percent, expectedCents) => {
  await setMulchPrice(priceCents);
  await adjustLibraryPrices(context, { percent });
  expect(await getMulchPrice()).toBe(expectedCents);
});

test("undo restores the exact earlier prices", async () => {
  const originalItems = await listAllLibraryItems(context);
  await adjustLibraryPrices(context, { percent: "7.125" });
  await undoPriceAdjustment(context);
  expect(await listAllLibraryItems(context)).toEqual(originalItems);
});

test("undo leaves an item edited since the adjustment", async () => {
  await adjustLibraryPrices(context, { percent: "10" });
  await setMulchPrice(6000);
  await undoPriceAdjustment(context);
  expect(await getMulchPrice()).toBe(6000);
});

test("saving an item unchanged keeps it in the undo point", async () => {
  await adjustLibraryPrices(context, { percent: "10" });
  await setMulchPrice(5280);
  await undoPriceAdjustment(context);
  expect(await getMulchPrice()).toBe(4800);
});

test("a second adjustment replaces the undo point", async () => {
  await adjustLibraryPrices(context, { percent: "10" });
  await adjustLibraryPrices(context, { percent: "50" });
  await undoPriceAdjustment(context);
  expect(await getMulchPrice()).toBe(5280);
});

test("the summary offers to undo an adjustment", async () => {
  await adjustLibraryPrices(context, { percent: "-5" });

  expect((await getLibrarySummary(context)).undoablePercent).toBe("-5");
});

test("an adjustment that was kept cannot be undone", async () => {
  await adjustLibraryPrices(context, { percent: "-5" });
  await keepPriceAdjustment(context);

  expect((await getLibrarySummary(context)).undoablePercent).toBeNull();
});

test("an existing estimate keeps its prices", async () => {
  const lineItem = createLineItemFromLibraryItem(await getSeededItem(context, "hardwood-mulch"), "1");
  const estimateId = await createTestEstimate(context, { lineItems: [lineItem] });
  await adjustLibraryPrices(context, { percent: "10" });
  expect((await getEstimateRecord(context, { estimateId })).totals.totalCents).toBe(4800);
});

test("an adjustment past the amount limit is refused", async () => {
  await setMulchPrice(MAX_AMOUNT_CENTS);
  await expect(adjustLibraryPrices(context, { percent: "1" })).rejects.toMatchObject({
    userMessage: expect.stringMatching(/No prices were changed/),
  });
});
