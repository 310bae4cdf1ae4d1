import { z } from "zod";
import { createPercentField, createTextField } from "../fields";

export const MAX_TAX_COUNT = 2;

export const TAX_TARGET_LABELS = { materials: "Materials", labor: "Labor", both: "Both" };

const DEFAULT_TAX_NAMES = ["Tax", "Second tax"];

const taxSchema = z.object({
  name: createTextField({ maxLength: 30 }),
  ratePercent: createPercentField({ isOptional: true }),
  taxOn: z.enum(Object.keys(TAX_TARGET_LABELS)),
  includesFees: z.boolean(),
});

const isCharged = (tax) => tax.ratePercent !== null && Number(tax.ratePercent) > 0;

/** Drops a tax whose rate is blank or zero, and names an unnamed one. */
export const taxesSchema = z
  .array(taxSchema)
  .max(MAX_TAX_COUNT)
  .transform((taxes) =>
    taxes.filter(isCharged).map((tax, index) => ({ ...tax, name: tax.name || DEFAULT_TAX_NAMES[index] })),
  );

export function createBlankTax() {
  return { name: "", ratePercent: "", taxOn: "both", includesFees: false };
}

/** The form always shows at least one tax. */
export function toTaxFormValues(taxes) {
  return taxes.length > 0 ? taxes : [createBlankTax()];
}

export function describeTaxes(taxes) {
  if (taxes.length === 0) return "No tax";
  return taxes.map((tax) => `${tax.name} ${tax.ratePercent}%`).join(" and ");
}
