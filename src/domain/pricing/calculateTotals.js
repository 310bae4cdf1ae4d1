import { roundToCents, toBig } from "../../utils/decimal";
import { sumCents } from "../../utils/money";

export const NO_AMOUNT = { mode: "none" };

// Each edit prices every line several times, for its limits, totals and rows, and nearly all of them are unchanged.
const lineAmountCache = new Map();
const MAX_CACHE_SIZE = 5000;

/** Quantity × unit price, rounded half up. An unpriced line counts as zero. */
export function calculateLineAmount({ quantity, unitPriceCents }) {
  if (unitPriceCents === null) return 0;
  const key = `${quantity}*${unitPriceCents}`;
  if (!lineAmountCache.has(key)) {
    if (lineAmountCache.size >= MAX_CACHE_SIZE) lineAmountCache.clear();
    lineAmountCache.set(key, roundToCents(toBig(quantity).times(unitPriceCents)));
  }
  return lineAmountCache.get(key);
}

function calculateRuleAmount(amountRule, baseCents) {
  if (amountRule.mode === "fixed") return amountRule.amountCents;
  if (amountRule.mode === "percent") return roundToCents(toBig(baseCents).times(amountRule.percent).div(100));
  return 0;
}

function calculateTaxAmount(tax, { amounts, linesCents, discountCents, feesAndFuelCents }) {
  const taxableCents = sumCents(amounts, ({ line, amountCents }) =>
    !line.isTaxExempt && (tax.taxOn === "both" || tax.taxOn === line.costClass) ? amountCents : 0,
  );
  const taxedFeesCents = tax.includesFees ? feesAndFuelCents : 0;
  // The discount share is divided last, so that the tax is rounded only once.
  const divisor = linesCents || 1;
  const scaledBase = toBig(taxableCents)
    .times(linesCents - discountCents)
    .plus(toBig(taxedFeesCents).times(divisor));
  return roundToCents(scaledBase.times(tax.ratePercent).div(toBig(divisor).times(100)));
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
