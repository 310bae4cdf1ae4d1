import { groupThousands } from "./decimal";

/** Formats non-negative integer cents as "1250.00", for an input field or a CSV cell. Null becomes "". */
export function formatMoneyInput(cents) {
  if (cents === null) return "";
  const digits = String(cents).padStart(3, "0");
  return `${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** Formats integer cents as "$1,250.00". USD, CAD and AUD share the sign. */
export function formatMoney(cents) {
  const [dollars, fraction] = formatMoneyInput(Math.abs(cents)).split(".");
  return `${cents < 0 ? "−" : ""}$${groupThousands(dollars)}.${fraction}`;
}

/** Sums `getCents(item)`, which defaults to each item's `amountCents`. */
export function sumCents(items, getCents = (item) => item.amountCents) {
  return items.reduce((sum, item) => sum + getCents(item), 0);
}
