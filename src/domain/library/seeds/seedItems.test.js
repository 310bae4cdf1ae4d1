import { UNITS } from "../../units";
import { getLibrarySortKey } from "../libraryOrder";
import { TRADES } from "../trades";
import { getSeedItem, listSeedItems } from "./seedItems";

const listAllSeedItems = (unitSystem) => TRADES.flatMap((trade) => listSeedItems(trade, unitSystem));

describe.each([
  ["imperial", "metric"],
  ["metric", "imperial"],
])("%s seed items", (unitSystem, otherUnitSystem) => {
  const items = listAllSeedItems(unitSystem);

  test("number at least 100", () => {
    expect(items.length).toBeGreaterThanOrEqual(100);
  });

  test("have no prices", () => {
    expect(items.filter((item) => item.priceCents !== null)).toEqual([]);
  });

  test("have unique ids", () => {
    expect(new Set(items.map((item) => item.id)).size).toBe(items.length);
  });

  test("have distinct names within a section", () => {
    expect(new Set(items.map(getLibrarySortKey)).size).toBe(items.length);
  });

  test("use no unit of the other system", () => {
    expect(items.filter((item) => Object.values(UNITS[otherUnitSystem]).includes(item.unit))).toEqual([]);
  });
});

test.each([
  ...["mowing", "hedge trimming", "aeration", "dethatching", "bed", "mulch", "sod", "seed", "patio", "retaining wall"],
  ...["walkway", "sprinkler", "valve", "drip line", "seasonal cleanup", "shrub removal", "stump grinding"],
])("the seed items cover %s", (service) => {
  expect(listAllSeedItems("imperial").some((item) => item.name.toLowerCase().includes(service))).toBe(true);
});

test("an item priced by volume has a different id in each unit system", () => {
  expect(getSeedItem("compost", "imperial").id).not.toBe(getSeedItem("compost", "metric").id);
});

test("plants take US or Australian pot sizes", () => {
  expect(["imperial", "metric"].map((unitSystem) => getSeedItem("perennial", unitSystem).potSize)).toEqual([
    "#1",
    "140 mm",
  ]);
});
