import { createLibraryContext, getSeededItem, listAllLibraryItems } from "../../../dev/testing/libraryFixtures";
import { listJobTemplates } from "../jobTemplates/jobTemplates";
import { deleteLibraryItem, saveLibraryItem } from "./libraryItems";
import { addTrades, seedLibrary } from "./seedLibrary";

const createBedsContext = () => createLibraryContext({ trades: ["bedsAndMulch"], isPriced: false });

function switchToMetric(context) {
  return context.database.runTransaction((handle) => seedLibrary(handle, { unitSystem: "metric" }));
}

test("adds the items of the chosen trades only", async () => {
  const items = await listAllLibraryItems(await createBedsContext());
  expect(new Set(items.map((item) => item.trade))).toEqual(new Set(["bedsAndMulch"]));
});

test("adds a later trade's templates beside the earlier ones", async () => {
  const context = await createBedsContext();
  await addTrades(context, { trades: ["irrigation"] });
  const templates = await listJobTemplates(context, { unitSystem: "imperial" });
  expect(templates.map((template) => template.name)).toEqual(["Mulch bed", "Gravel area", "Drip zone"]);
});

test("does not bring back a deleted item when the trade is seeded again", async () => {
  const context = await createBedsContext();
  await deleteLibraryItem(context, { libraryItemId: (await getSeededItem(context, "compost")).id });
  await addTrades(context, { trades: ["bedsAndMulch"] });
  expect(await getSeededItem(context, "compost")).toBeNull();
});

test("a change of units keeps a priced item in its unit and adds an unpriced one", async () => {
  const context = await createBedsContext();
  await saveLibraryItem(context, { id: (await getSeededItem(context, "hardwood-mulch")).id, priceCents: 4800 });
  await switchToMetric(context);
  const items = await listAllLibraryItems(context, { searchText: "hardwood" });
  expect(Object.fromEntries(items.map((item) => [item.unit, item.priceCents]))).toEqual({ "cu yd": 4800, "m³": null });
});

test("a change of units replaces the items that were never priced", async () => {
  const context = await createBedsContext();
  await switchToMetric(context);
  expect(await listAllLibraryItems(context, { searchText: "hardwood" })).toMatchObject([{ unit: "m³" }]);
});
