import { formatDate } from "../../utils/dates";
import { sumCents } from "../../utils/money";
import { formatLineName } from "../lineItems/lineItem";
import { listIncludedLineItems } from "../lineItems/options";
import { calculateLineAmount } from "../pricing/calculateTotals";

// A contract line is { description, unitPriceCents, costClass, isTaxExempt }, priced per visit or per month.

export function sumContractLines(lineItems) {
  return sumCents(lineItems, (line) => line.unitPriceCents);
}

function toInvoiceLine(line, overrides) {
  return { ...line, section: "maintenance", quantity: "1", unit: "each", ...overrides };
}

export function buildMonthInvoiceLines({ lineItems }) {
  return lineItems.map((line) => toInvoiceLine(line));
}

/** One invoice line for each distinct service and price, which counts and dates its visits. */
export function buildVisitInvoiceLines(visits, currency) {
  const groups = new Map();
  for (const visit of visits) {
    visit.lineItems.forEach((line, index) => {
      const key = JSON.stringify([index, line.description, line.unitPriceCents, line.costClass, line.isTaxExempt]);
      if (!groups.has(key)) groups.set(key, { line, dates: [] });
      groups.get(key).dates.push(formatDate(visit.date, currency, "short"));
    });
  }
  return [...groups.values()].map(({ line, dates }) =>
    toInvoiceLine(line, { description: `${line.description} (${dates.join(", ")})`, quantity: String(dates.length) }),
  );
}

/** Converts an estimate's ticked maintenance lines to the lines of one visit. */
export function listContractLinesOfEstimate(record) {
  return listIncludedLineItems(record)
    .filter((line) => line.section === "maintenance")
    .map((line) => ({
      description: formatLineName(line),
      unitPriceCents: line.unit === "visit" ? line.unitPriceCents : calculateLineAmount(line),
      costClass: line.costClass,
      isTaxExempt: line.isTaxExempt,
    }));
}
