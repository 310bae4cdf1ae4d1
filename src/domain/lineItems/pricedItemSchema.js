import { z } from "zod";

import { formatMoney, formatMoneyInput } from "../../utils/money";
import { createDecimalField, createMoneyField, createTextField } from "../fields";
import { MAX_AMOUNT_CENTS } from "../limits";
import { calculateLineAmount } from "../pricing/calculateTotals";
import { SECTIONS } from "../sections";
import { LINE_ITEM_DEFAULTS } from "./lineItem";

const MAX_DESCRIPTION_LENGTH = 10_000;
const MAX_UNIT_LENGTH = 40;
const UNITS_BY_PRICING_MODE = { hour: "hr", potSize: "each" };

export function createQuantityField() {
  return createDecimalField({ noun: "a quantity" }).refine(
    (quantity) => !/\.\d{5}/.test(quantity),
    "Use at most four decimals",
  );
}

/** The unit that an item is stored with. Only pricing by unit leaves the choice to the owner. */
export function resolveUnit({ pricingMode, unit }) {
  return UNITS_BY_PRICING_MODE[pricingMode] ?? unit;
}

function checkPricedItem(item, context) {
  const addIssue = (name, message) => context.addIssue({ code: "custom", path: [name], message });
  if (item.pricingMode === "unit" && item.unit === "") addIssue("unit", "Enter a unit, like bag or load");
  if (item.pricingMode === "potSize" && item.potSize === "") addIssue("potSize", "Enter a pot size");
  if (item.quantity !== undefined && calculateLineAmount(item) > MAX_AMOUNT_CENTS) {
    addIssue("unitPriceCents", `A line can come to ${formatMoney(MAX_AMOUNT_CENTS)} at most`);
  }
}

/** The fields that an estimate line and a library item share, plus `extraShape`. */
export function createPricedItemSchema(extraShape) {
  return z
    .object({
      description: createTextField({ requiredMessage: "Enter what this is", maxLength: MAX_DESCRIPTION_LENGTH }),
      section: z.enum(SECTIONS),
      pricingMode: z.enum(["unit", "hour", "potSize"]),
      unit: createTextField({ maxLength: MAX_UNIT_LENGTH }),
      potSize: createTextField({ maxLength: MAX_UNIT_LENGTH }),
      unitPriceCents: createMoneyField({ isOptional: true }),
      unitCostCents: createMoneyField({ isOptional: true }),
      costClass: z.enum(["materials", "labor"]),
      ...extraShape,
    })
    .superRefine(checkPricedItem)
    .transform((item) => ({
      ...item,
      unit: resolveUnit(item),
      potSize: item.pricingMode === "potSize" ? item.potSize : null,
    }));
}

export function toPricedItemFormValues(item = {}) {
  const values = { ...LINE_ITEM_DEFAULTS, description: "", section: SECTIONS[0], ...item };
  return {
    description: values.description,
    section: values.section,
    pricingMode: values.pricingMode,
    unit: values.unit,
    potSize: values.potSize ?? "",
    quantity: values.quantity,
    unitPriceCents: formatMoneyInput(values.unitPriceCents),
    unitCostCents: formatMoneyInput(values.unitCostCents),
    costClass: values.costClass,
  };
}
