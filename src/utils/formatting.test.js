import { addDaysToDate, formatDate, listMonths } from "./dates";
import { formatDecimal, roundUpToStep } from "./decimal";
import { formatMoney } from "./money";
import { toLikePattern } from "./searchText";
import { toSafeFileName } from "./text";

test.each([
  [5, "$0.05"],
  [1234567_89, "$1,234,567.89"],
  [-150_00, "−$150.00"],
])("formatMoney formats %i cents as %s", (cents, expected) => {
  expect(formatMoney(cents)).toBe(expected);
});

test("formatDecimal rounds half up and groups thousands", () => {
  expect(formatDecimal("1234.565")).toBe("1,234.57");
});

test("formatDecimal pads to minDigits", () => {
  expect(formatDecimal("2", { minDigits: 2 })).toBe("2.00");
});

test("roundUpToStep leaves an exact multiple unchanged", () => {
  expect(roundUpToStep("1.75", "0.25").toFixed()).toBe("1.75");
});

test("addDaysToDate crosses a year boundary", () => {
  expect(addDaysToDate("2027-12-20", 30)).toBe("2028-01-19");
});

test("listMonths includes both ends", () => {
  expect(listMonths("2026-11", "2027-01")).toEqual(["2026-11", "2026-12", "2027-01"]);
});

test.each([
  ["USD", "June 20, 2027"],
  ["AUD", "20 June 2027"],
])("formatDate uses the regional order of %s", (currency, expected) => {
  expect(formatDate("2027-06-20", currency, "long")).toBe(expected);
});

test("toSafeFileName removes path separators and leading dots", () => {
  expect(toSafeFileName("../Smith/Jones: #2?")).toBe("Smith Jones 2");
});

test("toSafeFileName keeps non-Latin text", () => {
  expect(toSafeFileName("Jardín 庭園")).toBe("Jardín 庭園");
});

test("toLikePattern escapes wildcards and folds accents", () => {
  expect(toLikePattern("Núñez 100%")).toBe("%nunez 100\\%%");
});
