import { createPaymentSchema, formatPaymentMethod } from "./payments";

function parseAmount(text) {
  const schema = createPaymentSchema({ kind: "payment", maxAmountCents: 1150_35 });
  return schema.safeParse({ amountCents: text, date: "2027-05-12", method: "cash", note: "" });
}

test("accepts the whole balance, typed with separators", () => {
  expect(parseAmount("$1,150.35").data.amountCents).toBe(1150_35);
});

test.each([
  ["1150.36", "That is more than the $1,150.35 still owed."],
  ["0", "Enter an amount above zero"],
  ["", "Enter an amount"],
])("rejects the amount %j", (text, expectedMessage) => {
  expect(parseAmount(text).error.issues.map((issue) => issue.message)).toEqual([expectedMessage]);
});

test("spells cheque for Canada and Australia", () => {
  expect(["USD", "CAD", "AUD"].map((currency) => formatPaymentMethod("check", currency))).toEqual([
    "Check",
    "Cheque",
    "Cheque",
  ]);
});
