import * as fc from "fast-check";

import { calculateTotals, NO_AMOUNT } from "./calculateTotals";
import totalsCases from "./totalsCases.json";

const EMPTY_INPUT = { lines: [], extraFees: [], taxes: [], discount: NO_AMOUNT, fuel: NO_AMOUNT, deposit: NO_AMOUNT };
const TAX = { name: "Sales tax", ratePercent: "8", taxOn: "both", includesFees: false };

function buildLine(overrides) {
  return { quantity: "1", costClass: "materials", isAccepted: true, isTaxExempt: false, ...overrides };
}

function calculateWith(overrides) {
  return calculateTotals({ ...EMPTY_INPUT, ...overrides });
}

test.each(totalsCases)("$name", ({ input, expected }) => {
  expect(calculateTotals(input)).toMatchObject(expected);
});

test("an unpriced line counts as zero and is flagged", () => {
  const totals = calculateWith({ lines: [buildLine({ unitPriceCents: null })] });
  expect(totals).toMatchObject({ totalCents: 0, unpricedLineCount: 1 });
});

test("a price of zero is a price", () => {
  expect(calculateWith({ lines: [buildLine({ unitPriceCents: 0 })] }).unpricedLineCount).toBe(0);
});

test("a fixed discount is capped at the sum of the lines", () => {
  const totals = calculateWith({
    lines: [buildLine({ unitPriceCents: 100_00 })],
    extraFees: [{ amountCents: 50_00, isAccepted: true }],
    discount: { mode: "fixed", amountCents: 500_00 },
  });
  expect(totals).toMatchObject({ discountCents: 100_00, totalCents: 50_00 });
});

test("the fuel percentage applies before the discount", () => {
  const totals = calculateWith({
    lines: [buildLine({ unitPriceCents: 1000_00 })],
    discount: { mode: "percent", percent: "50" },
    fuel: { mode: "percent", percent: "10" },
  });
  expect(totals.fuelCents).toBe(100_00);
});

test("an exempt line is outside the tax base", () => {
  const lines = [buildLine({ unitPriceCents: 100_00 }), buildLine({ unitPriceCents: 900_00, isTaxExempt: true })];
  expect(calculateWith({ lines, taxes: [TAX] }).taxCents).toBe(8_00);
});

test("fees are taxed when there are no lines", () => {
  const extraFees = [{ amountCents: 100_00, isAccepted: true }];
  expect(calculateWith({ extraFees, taxes: [{ ...TAX, includesFees: true }] }).taxCents).toBe(8_00);
});

test("a 30% deposit on 1,234.55 rounds half up to 370.37", () => {
  const lines = [buildLine({ unitPriceCents: 1234_55 })];
  expect(calculateWith({ lines, deposit: { mode: "percent", percent: "30" } }).depositCents).toBe(370_37);
});

describe("for any estimate", () => {
  const centsArbitrary = fc.nat(10_000_00);
  const percentArbitrary = fc.nat(100_000).map((thousandths) => String(thousandths / 1000));
  const amountRuleArbitrary = fc.oneof(
    fc.constant(NO_AMOUNT),
    fc.record({ mode: fc.constant("fixed"), amountCents: centsArbitrary }),
    fc.record({ mode: fc.constant("percent"), percent: percentArbitrary }),
  );
  const lineArbitrary = fc.record({
    quantity: fc.nat(100_000).map((hundredths) => String(hundredths / 100)),
    unitPriceCents: fc.option(centsArbitrary),
    costClass: fc.constantFrom("materials", "labor"),
    isAccepted: fc.boolean(),
    isTaxExempt: fc.boolean(),
  });
  const taxArbitrary = fc.record({
    name: fc.constant("Tax"),
    ratePercent: percentArbitrary,
    taxOn: fc.constantFrom("materials", "labor", "both"),
    includesFees: fc.boolean(),
  });
  const inputArbitrary = fc.record({
    lines: fc.array(lineArbitrary),
    extraFees: fc.array(fc.record({ amountCents: centsArbitrary, isAccepted: fc.boolean() })),
    taxes: fc.array(taxArbitrary, { maxLength: 2 }),
    discount: amountRuleArbitrary,
    fuel: amountRuleArbitrary,
    deposit: amountRuleArbitrary,
  });

  function assertProperty(checkInput) {
    fc.assert(fc.property(inputArbitrary, checkInput), { seed: 1, numRuns: 300 });
  }

  test("the total is a non-negative integer number of cents", () => {
    assertProperty((input) => {
      const { totalCents } = calculateTotals(input);
      expect(Number.isSafeInteger(totalCents) && totalCents >= 0).toBe(true);
    });
  });

  test("the deposit is at most the total", () => {
    assertProperty((input) => {
      const { depositCents, totalCents } = calculateTotals(input);
      expect(depositCents).toBeLessThanOrEqual(totalCents);
    });
  });

  test("the order of the lines does not affect the result", () => {
    assertProperty((input) => {
      expect(calculateTotals({ ...input, lines: [...input.lines].reverse() })).toEqual(calculateTotals(input));
    });
  });

  test("declining a line gives the same total as deleting it", () => {
    assertProperty((input) => {
      const acceptedLines = input.lines.filter((line) => line.isAccepted);
      expect(calculateTotals({ ...input, lines: acceptedLines }).totalCents).toBe(calculateTotals(input).totalCents);
    });
  });
});
