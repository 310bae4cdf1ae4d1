import { createTestContext } from "../../../dev/testing/createTestContext";
import { saveLibraryItem } from "../library/libraryItems";
import { getCalculatorItems } from "./getCalculatorItems";

const GRAVEL = { section: "hardscape", pricingMode: "unit", costClass: "materials", material: "gravel" };

async function listGravelItems(libraryItems, unitSystem) {
  const context = await createTestContext();
  for (const item of libraryItems) await saveLibraryItem(context, { ...GRAVEL, ...item });
  return (await getCalculatorItems(context, { material: "gravel", unitSystem })).materialItems;
}

test("a row priced per cu yd is not offered for a metric quantity", async () => {
  const items = await listGravelItems([{ name: "Pea gravel", unit: "cu yd", priceCents: 60_00 }], "metric");
  expect(items).toMatchObject([{ id: null, name: "Gravel", unit: "m³", priceCents: null }]);
});

test("a priced row by the ton comes before an unpriced row by volume", async () => {
  const libraryItems = [
    { name: "Pea gravel", unit: "cu yd" },
    { name: "Road base", unit: "ton", priceCents: 40_00 },
  ];
  expect(await listGravelItems(libraryItems, "imperial")).toMatchObject([
    { name: "Road base" },
    { name: "Pea gravel" },
  ]);
});
