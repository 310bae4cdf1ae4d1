import { roundToCents, toBig } from "../../utils/decimal";

/** `percent` is a signed decimal string. The result is rounded half up to a cent. */
export function adjustPriceCents(priceCents, percent) {
  return roundToCents(toBig(percent).plus(100).times(priceCents).div(100));
}

/** Returns "raised 10%" or "lowered 2.5%". */
export function describeAdjustment(percent) {
  const value = toBig(percent);
  return `${value.lt(0) ? "lowered" : "raised"} ${value.abs().toFixed()}%`;
}
