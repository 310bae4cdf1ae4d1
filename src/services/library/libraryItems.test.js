import { createLibraryContext, getSeededItem, listAllLibraryItems } from "../../../dev/testing/libraryFixtures";
import { listLibraryItemsForMaterial, saveLibraryItem } from "./libraryItems";

let context;
beforeEach(async () => {
  context = await createLibraryContext({ isPriced: false });
});

const listNames = async (filter) => (await listAllLibraryItems(context, filter)).map((item) => item.name);

async function setPrice(key, priceCents) {
  await saveLibraryItem(context, { id: (await getSeededItem(context, key)).id, priceCents });
}

test("search matches words in any order and case", async () => {
  expect(await listNames({ searchText: "MULCH hard" })).toEqual(["Hardwood mulch"]);
});

test("search treats a percent sign as text", async () => {
  expect(await listNames({ searchText: "%" })).toEqual([]);
});

test("the section filter leaves out other sections", async () => {
  const items = await listAllLibraryItems(context, { section: "cleanup" });

  expect(new Set(items.map((item) => item.section))).toEqual(new Set(["cleanup"]));
});

test("a price of zero counts as a price", async () => {
  await setPrice("hardwood-mulch", 0);
  expect(await listNames({ searchText: "hardwood", isUnpricedOnly: true })).toEqual([]);
});

test("pot sizes are ordered by value", async () => {
  const tree = await getSeededItem(context, "shade-tree");
  await saveLibraryItem(context, { ...tree, id: "small-tree", potSize: "#7" });
  const items = await listAllLibraryItems(context, { searchText: "shade tree" });
  expect(items.map((item) => item.potSize)).toEqual(["#7", "#25"]);
});

test("saving a price keeps the item's other fields", async () => {
  const item = await getSeededItem(context, "compost");
  await setPrice("compost", 5200);
  expect(await getSeededItem(context, "compost")).toEqual({ ...item, priceCents: 5200 });
});

test("priced items are offered first for a material", async () => {
  await setPrice("pine-bark", 5800);
  const [firstItem] = await listLibraryItemsForMaterial(context, { material: "mulch", unit: "cu yd" });
  expect(firstItem.name).toBe("Pine bark nuggets");
});

test("an item priced per cu yd is not offered for m³", async () => {
  expect(await listLibraryItemsForMaterial(context, { material: "mulch", unit: "m³" })).toEqual([]);
});
