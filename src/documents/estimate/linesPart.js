import { localizeWords } from "../../domain/regionalWords";
import { html } from "../html";
import { renderCheckbox, renderLineTable } from "../tables";

function renderOptionTable(option, hasPrices) {
  return renderLineTable({
    title: html`${renderCheckbox(option.isAccepted)}<span class="option-name">Option: ${option.name}</span>`,
    lines: [...option.lines, ...option.fees],
    subtotalLabel: option.isAccepted ? "Option total" : "Option total (not included)",
    subtotalCents: option.amountCents,
    hasPrices,
  });
}

/** Returns the `{ title, blocks }` that list an estimate's lines, with only the prices that `priceDetail` allows. */
export function buildLinesPart({ priceDetail, sections, options, currency }) {
  const hasPrices = priceDetail === "itemized";
  const sectionTables = sections.map(({ label, lines, subtotalCents }) =>
    renderLineTable({
      title: label,
      lines,
      subtotalCents: priceDetail === "single" ? undefined : subtotalCents,
      hasPrices,
    }),
  );

  return {
    title: hasPrices ? localizeWords("Itemized lines", currency) : "Details of the work",
    hasLongBlocks: true,
    blocks: [...sectionTables, ...options.map((option) => renderOptionTable(option, hasPrices))],
  };
}
