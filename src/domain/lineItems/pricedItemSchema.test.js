import { createPricedItemSchema, createQuantityField, toPricedItemFormValues } from "./pricedItemSchema";

const schema = createPricedItemSchema({ quantity: createQuantityField() });
const parseValues = (values) => schema.safeParse({ ...toPricedItemFormValues({ description: "Mulch" }), ...values });

test("a blank price is unpriced", () => {
  expect(parseValues({ unitPriceCents: "" }).data.unitPriceCents).toBeNull();
});

test("a price of zero is a price", () => {
  expect(parseValues({ unitPriceCents: "0" }).data.unitPriceCents).toBe(0);
});

test("pricing by the hour sets the unit and drops a pot size", () => {
  expect(parseValues({ pricingMode: "hour", unit: "sq ft", potSize: "#3" }).data).toMatchObject({
    unit: "hr",
    potSize: null,
  });
});

test.each([
  ["description", { description: "  " }, "Enter what this is"],
  ["quantity", { quantity: "0" }, "Enter a quantity above zero"],
  ["quantity", { quantity: "1.00001" }, "Use at most four decimals"],
  ["unit", { unit: "" }, "Enter a unit, like bag or load"],
  ["potSize", { pricingMode: "potSize" }, "Enter a pot size"],
  ["unitPriceCents", { quantity: "2", unitPriceCents: "50,000,000.01" }, "A line can come to $100,000,000.00 at most"],
])("a bad %s gets its own message: %j", (name, values, message) => {
  expect(parseValues(values).error.issues).toMatchObject([{ path: [name], message }]);
});

test("a stored item parses back from its form values unchanged", () => {
  const item = {
    description: "Boxwood",
    section: "planting",
    pricingMode: "potSize",
    unit: "each",
    potSize: "#3",
    quantity: "2.125",
    unitPriceCents: 1250_05,
    unitCostCents: null,
    costClass: "materials",
  };
  expect(schema.parse(toPricedItemFormValues(item))).toEqual(item);
});
