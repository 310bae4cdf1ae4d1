import { localizeWords } from "../regionalWords";

function formatRuleLabel(name, amountRule) {
  return amountRule.mode === "percent" ? `${name} (${amountRule.percent}%)` : name;
}

export function formatTaxLabel({ name, ratePercent, taxOn }, currency) {
  return `${name} ${ratePercent}%${taxOn === "both" ? "" : ` on ${localizeWords(taxOn, currency)}`}`;
}

/** Lists the `{ key, label, amountCents }` rows that add up to `totals.totalCents`. A discount is negative. */
export function listTotalRows({ discount, fuel, taxes, currency }, totals) {
  const adjustmentRows = [
    { key: "discount", label: formatRuleLabel("Discount", discount), amountCents: -totals.discountCents },
    { key: "fuel", label: formatRuleLabel("Fuel surcharge", fuel), amountCents: totals.fuelCents },
  ];
  return [
    { key: "subtotal", label: "Subtotal", amountCents: totals.subtotalCents },
    ...adjustmentRows.filter((row) => row.amountCents !== 0),
    ...taxes.map((tax, index) => ({
      key: `tax${index}`,
      label: formatTaxLabel(tax, currency),
      amountCents: totals.taxes[index].amountCents,
    })),
  ];
}
