import { buildMeasurement, buildRectangle } from "../../../dev/testing/measurementFixtures";
import { describeMeasurement, describeRuleMeasurements, WALK_DISCLAIMER } from "./describeMeasurement";

const lawn = buildRectangle("Lawn", 80, 50);
const pool = buildRectangle("Pool", 36, 20, { parentMeasurementId: "Lawn" });
const describeValues = (values) => describeMeasurement(buildMeasurement("Bed", values), []);

test.each([
  [{ method: "rectangle", dimensionA: "20", dimensionB: "10" }, "200", "20 × 10 ft · 60 ft edge"],
  [{ method: "triangle", dimensionA: "20", dimensionB: "10" }, "100", "Triangle, 20 × 10 ft"],
  [{ method: "circle", dimensionA: "5" }, "78.5", "5 ft radius · 31.4 ft edge"],
  [
    { method: "trapezoid", dimensionA: "8", dimensionB: "12", dimensionC: "5" },
    "50",
    "8 ft and 12 ft sides, 5 ft apart",
  ],
  [{ method: "direct", dimensionA: "1200", perimeter: "150" }, "1,200", "Known area · 150 ft edge"],
  [{ method: "length", dimensionA: "19" }, "19", "Length"],
])("%j measures %s", (values, value, detail) => {
  expect(describeValues(values)).toMatchObject({ value, detail });
});

test("typed inches are shown as inches", () => {
  expect(describeValues({ method: "rectangle", dimensionA: "12.333333333333", dimensionB: "30" })).toMatchObject({
    value: "370",
    detail: `12' 4" × 30' · 84.7 ft edge`,
  });
});

test("a cut-out is negative and names its parent", () => {
  expect(describeMeasurement(pool, [lawn, pool])).toMatchObject({
    value: "−720",
    detail: "Cut out of Lawn · 36 × 20 ft",
  });
});

test("an area with cut-outs states its net area", () => {
  expect(describeMeasurement(lawn, [lawn, pool]).netNote).toBe("3,280 sq ft after cut-outs");
});

test("a walk carries its band and the disclaimer", () => {
  expect(describeValues({ method: "walk", area: "12400", perimeter: "452", plusMinusArea: "4520" })).toMatchObject({
    detail: "Walked · ± 4,520 sq ft",
    disclaimer: WALK_DISCLAIMER,
  });
});

test("a rule names its measurements by number", () => {
  expect(describeRuleMeasurements({ measurementIds: ["Pool", "Lawn"] }, [lawn, pool])).toBe("areas 1, 2");
});
