import { createBlankTax, describeTaxes, taxesSchema, toTaxFormValues } from "./taxForm";

const buildTaxValues = (overrides) => ({ ...createBlankTax(), ...overrides });

test.each(["", "0", "0.000"])("drops a tax whose rate is %p", (ratePercent) => {
  expect(taxesSchema.parse([buildTaxValues({ name: "GST", ratePercent })])).toEqual([]);
});

test("reads a comma in a rate as the decimal separator", () => {
  expect(taxesSchema.parse([buildTaxValues({ ratePercent: "9,975" })])[0].ratePercent).toBe("9.975");
});

test("gives unnamed taxes distinct names", () => {
  const taxes = taxesSchema.parse([buildTaxValues({ ratePercent: "5" }), buildTaxValues({ ratePercent: "7" })]);
  expect(taxes.map((tax) => tax.name)).toEqual(["Tax", "Second tax"]);
});

test("reports an unclear rate on the field of that tax", () => {
  const { error } = taxesSchema.safeParse([
    buildTaxValues({ ratePercent: "5" }),
    buildTaxValues({ ratePercent: "7..5" }),
  ]);
  expect(error.issues.map((issue) => issue.path)).toEqual([[1, "ratePercent"]]);
});

test("offers one blank tax when there are none", () => {
  expect(toTaxFormValues([])).toEqual([{ name: "", ratePercent: "", taxOn: "both", includesFees: false }]);
});

test("describes two taxes by name and rate", () => {
  const taxes = [
    { name: "GST", ratePercent: "5" },
    { name: "QST", ratePercent: "9.975" },
  ];
  expect(describeTaxes(taxes)).toBe("GST 5% and QST 9.975%");
});
