import { buildMeasurement, buildRectangle } from "../../../dev/testing/measurementFixtures";
import { evaluateQuantityRule, getQuantityRuleUnit } from "./quantityRules";

const MEASUREMENTS = [
  buildRectangle("bed", 20, 10),
  buildRectangle("border", 10, 3),
  buildMeasurement("ring", { method: "circle", dimensionA: "5" }),
  buildRectangle("lawn", 80, 50),
  buildRectangle("pool", 36, 20, { parentMeasurementId: "lawn" }),
  buildRectangle("drive", 50, 12, { parentMeasurementId: "lawn" }),
  buildMeasurement("wall", { method: "length", dimensionA: "19" }),
  buildMeasurement("field", { method: "walk", area: "12400", perimeter: "452" }),
];

const evaluateRule = (rule, unitSystem = "imperial") => evaluateQuantityRule(rule, MEASUREMENTS, unitSystem);

test("several areas are added and rounded once", () => {
  expect(evaluateRule({ kind: "volume", measurementIds: ["bed", "border", "ring"], depth: "3" }).quantity).toBe("3");
});

test("cut-outs are subtracted before waste is added", () => {
  expect(evaluateRule({ kind: "coverage", measurementIds: ["lawn"], wastePercent: "5" }).quantity).toBe("2814");
});

test("the working subtracts each cut-out", () => {
  expect(evaluateRule({ kind: "area", measurementIds: ["lawn"] }).formulaNote).toBe("4,000 − 720 − 600 = 2,680 sq ft");
});

test("an area rule gives the net area without waste", () => {
  expect(evaluateRule({ kind: "area", measurementIds: ["lawn"] }).quantity).toBe("2680");
});

test("a chosen cut-out counts as its own area", () => {
  expect(evaluateRule({ kind: "area", measurementIds: ["pool"] }).quantity).toBe("720");
});

test("a length rule adds perimeters and plain lengths", () => {
  expect(evaluateRule({ kind: "length", measurementIds: ["bed", "wall"] }).quantity).toBe("79");
});

test("a length adjustment appears in the working", () => {
  expect(evaluateRule({ kind: "length", measurementIds: ["bed"], lengthAdjustment: "-20" }).formulaNote).toBe(
    "60 − 20 = 40 ft",
  );
});

test("a length adjustment never makes a quantity negative", () => {
  expect(evaluateRule({ kind: "length", measurementIds: ["bed"], lengthAdjustment: "-70" }).quantity).toBe("0");
});

test("hours are derived from the base quantity and rounded up to their step", () => {
  const derived = { unit: "hr", amountPerUnit: "1.5", step: "0.25" };
  expect(evaluateRule({ kind: "volume", measurementIds: ["bed"], depth: "3", derived })).toMatchObject({
    quantity: "1.5",
    unit: "hr",
  });
});

test("the working counts loads in the plural", () => {
  const derived = { unit: "load", amountPerUnit: "1.6", step: "1" };
  const { formulaNote } = evaluateRule({ kind: "volume", measurementIds: ["bed"], depth: "3", derived });
  expect(formulaNote).toMatch(/= 1\.25 loads\. Rounded up to 2 loads$/);
});

test("a measurement in feet is converted for a metric estimate", () => {
  expect(evaluateRule({ kind: "area", measurementIds: ["bed"] }, "metric")).toMatchObject({
    quantity: "18.58",
    unit: "m²",
  });
});

test("the working of a walked area says that it is not a survey", () => {
  expect(evaluateRule({ kind: "area", measurementIds: ["field"] }).formulaNote).toContain("not a survey");
});

test("a rule with a deleted measurement has no result", () => {
  expect(evaluateRule({ kind: "area", measurementIds: ["bed", "deleted"] })).toBeNull();
});

test.each([
  ["volume", "m³"],
  ["weight", "tonne"],
  ["plants", "each"],
])("a metric %s rule is in %s", (kind, expected) => {
  expect(getQuantityRuleUnit({ kind }, "metric")).toBe(expected);
});
