import {
  createDecimalField,
  createEmailField,
  createIntegerField,
  createLengthField,
  createMoneyField,
  createPercentField,
} from "./fields";

function getErrorMessage(field, text) {
  return field.safeParse(text).error.issues[0].message;
}

test("a blank optional amount parses to null", () => {
  expect(createMoneyField({ isOptional: true }).parse(" ")).toBeNull();
});

test("an amount above the limit states the limit", () => {
  expect(getErrorMessage(createMoneyField(), "100,000,000.01")).toBe("Enter $100,000,000.00 or less");
});

test("a negative decimal names its field", () => {
  expect(getErrorMessage(createDecimalField({ noun: "a depth" }), "-3")).toBe("Enter a depth above zero");
});

test("a percentage keeps at most three decimals", () => {
  expect(getErrorMessage(createPercentField(), "8.8751")).toBe("Use at most three decimals");
});

test("an integer field rejects a fraction", () => {
  expect(getErrorMessage(createIntegerField({ min: 1, max: 365 }), "2.5")).toBe("Enter a whole number from 1 to 365");
});

test("a metric length is limited to 30,480 m", () => {
  expect(getErrorMessage(createLengthField({ unitSystem: "metric" }), "30481")).toBe("Enter 30,480 m or less");
});

test("an email address needs a domain", () => {
  expect(getErrorMessage(createEmailField(), "dana")).toBe("Enter an email address like name@example.com");
});
