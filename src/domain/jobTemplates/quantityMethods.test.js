import { getSeedItem } from "../library/seeds/seedItems";
import { createTemplateLineSchema, describeTemplateLine, listQuantityMethods } from "./quantityMethods";

const listMethodValues = (unit) => listQuantityMethods(unit, "imperial").map((method) => method.value);

function buildLine(itemKey, methodValue, typedValues) {
  const line = { libraryItem: getSeedItem(itemKey, "imperial"), quantityRule: null, quantity: "1" };
  const method = listQuantityMethods(line.libraryItem.unit, "imperial").find(({ value }) => value === methodValue);
  return createTemplateLineSchema(line, method, "imperial").parse(typedValues);
}

test("an item priced by volume is offered the volume method", () => {
  expect(listMethodValues("cu yd")).toEqual(["volume", "fixed"]);
});

test("an item priced in the other unit system can only have a fixed quantity", () => {
  expect(listMethodValues("m³")).toEqual(["fixed"]);
});

test("hours derived from an area round up to a quarter", () => {
  expect(buildLine("hand-weeding", "derived-area", { amountPerUnit: "250" }).quantityRule).toEqual({
    kind: "area",
    derived: { unit: "hr", amountPerUnit: "250", step: "0.25" },
  });
});

test("a line's description leaves out blank parameters", () => {
  const line = buildLine("compost", "volume", { depth: "2", compactionPercent: "" });
  expect(describeTemplateLine(line, "imperial")).toBe("Area × depth · Depth 2 in");
});
