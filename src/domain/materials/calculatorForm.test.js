import { buildRectangle } from "../../../dev/testing/measurementFixtures";
import { getSeedItem } from "../library/seeds/seedItems";
import { createCalculatedLineItem } from "./calculatedLineItems";
import { createCalculatorDefaults, createCalculatorSchema } from "./calculatorForm";
import { MATERIALS } from "./materials";

const RECORD = {
  estimate: { unitSystem: "imperial" },
  business: { sodWastePercent: "5", paverWastePercent: "10", materialDefaults: {}, trades: ["bedsAndMulch"] },
  measurements: [buildRectangle("bed", 20, 10)],
};

function parseForm(material, overrides = {}) {
  return createCalculatorSchema(material, RECORD).safeParse({ ...createCalculatorDefaults(RECORD), ...overrides });
}

test.each(Object.keys(MATERIALS))("the defaults for %s give a rule", (material) => {
  const wallSelection = { measurementIds: [], length: "19" };
  expect(parseForm(material, { wallSelection }).data.kind).toBe(MATERIALS[material].kind);
});

test("a lawn care business starts on sod", () => {
  const business = { ...RECORD.business, trades: ["lawnCare"] };
  expect(createCalculatorDefaults({ ...RECORD, business }).material).toBe("sod");
});

test("waste starts at the owner's percentage for the material", () => {
  expect(parseForm("pavers").data.wastePercent).toBe("10");
});

test("an area material needs an area", () => {
  expect(parseForm("mulch", { selection: { measurementIds: [] } }).error.issues[0].message).toBe("Choose an area");
});

test("the prefilled edging length has no adjustment", () => {
  expect(parseForm("edging").data).toEqual({ kind: "length", measurementIds: ["bed"] });
});

test("a changed edging length is kept as a difference from the perimeter", () => {
  const selection = { measurementIds: ["bed"], length: "40" };
  expect(parseForm("edging", { selection }).data.lengthAdjustment).toBe("-20");
});

test("a wall does not start on a bed's edge", () => {
  expect(createCalculatorDefaults(RECORD).wallSelection).toEqual({ measurementIds: [], length: "" });
});

test("labor is priced on the area without waste", () => {
  const lineItem = createCalculatedLineItem(parseForm("sod").data, getSeedItem("lay-sod", "imperial"), RECORD);
  expect(lineItem.quantity).toBe("200");
});

test("gravel priced by the ton is ordered by weight", () => {
  const libraryItem = { ...getSeedItem("pea-gravel", "imperial"), unit: "ton" };
  expect(createCalculatedLineItem(parseForm("gravel").data, libraryItem, RECORD)).toMatchObject({
    quantity: "2.75",
    quantityRule: { kind: "weight", density: "1.4" },
  });
});
