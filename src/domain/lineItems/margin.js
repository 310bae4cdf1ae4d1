import { roundToCents, toBig } from "../../utils/decimal";
import { sumCents } from "../../utils/money";
import { calculateLineAmount } from "../pricing/calculateTotals";
import { listIncludedLineItems } from "./options";

/**
 * The margin of the priced lines that have a cost, after their share of `discountCents`. Lines without a cost are left
 * out, because counting them as free would overstate it. `marginPercent` is null when there is no revenue.
 */
export function calculateMargin(lineItems, discountCents = 0) {
  const costedLines = lineItems.filter((line) => line.unitCostCents !== null && line.unitPriceCents !== null);
  const linesCents = sumCents(lineItems, calculateLineAmount);
  const costedLinesCents = sumCents(costedLines, calculateLineAmount);
  const discountShareCents =
    linesCents === 0 ? 0 : roundToCents(toBig(discountCents).times(costedLinesCents).div(linesCents));
  const revenueCents = costedLinesCents - discountShareCents;
  const costCents = sumCents(costedLines, ({ quantity, unitCostCents }) =>
    calculateLineAmount({ quantity, unitPriceCents: unitCostCents }),
  );
  const marginCents = revenueCents - costCents;
  return {
    costCents,
    marginCents,
    marginPercent: revenueCents === 0 ? null : toBig(marginCents).times(100).div(revenueCents).round().toNumber(),
    costedLineCount: costedLines.length,
    uncostedLines: lineItems.filter((line) => line.unitCostCents === null),
  };
}

/** The margin of an estimate record as its options are ticked. */
export function calculateEstimateMargin(record) {
  return calculateMargin(listIncludedLineItems(record), record.totals.discountCents);
}
