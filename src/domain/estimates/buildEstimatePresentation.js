import { sumCents } from "../../utils/money";
import { formatQuoteNumber } from "../documentNumbers";
import { formatFeeName } from "../lineItems/extraFee";
import { formatLineName, formatLineQuantity } from "../lineItems/lineItem";
import { calculateLineAmount } from "../pricing/calculateTotals";
import { listTotalRows } from "../pricing/listTotalRows";
import { SECTION_LABELS, SECTIONS } from "../sections";
import { findReadinessProblem } from "./readiness";

// Fields are listed one by one so that a private field, such as unitCostCents, cannot reach a customer.
function presentLine(line) {
  return {
    id: line.id,
    name: formatLineName(line),
    quantityText: formatLineQuantity(line),
    unitPriceCents: line.unitPriceCents,
    amountCents: calculateLineAmount(line),
    isTaxExempt: line.isTaxExempt,
    formulaNote: line.formulaNote,
  };
}

function presentFee(fee, currency) {
  return { id: fee.id, name: formatFeeName(fee, currency), amountCents: fee.amountCents };
}

/** Groups line items into the non-empty sections, each `{ section, label, lines, subtotalCents }`. */
export function presentSections(lineItems) {
  return SECTIONS.map((section) => {
    const lines = lineItems.filter((line) => line.section === section).map(presentLine);
    return { section, label: SECTION_LABELS[section], lines, subtotalCents: sumCents(lines) };
  }).filter(({ lines }) => lines.length > 0);
}

function presentOption(group, { estimate, lineItems, extraFees }) {
  const lines = lineItems.filter((line) => line.optionGroupId === group.id).map(presentLine);
  const fees = extraFees
    .filter((fee) => fee.optionGroupId === group.id)
    .map((fee) => presentFee(fee, estimate.currency));
  const members = [...lines, ...fees];
  return {
    id: group.id,
    name: group.name || members[0].name,
    isAccepted: group.isAccepted,
    lines,
    fees,
    amountCents: sumCents(members),
    discountCents: estimate.discountOptionGroupId === group.id ? (estimate.discount.amountCents ?? 0) : 0,
  };
}

function presentDeposit({ deposit }, { depositCents }) {
  return depositCents === 0 ? null : { percent: deposit.percent ?? null, amountCents: depositCents };
}

/** Builds what a customer may see of an estimate record. `sections` and `fees` hold the work that is not optional. */
export function buildEstimatePresentation(record) {
  const { estimate, totals } = record;
  const isRequired = (item) => item.optionGroupId === null;
  const sections = presentSections(record.lineItems.filter(isRequired));
  const fees = record.extraFees.filter(isRequired).map((fee) => presentFee(fee, estimate.currency));
  return {
    estimateId: estimate.id,
    quoteNumber: formatQuoteNumber(estimate.quoteNumber),
    title: estimate.title,
    variantLabel: estimate.variantLabel,
    scopeText: estimate.scopeText,
    paymentTerms: estimate.paymentTerms,
    warranty: estimate.warranty,
    issueDate: estimate.issueDate,
    validUntil: estimate.validUntil,
    currency: estimate.currency,
    priceDetail: estimate.priceDetail,
    isDraft: findReadinessProblem(record) !== null,
    sections,
    fees,
    requiredCents: sumCents(sections, (section) => section.subtotalCents) + sumCents(fees),
    options: record.optionGroups.map((group) => presentOption(group, record)),
    totalRows: listTotalRows(estimate, totals),
    taxCents: totals.taxCents,
    totalCents: totals.totalCents,
    deposit: presentDeposit(estimate, totals),
  };
}
