import { formatDecimal } from "../../utils/decimal";
import { memoize } from "../../utils/memoize";
import { formatMoney } from "../../utils/money";
import { RuleError } from "../../utils/RuleError";
import { MAX_AMOUNT_CENTS, MAX_LINE_ITEM_COUNT } from "../limits";
import { calculateLineAmount } from "../pricing/calculateTotals";

const COUNTABLE_UNITS = new Set(["bag", "day", "load", "month", "pallet", "roll", "ton", "tonne", "visit", "week"]);

export const LINE_ITEM_DEFAULTS = {
  libraryItemId: null,
  pricingMode: "unit",
  unit: "each",
  potSize: null,
  quantity: "1",
  unitPriceCents: null,
  unitCostCents: null,
  costClass: "materials",
  isTaxExempt: false,
  optionGroupId: null,
  quantityRule: null,
  formulaNote: null,
};

/** "Boxwood, #3 pot" */
export function formatLineName({ description, potSize }) {
  if (!potSize) return description;
  return /^#|\d ?(gal|mm|cm|in|l)$/i.test(potSize) ? `${description}, ${potSize} pot` : `${description}, ${potSize}`;
}

// Each tick or edit formats every line again.
const formatQuantity = memoize((quantity) => formatDecimal(quantity, { maxDigits: 4 }));

/** "2.75 cu yd", "3 loads", or "8" for a count. */
export function formatLineQuantity({ quantity, unit }) {
  const amount = formatQuantity(quantity);
  if (unit === "each" || unit === "") return amount;
  return COUNTABLE_UNITS.has(unit) && amount !== "1" ? `${amount} ${unit}s` : `${amount} ${unit}`;
}

/** "2.75 cu yd × $48.00" */
export function formatLineRate(lineItem) {
  const price = lineItem.unitPriceCents === null ? "no price yet" : formatMoney(lineItem.unitPriceCents);
  return `${formatLineQuantity(lineItem)} × ${price}`;
}

export function assertLineItemLimits(lineItems) {
  if (lineItems.length > MAX_LINE_ITEM_COUNT) {
    throw new RuleError(`lineItems.length must be at most ${MAX_LINE_ITEM_COUNT}, received ${lineItems.length}`, {
      userMessage: `An estimate holds up to ${formatDecimal(MAX_LINE_ITEM_COUNT)} lines. Split the job in two.`,
    });
  }
  const oversizedLine = lineItems.find((line) => calculateLineAmount(line) > MAX_AMOUNT_CENTS);
  if (oversizedLine) {
    const { quantity, unitPriceCents, description } = oversizedLine;
    throw new RuleError(`quantity ${quantity} × unitPriceCents ${unitPriceCents} exceeds ${MAX_AMOUNT_CENTS}`, {
      userMessage: `“${description}” would come to more than ${formatMoney(MAX_AMOUNT_CENTS)}. Check its quantity and price.`,
    });
  }
}
