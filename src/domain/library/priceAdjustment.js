import { z } from "zod";

import { roundToCents, toBig } from "../../utils/decimal";
import { createPercentField } from "../fields";

const MAX_RAISE_PERCENT = 500;

/** Turns a direction and a typed percentage into `{ percent }`, signed. */
export const priceAdjustmentSchema = z
  .object({
    direction: z.enum(["raise", "lower"]),
    percent: createPercentField({ max: MAX_RAISE_PERCENT }).refine(
      (percent) => percent !== "0",
      "Enter a percentage above zero",
    ),
  })
  .refine(({ direction, percent }) => direction === "raise" || Number(percent) < 100, {
    path: ["percent"],
    message: "Enter less than 100%",
  })
  .transform(({ direction, percent }) => ({ percent: direction === "raise" ? percent : `-${percent}` }));

/** `percent` is a signed decimal string. The result is rounded half up to a cent. */
export function adjustPriceCents(priceCents, percent) {
  return roundToCents(toBig(percent).plus(100).times(priceCents).div(100));
}

/** Returns "raised 10%" or "lowered 2.5%". */
export function describeAdjustment(percent) {
  const value = toBig(percent);
  return `${value.lt(0) ? "lowered" : "raised"} ${value.abs().toFixed()}%`;
}
