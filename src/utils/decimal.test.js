import { formatDecimal, roundUpToStep } from "./decimal";

test("formatDecimal rounds half up", () => {
  expect(formatDecimal("4.565")).toBe("4.57");
});

test("formatDecimal groups thousands", () => {
  expect(formatDecimal("1234.5")).toBe("1,234.5");
});

test("formatDecimal pads to minDigits", () => {
  expect(formatDecimal("2", { minDigits: 2 })).toBe("2.00");
});

test("roundUpToStep leaves an exact multiple unchanged", () => {
  expect(roundUpToStep("1.75", "0.25").toFixed()).toBe("1.75");
});
