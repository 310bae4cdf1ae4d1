import { SECTION_LABELS, SECTIONS } from "../../domain/sections";
import { formatMoney } from "../../utils/money";
import { html } from "../html";
import { renderCheckbox } from "../tables";

const SECTION_ORDER = SECTIONS.map((section) => SECTION_LABELS[section]);

/**
 * Aligns the `[label, cell]` entries of each variant into `{ label, cells }` rows, with one cell for each variant.
 * A label that a variant repeats, such as two lines of the same name, gets a row for each occurrence.
 */
function alignEntries(presentations, listEntries) {
  const rowsByLabel = new Map();
  presentations.forEach((presentation, columnIndex) => {
    for (const [label, cell] of listEntries(presentation)) {
      const rows = rowsByLabel.get(label) ?? [];
      if (!rows.some(({ cells }) => cells[columnIndex] === null)) {
        rows.push({ label, cells: presentations.map(() => null) });
      }
      rows.find(({ cells }) => cells[columnIndex] === null).cells[columnIndex] = cell;
      rowsByLabel.set(label, rows);
    }
  });
  return [...rowsByLabel.values()].flat();
}

const formatWorkAmount = ({ priceDetail }, cents) => (priceDetail === "single" ? "Included" : formatMoney(cents));

/** The required lines that are absent from a variant or differ in quantity. */
export function listDifferenceRows(presentations) {
  const rows = alignEntries(presentations, ({ sections }) =>
    sections.flatMap(({ lines }) => lines.map(({ name, quantityText }) => [name, quantityText])),
  );
  return rows.filter(({ cells }) => new Set(cells).size > 1);
}

export function listWorkRows(presentations) {
  const sectionRows = alignEntries(presentations, (presentation) =>
    presentation.sections.map(({ label, subtotalCents }) => [label, formatWorkAmount(presentation, subtotalCents)]),
  );
  const feeRows = alignEntries(presentations, (presentation) =>
    presentation.fees.map(({ name, amountCents }) => [name, formatWorkAmount(presentation, amountCents)]),
  );
  sectionRows.sort((first, second) => SECTION_ORDER.indexOf(first.label) - SECTION_ORDER.indexOf(second.label));
  return [...sectionRows, ...feeRows];
}

export function listOptionRows(presentations) {
  return alignEntries(presentations, ({ options }) =>
    options.map(({ name, isAccepted, amountCents }) => [
      name,
      html`${renderCheckbox(isAccepted)}${formatMoney(amountCents)}`,
    ]),
  );
}

export function listPriceRows(presentations) {
  const totalCells = presentations.map(({ totalCents }) => formatMoney(totalCents));
  return [
    ...alignEntries(presentations, ({ totalRows }) =>
      totalRows.map(({ label, amountCents }) => [label, formatMoney(amountCents)]),
    ),
    { label: "Total", cells: totalCells, emphasis: "total" },
    ...alignEntries(presentations, ({ deposit }) =>
      deposit ? [["Deposit due", formatMoney(deposit.amountCents)]] : [],
    ),
  ];
}
