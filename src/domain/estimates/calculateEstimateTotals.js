import { calculateTotals, NO_AMOUNT } from "../pricing/calculateTotals";

/** Applies the ticks of an estimate record's option groups, then calculates its totals. */
export function calculateEstimateTotals({ estimate, lineItems, extraFees, optionGroups }) {
  const declinedGroupIds = new Set(optionGroups.filter((group) => !group.isAccepted).map((group) => group.id));
  const addAcceptance = (item) => ({ ...item, isAccepted: !declinedGroupIds.has(item.optionGroupId) });
  return calculateTotals({
    lines: lineItems.map(addAcceptance),
    extraFees: extraFees.map(addAcceptance),
    taxes: estimate.taxes,
    discount: declinedGroupIds.has(estimate.discountOptionGroupId) ? NO_AMOUNT : estimate.discount,
    fuel: estimate.fuel,
    deposit: estimate.deposit,
  });
}
