import { parseDecimal, parseFeetAndInches, parseMoneyCents } from "./parseNumber";

test.each([
  ["12.5", "12.5"],
  ["12,5", "12.5"],
  [".5", "0.5"],
  ["12.", "12"],
  ["0,125", "0.125"],
  ["1,250", "1250"],
  ["1,250,000.75", "1250000.75"],
  ["1.250,75", "1250.75"],
  ["1\u202f250,75", "1250.75"],
  ["$ 40", "40"],
  ["40 $", "40"],
  ["AU$40", "40"],
  ["-3", "-3"],
])("parseDecimal reads %j as %s", (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(["", ".", "abc", "1,2,3", "12 5", "1.2.3", "1e5", "10-12", "1,25.0"])("parseDecimal rejects %j", (text) => {
  expect(parseDecimal(text)).toBeNull();
});

test("a comma in a percentage is decimal", () => {
  expect(parseDecimal("9,975 %", { isPercent: true })).toBe("9.975");
});

test.each([
  ["$1,250.00 ", 1250_00],
  ["0,85", 85],
  ["16.33", 16_33],
  ["4.2500", 4_25],
])("parseMoneyCents reads %j as %i", (text, expected) => {
  expect(parseMoneyCents(text)).toBe(expected);
});

test("parseMoneyCents rejects a fraction of a cent", () => {
  expect(parseMoneyCents("0.855")).toBeNull();
});

test("parseMoneyCents rejects a point that could be a thousands separator", () => {
  expect(parseMoneyCents("1.250")).toBeNull();
});

test.each([
  [`12' 6"`, "12.5"],
  ["12’6”", "12.5"],
  [`12'-6"`, "12.5"],
  ["12' 6", "12.5"],
  ["12 ft 6 in", "12.5"],
  ["12 feet", "12"],
  ["228 in", "19"],
  ["12.5", "12.5"],
])("parseFeetAndInches reads %j as %s feet", (text, expected) => {
  expect(parseFeetAndInches(text)).toBe(expected);
});

test.each(["", "ft", "12 6", "12 m", "-12'"])("parseFeetAndInches rejects %j", (text) => {
  expect(parseFeetAndInches(text)).toBeNull();
});
