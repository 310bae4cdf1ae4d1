import { formatQuoteNumber } from "../documentNumbers";

/** Names a variant for a customer; `index` is its position among the variants being compared. */
export function formatVariantName({ variantLabel }, index) {
  return variantLabel || `Option ${index + 1}`;
}

function listRequiredItems({ sections, fees }) {
  const lines = sections.flatMap((section) => section.lines);
  return [...lines, ...fees].map(({ name, quantityText = "" }) => ({ name, quantityText }));
}

/** Returns what a presentation offers under each name: its quantities, "" if those are hidden, or "Optional". */
function describeItemsByName(presentation) {
  const descriptionsByName = new Map(presentation.options.map(({ name }) => [name, "Optional"]));
  const items = listRequiredItems(presentation);
  for (const { name } of items) {
    const quantities = items.filter((item) => item.name === name).map((item) => item.quantityText);
    descriptionsByName.set(name, presentation.priceDetail === "itemized" ? quantities.join(" + ") : "");
  }
  return descriptionsByName;
}

/**
 * Lists the items in which presentations differ, as `{ name, cells }` with one cell for each presentation.
 * A cell is null where the item is absent.
 */
export function listVariantDifferences(presentations) {
  const columns = presentations.map(describeItemsByName);
  const names = new Set(columns.flatMap((column) => [...column.keys()]));
  return [...names]
    .map((name) => ({ name, cells: columns.map((column) => column.get(name) ?? null) }))
    .filter(({ cells }) => new Set(cells).size > 1);
}

/** "Q-0042 · Better · Front beds and patio" */
export function formatEstimateSubtitle({ quoteNumber, variantLabel, title }) {
  return [formatQuoteNumber(quoteNumber), variantLabel, title].filter(Boolean).join(" · ");
}
