import { calculateEstimateMargin, calculateMargin } from "./margin";

const buildLine = (unitPriceCents, unitCostCents, overrides) => ({
  quantity: "2",
  unitPriceCents,
  unitCostCents,
  ...overrides,
});

test("margin is the price less the cost, as a share of the price", () => {
  expect(calculateMargin([buildLine(50_00, 30_00)])).toMatchObject({
    costCents: 60_00,
    marginCents: 40_00,
    marginPercent: 40,
  });
});

test("a line without a cost is listed and does not count as profit", () => {
  const uncostedLine = buildLine(500_00, null);
  expect(calculateMargin([buildLine(50_00, 30_00), uncostedLine])).toMatchObject({
    marginCents: 40_00,
    uncostedLines: [uncostedLine],
  });
});

test("costed lines bear their share of the discount", () => {
  expect(calculateMargin([buildLine(50_00, 30_00), buildLine(50_00, null)], 20_00).marginCents).toBe(30_00);
});

test("a free line with a cost is a loss with no percentage", () => {
  expect(calculateMargin([buildLine(0, 10_00)])).toMatchObject({ marginCents: -20_00, marginPercent: null });
});

test("an unticked option is left out", () => {
  const lineItems = [buildLine(50_00, 30_00), buildLine(900_00, 100_00, { optionGroupId: "g" })];
  const record = { lineItems, optionGroups: [{ id: "g", isAccepted: false }], totals: { discountCents: 0 } };
  expect(calculateEstimateMargin(record).marginCents).toBe(40_00);
});
