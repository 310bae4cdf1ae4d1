import * as fc from "fast-check";

import { MAX_AMOUNT_CENTS } from "../../limits";
import { SECTIONS } from "../../sections";
import { getSeedItem } from "../seeds/seedItems";
import { TRADES } from "../trades";
import { parseLibraryCsv } from "./parseLibraryCsv";
import { planLibraryImport } from "./planLibraryImport";
import { serializeLibraryCsv } from "./serializeLibraryCsv";

const MULCH = { ...getSeedItem("hardwood-mulch", "imperial"), priceCents: 4800 };
const HEADER = "id,section,name,unit,price";

const planText = (text, libraryItems) =>
  planLibraryImport(parseLibraryCsv(new TextEncoder().encode(text)), libraryItems);
const planRows = (rows, libraryItems = [MULCH]) => planText([HEADER, ...rows].join("\n"), libraryItems);

describe("planLibraryImport", () => {
  test("updates the item with a known id", () => {
    expect(planRows([`${MULCH.id},,Bark mulch,,52`]).changedItems).toEqual([
      { item: MULCH, changes: { name: "Bark mulch", priceCents: 5200 } },
    ]);
  });

  test("creates an item with an unknown id", () => {
    expect(planRows(["sku-7,Lawn,Sod,sq ft,1"]).newItems).toMatchObject([{ id: "sku-7", name: "Sod" }]);
  });

  test("finds a row with no id by its section, name and unit", () => {
    expect(planRows([",Bed Preparation,Hardwood mulch,CU YD,48"]).unchangedItems).toEqual([MULCH]);
  });

  test("finds a name typed with another case, spacing or apostrophe", () => {
    const item = { ...MULCH, name: "Bob's mulch" };
    expect(planRows([",Bed Preparation,bob’s\u00A0 Mulch,cu yd,48"], [item]).unchangedItems).toEqual([item]);
  });

  test("treats the same name in another unit as a new item", () => {
    expect(planRows([",Bed Preparation,Hardwood mulch,m3,63"]).newItems).toMatchObject([{ unit: "m³" }]);
  });

  test("leaves the price as it is when the cell is blank", () => {
    expect(planRows([`${MULCH.id},,Hardwood mulch,,`]).unchangedItems).toEqual([MULCH]);
  });

  test("classes a new hourly item as labor", () => {
    expect(planRows([",Lawn,Raking,hr,50"]).newItems).toMatchObject([{ pricingMode: "hour", costClass: "labor" }]);
  });

  test("skips a second row for the same item", () => {
    expect(planRows([",Lawn,Sod,each,1", ",Lawn,sod,each,2"]).errors).toEqual([
      { lineNumber: 3, message: "This is the same item as line 2." },
    ]);
  });

  test("skips a new item that has no section", () => {
    expect(planRows([",,Sod,each,1"]).errors[0].message).toMatch(/needs a section/);
  });

  test("skips a row that could be either of two items", () => {
    const baggedMulch = { ...MULCH, id: "bagged", unit: "bag" };
    expect(planRows([",,Hardwood mulch,,5"], [MULCH, baggedMulch]).errors[0].message).toMatch(/More than one item/);
  });
});

describe("serializeLibraryCsv", () => {
  const getHeader = (items) => serializeLibraryCsv(items).slice(1).split("\r\n")[0];

  test("writes nine columns when no item has a cost", () => {
    expect(getHeader([MULCH])).toBe("id,section,trade,name,pricingMode,unit,potSize,price,costClass");
  });

  test("adds the cost column when an item has one", () => {
    expect(getHeader([{ ...MULCH, costCents: 2900 }])).toMatch(/,costClass,cost$/);
  });
});

describe("export followed by import", () => {
  const csvSyntax = fc.constantFrom(..."=+-@'\",;\t\r\n 5a\uFEFF");
  const anyText = fc
    .oneof(fc.string({ unit: "binary" }), fc.string({ unit: csvSyntax }))
    .filter((text) => text.trim() !== "");
  const amount = fc.option(fc.integer({ min: 0, max: MAX_AMOUNT_CENTS }));
  const createLibrary = (text) =>
    fc.uniqueArray(
      fc.record({
        id: fc.uuid(),
        section: fc.constantFrom(...SECTIONS),
        trade: fc.option(fc.oneof(fc.constantFrom(...TRADES), text)),
        name: text,
        pricingMode: fc.constantFrom("unit", "hour", "potSize"),
        unit: text,
        potSize: fc.option(text),
        priceCents: amount,
        costCents: amount,
        costClass: fc.constantFrom("materials", "labor"),
      }),
      { minLength: 1, selector: (item) => item.id },
    );

  test("changes nothing, for any text", () => {
    const property = fc.property(createLibrary(anyText), (items) => {
      const expectedPlan = { newItems: [], changedItems: [], unchangedItems: items, errors: [] };
      expect(planText(serializeLibraryCsv(items), items)).toEqual(expectedPlan);
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });

  test("gives an empty library the same names and prices", () => {
    const typedText = anyText.map((text) => text.replaceAll("\r", "\n").trim());
    const property = fc.property(createLibrary(typedText), (items) => {
      const expectedItems = items.map(({ id, name, priceCents, costCents }) => ({ id, name, priceCents, costCents }));
      expect(planText(serializeLibraryCsv(items), []).newItems).toMatchObject(expectedItems);
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});
