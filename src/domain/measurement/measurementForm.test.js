import { buildRectangle } from "../../../dev/testing/measurementFixtures";
import { createMeasurementSchema, previewMeasurement, toMeasurementFormValues } from "./measurementForm";

const buildFormValues = (overrides) => ({ ...toMeasurementFormValues({ method: "rectangle" }), ...overrides });

function getMessage(overrides, unitSystem = "imperial") {
  const values = buildFormValues({ dimensionA: "20", dimensionB: "10", ...overrides });
  return createMeasurementSchema(values.method, unitSystem).safeParse(values).error?.issues[0].message;
}

test("feet and inches are accepted", () => {
  const values = buildFormValues({ dimensionA: `12' 6"`, dimensionB: "10 ft" });
  expect(previewMeasurement(values, "imperial").area).toBe("125");
});

test("there is no preview until every dimension is valid", () => {
  expect(previewMeasurement(buildFormValues({ dimensionA: "20" }), "imperial")).toBeNull();
});

test("a zero dimension is refused by name", () => {
  expect(getMessage({ dimensionB: "0" })).toBe("Enter a width above zero");
});

test("a dimension above the limit is refused", () => {
  expect(getMessage({ dimensionA: "30481" }, "metric")).toBe("Enter 30,480 m or less");
});

test("text left in another shape's field is ignored", () => {
  expect(getMessage({ method: "circle", dimensionB: "wide" })).toBeUndefined();
});

test("a saved length in inches is edited as it was typed", () => {
  expect(toMeasurementFormValues(buildRectangle("bed", "12.583333333333", 10)).dimensionA).toBe(`12' 7"`);
});
