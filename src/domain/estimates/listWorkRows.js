import { sumCents } from "../../utils/money";

const toFeeRow = (fee) => ({ id: fee.id, label: fee.name, amountCents: fee.amountCents });

function toLineRow({ id, name, quantityText, unitPriceCents, amountCents }) {
  return { id, label: name, quantityText, unitPriceCents, amountCents };
}

const toSectionRow = ({ section, label, subtotalCents }) => ({ id: section, label, amountCents: subtotalCents });

function listItemizedRows({ sections, fees }) {
  const feeHeading = { id: "fees", label: "Fees", amountCents: sumCents(fees) };
  return [
    ...sections.flatMap((section) => [{ ...toSectionRow(section), isHeading: true }, ...section.lines.map(toLineRow)]),
    ...(fees.length > 0 ? [{ ...feeHeading, isHeading: true }, ...fees.map(toFeeRow)] : []),
  ];
}

function listSinglePriceRows({ sections, fees, requiredCents }) {
  if (sections.length + fees.length === 0) return [];
  const detail = sections.map((section) => section.label).join(", ");
  return [{ id: "work", label: "The complete job", detail, amountCents: requiredCents }];
}

const ROW_LISTERS = {
  itemized: listItemizedRows,
  sections: ({ sections, fees }) => [...sections.map(toSectionRow), ...fees.map(toFeeRow)],
  single: listSinglePriceRows,
};

/**
 * Lists a presentation's required work at its `priceDetail`. A row has `id`, `label` and `amountCents`, and may have
 * `isHeading`, a `detail`, or `quantityText` with `unitPriceCents`.
 */
export function listWorkRows(presentation) {
  return ROW_LISTERS[presentation.priceDetail](presentation);
}
