import { createLibraryContext, listAllLibraryItems } from "../../../dev/testing/libraryFixtures";
import { getCalculatorItems } from "../measurements/getCalculatorItems";
import { applyLibraryImport, exportLibraryCsv, previewLibraryImport } from "./libraryCsv";

const PRICE_LIST = "section,name,unit,price\nLawn,Zoysia plugs,each,1.25\nLawn,Lime,lb,0.60";

async function previewText(context, text) {
  const uri = context.device.files.getCacheUri("prices.csv");
  await context.device.files.writeBytes(uri, new TextEncoder().encode(text));
  return previewLibraryImport(context, { uri });
}

async function importText(context, text) {
  await applyLibraryImport(context, { plan: await previewText(context, text) });
}

test("an exported file imports as unchanged", async () => {
  const context = await createLibraryContext();
  await exportLibraryCsv(context);
  const [[{ uri }]] = context.device.controls.getCalls("sharing.shareFile");
  expect(await previewLibraryImport(context, { uri })).toEqual({
    newItems: [],
    changedItems: [],
    unchangedItems: await listAllLibraryItems(context),
    errors: [],
  });
});

test("a preview changes nothing", async () => {
  const context = await createLibraryContext({ trades: [] });
  await previewText(context, PRICE_LIST);
  expect(await listAllLibraryItems(context)).toEqual([]);
});

test("importing a file twice adds nothing", async () => {
  const context = await createLibraryContext({ trades: [] });
  await importText(context, PRICE_LIST);
  await importText(context, PRICE_LIST);
  expect(await listAllLibraryItems(context)).toMatchObject([{ name: "Lime" }, { name: "Zoysia plugs" }]);
});

test("an imported name is stored as text", async () => {
  const context = await createLibraryContext({ trades: [] });
  await importText(context, `section,name,price\nLawn,"007'); DROP TABLE libraryItems; --",1\nLawn,007,1`);
  expect((await listAllLibraryItems(context)).map((item) => item.name)).toEqual([
    "007",
    "007'); DROP TABLE libraryItems; --",
  ]);
});

test("an import keeps the calculator material of an item that it reprices", async () => {
  const context = await createLibraryContext();
  await importText(context, "name,price\nHardwood mulch,50");
  expect(await listAllLibraryItems(context, { searchText: "hardwood" })).toMatchObject([
    { priceCents: 5000, material: "mulch" },
  ]);
});

test("a fault of the whole file is reported with its cause", async () => {
  await expect(previewText(await createLibraryContext({ trades: [] }), "")).rejects.toMatchObject({
    userMessage: "This file is empty.",
  });
});

test("the calculator offers an imported material", async () => {
  const context = await createLibraryContext({ trades: [] });
  await importText(context, "section,name,unit,price\nBed Prep,Our black mulch,cubic yards,52");
  const { materialItems } = await getCalculatorItems(context, { material: "mulch", unitSystem: "imperial" });
  expect(materialItems[0]).toMatchObject({ name: "Our black mulch", priceCents: 52_00 });
});
