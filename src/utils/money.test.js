import { formatMoney } from "./money";

test.each([
  [5, "$0.05"],
  [1234567_89, "$1,234,567.89"],
  [-150_00, "−$150.00"],
])("formatMoney formats %i cents as %s", (cents, expected) => {
  expect(formatMoney(cents)).toBe(expected);
});
