import { priceAdjustmentSchema } from "./priceAdjustment";

test("lowering gives a negative percentage", () => {
  expect(priceAdjustmentSchema.parse({ direction: "lower", percent: "2,5" })).toEqual({ percent: "-2.5" });
});

test.each([
  ["raise", "0", "Enter a percentage above zero"],
  ["lower", "100", "Enter less than 100%"],
  ["lower", "ten", "Enter a percentage like 10 or 8.25"],
])("%s by %s is refused", (direction, percent, expectedMessage) => {
  expect(priceAdjustmentSchema.safeParse({ direction, percent }).error.issues[0].message).toBe(expectedMessage);
});
