import { buildEstimatePresentation, presentSections } from "../estimates/buildEstimatePresentation";
import { LINE_ITEM_DEFAULTS } from "../lineItems/lineItem";
import { calculateTotals, NO_AMOUNT } from "../pricing/calculateTotals";
import { listTotalRows } from "../pricing/listTotalRows";

// The work of an invoice is what it charges for, in the form that a customer sees. It holds no cost.

export function buildEstimateWork(record) {
  const { priceDetail, paymentTerms, sections, fees, requiredCents, options, totalRows } =
    buildEstimatePresentation(record);
  return {
    priceDetail,
    paymentTerms,
    sections,
    fees,
    requiredCents,
    options: options.filter((option) => option.isAccepted),
    totalRows,
    taxAmounts: record.totals.taxes,
    totalCents: record.totals.totalCents,
  };
}

export function buildContractWork({ lineItems, taxes, currency }) {
  const lines = lineItems.map((lineItem) => ({ ...LINE_ITEM_DEFAULTS, ...lineItem, isAccepted: true }));
  const terms = { taxes, currency, discount: NO_AMOUNT, fuel: NO_AMOUNT, deposit: NO_AMOUNT };
  const totals = calculateTotals({ lines, extraFees: [], ...terms });
  return {
    priceDetail: "itemized",
    paymentTerms: "",
    sections: presentSections(lines),
    fees: [],
    requiredCents: totals.subtotalCents,
    options: [],
    totalRows: listTotalRows(terms, totals),
    taxAmounts: totals.taxes,
    totalCents: totals.totalCents,
  };
}
