import { renderAmountTable, renderLineTable } from "../tables";

const listNames = (items) => items.map((item) => item.name).join("; ");

function renderItemizedTables({ sections, fees, options, taxAmounts }) {
  // The note under a line is its tax status; the working behind its quantity belongs to the estimate.
  const toInvoiceLine = (line) => ({ ...line, formulaNote: line.isTaxExempt && taxAmounts.length > 0 && "Tax exempt" });
  const groups = [
    ...sections.map(({ label, lines }) => ({ title: label, lines })),
    ...options.map(({ name, lines, fees: optionFees }) => ({
      title: `Option: ${name}`,
      lines: [...lines, ...optionFees],
    })),
    { title: "Fees", lines: fees },
  ];
  return groups
    .filter(({ lines }) => lines.length > 0)
    .map(({ title, lines }) => renderLineTable({ title, lines: lines.map(toInvoiceLine) }));
}

function listRequiredRows({ priceDetail, sections, fees, requiredCents }) {
  if (priceDetail === "sections") {
    return [
      ...sections.map(({ label, lines, subtotalCents }) => ({
        label,
        detail: listNames(lines),
        amountCents: subtotalCents,
      })),
      ...fees.map(({ name, amountCents }) => ({ label: name, amountCents })),
    ];
  }
  const items = [...sections.flatMap((section) => section.lines), ...fees];
  return items.length === 0
    ? []
    : [{ label: "All work as described", detail: listNames(items), amountCents: requiredCents }];
}

/** Shows the same prices as the estimate that the customer accepted, and no others. */
export function renderWorkTables(work) {
  if (work.priceDetail === "itemized") return renderItemizedTables(work);
  const optionRows = work.options.map(({ name, amountCents }) => ({ label: name, amountCents }));
  return renderAmountTable({ label: "Work", rows: [...listRequiredRows(work), ...optionRows] });
}
