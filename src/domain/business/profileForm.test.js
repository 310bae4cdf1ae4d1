import { getRegionalChanges, INITIAL_SETUP_VALUES, setupSchema } from "./profileForm";

const MINIMAL_VALUES = { ...INITIAL_SETUP_VALUES, name: "Evergreen Yard Co.", trades: ["planting"] };

test("Setup requires only the name and a trade", () => {
  const { error } = setupSchema.safeParse(INITIAL_SETUP_VALUES);
  expect(error.issues.map((issue) => issue.path[0])).toEqual(["name", "trades"]);
});

test("a blank deposit is zero", () => {
  expect(setupSchema.parse(MINIMAL_VALUES).depositPercent).toBe("0");
});

test("a blank invoice title is Invoice", () => {
  expect(setupSchema.parse({ ...MINIMAL_VALUES, invoiceTitle: " " }).invoiceTitle).toBe("Invoice");
});

test("changing to AUD selects Tax Invoice, A4 and metres", () => {
  expect(getRegionalChanges(MINIMAL_VALUES, "USD", "AUD")).toEqual({
    invoiceTitle: "Tax Invoice",
    paperSize: "a4",
    unitSystem: "metric",
  });
});

test("changing currency keeps a custom invoice title", () => {
  expect(getRegionalChanges({ ...MINIMAL_VALUES, invoiceTitle: "Bill" }, "USD", "AUD")).not.toHaveProperty(
    "invoiceTitle",
  );
});

test("changing to CAD keeps the chosen units", () => {
  expect(getRegionalChanges({ ...MINIMAL_VALUES, unitSystem: "metric" }, "USD", "CAD")).not.toHaveProperty(
    "unitSystem",
  );
});
