import { roundToCents, toBig } from "../../utils/decimal";
import { memoize } from "../../utils/memoize";
import { sumCents } from "../../utils/money";

export const NO_AMOUNT = { mode: "none" };
const ONE_PERCENT = toBig("0.01");

// Each edit prices every line several times, for its limits, totals and rows, and nearly all of them are unchanged.
const multiplyPrice = memoize((quantity, unitPriceCents) => roundToCents(toBig(quantity).times(unitPriceCents)));

/** Quantity × unit price, rounded half up. An unpriced line counts as zero. */
export function calculateLineAmount({ quantity, unitPriceCents }) {
  return unitPriceCents === null ? 0 : multiplyPrice(quantity, unitPriceCents);
}

function calculatePercentage(baseCents, percent) {
  return roundToCents(toBig(baseCents).times(percent).times(ONE_PERCENT));
}

function calculateRuleAmount(amountRule, baseCents) {
  if (amountRule.mode === "fixed") return amountRule.amountCents;
  if (amountRule.mode === "percent") return calculatePercentage(baseCents, amountRule.percent);
  return 0;
}

function calculateTaxAmount(tax, { amounts, linesCents, discountCents, feesAndFuelCents }) {
  const taxableCents = sumCents(amounts, ({ line, amountCents }) =>
    !line.isTaxExempt && (tax.taxOn === "both" || tax.taxOn === line.costClass) ? amountCents : 0,
  );
  const taxedFeesCents = tax.includesFees ? feesAndFuelCents : 0;
  if (discountCents === 0) return calculatePercentage(taxableCents + taxedFeesCents, tax.ratePercent);
  // The discount share is divided last, so that the tax is rounded only once.
  const scaledBase = toBig(taxableCents)
    .times(linesCents - discountCents)
    .plus(toBig(taxedFeesCents).times(linesCents));
  return roundToCents(scaledBase.times(tax.ratePercent).div(toBig(linesCents).times(100)));
}

/** The only source of totals, for the editor, Present, documents, invoices and reports. */
export function calculateTotals({ lines, extraFees, taxes, discount, fuel, deposit }) {
  const amounts = lines
    .filter((line) => line.isAccepted)
    .map((line) => ({ line, amountCents: calculateLineAmount(line) }));
  const linesCents = sumCents(amounts);
  const laborCents = sumCents(amounts, ({ line, amountCents }) => (line.costClass === "labor" ? amountCents : 0));
  const discountCents = Math.min(calculateRuleAmount(discount, linesCents), linesCents);
  const extraFeesCents = sumCents(extraFees, (fee) => (fee.isAccepted ? fee.amountCents : 0));
  const fuelCents = calculateRuleAmount(fuel, linesCents);

  const taxBasis = { amounts, linesCents, discountCents, feesAndFuelCents: extraFeesCents + fuelCents };
  const taxAmounts = taxes.map((tax) => ({ name: tax.name, amountCents: calculateTaxAmount(tax, taxBasis) }));
  const taxCents = sumCents(taxAmounts);
  const totalCents = linesCents - discountCents + extraFeesCents + fuelCents + taxCents;

  return {
    materialsCents: linesCents - laborCents,
    laborCents,
    linesCents,
    extraFeesCents,
    subtotalCents: linesCents + extraFeesCents,
    discountCents,
    fuelCents,
    taxes: taxAmounts,
    taxCents,
    totalCents,
    depositCents: Math.min(calculateRuleAmount(deposit, totalCents), totalCents),
    unpricedLineCount: lines.filter((line) => line.unitPriceCents === null).length,
  };
}
