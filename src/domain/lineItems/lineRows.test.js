import { LINE_ITEM_DEFAULTS } from "./lineItem";
import { buildLineRows, listLinePositions, moveRow } from "./lineRows";

const PATIO_OPTION = { id: "patio", name: "Paver patio", isAccepted: true };

function buildRecord(lines, optionGroups = []) {
  const lineItems = lines.map((line) => ({
    ...LINE_ITEM_DEFAULTS,
    section: "hardscape",
    description: line.id,
    unitPriceCents: 10_00,
    ...line,
  }));
  return { lineItems, optionGroups, extraFees: [], measurements: [{ id: "first" }, { id: "second" }] };
}

const listKeys = (rows) => rows.map((row) => row.key);

test("sections come in their fixed order, and empty ones are left out", () => {
  const record = buildRecord([
    { id: "a", section: "cleanup" },
    { id: "b", section: "planting" },
  ]);
  expect(listKeys(buildLineRows(record))).toEqual(["planting", "b", "cleanup", "a"]);
});

test("a line shows its rate and the areas it was measured from", () => {
  const record = buildRecord([
    { id: "a", quantity: "2.75", unit: "cu yd", quantityRule: { measurementIds: ["second", "first"] } },
  ]);
  expect(buildLineRows(record)[1].subtitle).toBe("2.75 cu yd × $10.00 · areas 1, 2");
});

test("a subtotal leaves out an unticked option", () => {
  const record = buildRecord(
    [{ id: "a" }, { id: "b", optionGroupId: "patio" }],
    [{ ...PATIO_OPTION, isAccepted: false }],
  );
  expect(buildLineRows(record)[0].amount).toBe("$10.00");
});

describe("a named option", () => {
  const lines = [{ id: "a", optionGroupId: "patio" }, { id: "b" }, { id: "c", optionGroupId: "patio" }];

  test("is one row with the sum of its lines", () => {
    expect(buildLineRows(buildRecord(lines, [PATIO_OPTION]))[1]).toMatchObject({
      title: "Paver patio",
      subtitle: "2 lines",
      amount: "$20.00",
    });
  });

  test("has no amount while one of its lines is unpriced", () => {
    const record = buildRecord([...lines, { id: "d", optionGroupId: "patio", unitPriceCents: null }], [PATIO_OPTION]);
    expect(buildLineRows(record)[1].amount).toBeNull();
  });

  test("lists only its own lines when opened", () => {
    expect(listKeys(buildLineRows(buildRecord(lines, [PATIO_OPTION]), "patio"))).toEqual(["hardscape", "a", "c"]);
  });
});

describe("moving a row", () => {
  const rows = buildLineRows(buildRecord([{ id: "a", section: "planting" }, { id: "b" }]));

  test("past a heading changes its section", () => {
    expect(listLinePositions(moveRow(rows, 1, 3))).toEqual([
      { id: "b", section: "hardscape" },
      { id: "a", section: "hardscape" },
    ]);
  });

  test("above the first heading puts it first in that section", () => {
    expect(listLinePositions(moveRow(rows, 3, 0))[0]).toEqual({ id: "b", section: "planting" });
  });
});
