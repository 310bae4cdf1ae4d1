import { formatFeeName } from "./lineItems/extraFee";
import { formatTaxLabel } from "./pricing/listTotalRows";
import { localizeWords } from "./regionalWords";

test.each([
  ["USD", "Sod, labor and dump fees"],
  ["CAD", "Sod, labour and dump fees"],
  ["AUD", "Turf, labour and tip fees"],
])("%s gives %s", (currency, expectedLabel) => {
  expect(localizeWords("Sod, labor and dump fees", currency)).toBe(expectedLabel);
});

test("only whole words are replaced", () => {
  expect(localizeWords("Licensed dumpster", "AUD")).toBe("Licensed dumpster");
});

test("the typed description of a fee is not localized", () => {
  expect(formatFeeName({ kind: "rental", description: "Sod cutter" }, "AUD")).toBe("Equipment hire: Sod cutter");
});

test("a tax label localizes its target", () => {
  expect(formatTaxLabel({ name: "PST", ratePercent: "7", taxOn: "labor" }, "CAD")).toBe("PST 7% on labour");
});
