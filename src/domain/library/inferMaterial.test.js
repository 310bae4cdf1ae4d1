import { inferMaterial } from "./inferMaterial";
import { listSeedItems } from "./seeds/seedItems";
import { TRADES } from "./trades";

test.each(["imperial", "metric"])("every %s seed item that is imported gets its material back", (unitSystem) => {
  const items = TRADES.flatMap((trade) => listSeedItems(trade, unitSystem));
  const listMaterials = (getMaterial) => items.map((item) => `${item.name}: ${getMaterial(item)}`);
  expect(listMaterials(inferMaterial)).toEqual(listMaterials((item) => item.material));
});

test.each([
  ["a material priced by the ton", { name: "River rock", unit: "ton" }, "gravel"],
  ["a unit that the calculator does not give", { name: "Cedar mulch", unit: "bag" }, null],
  ["labor", { name: "Spread mulch", unit: "cu yd", costClass: "labor" }, null],
])("%s, %j, has the material %p", (_description, item, expectedMaterial) => {
  expect(inferMaterial({ costClass: "materials", potSize: null, ...item })).toBe(expectedMaterial);
});
