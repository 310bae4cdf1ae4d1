import { formatLineQuantity } from "./lineItem";

test.each([
  ["3", "load", "3 loads"],
  ["1.0", "load", "1 load"],
  ["2.75", "cu yd", "2.75 cu yd"],
  ["8", "each", "8"],
])("%s of the unit %s reads %s", (quantity, unit, expectedText) => {
  expect(formatLineQuantity({ quantity, unit })).toBe(expectedText);
});
