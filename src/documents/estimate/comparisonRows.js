import { alignEntries } from "../../domain/estimates/compareVariants";
import { SECTION_LABELS, SECTIONS } from "../../domain/sections";
import { formatMoney } from "../../utils/money";
import { html } from "../html";
import { renderCheckbox } from "../tables";

const SECTION_ORDER = SECTIONS.map((section) => SECTION_LABELS[section]);

const formatWorkAmount = ({ priceDetail }, cents) => (priceDetail === "single" ? "Included" : formatMoney(cents));

export function listSectionAndFeeRows(presentations) {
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
