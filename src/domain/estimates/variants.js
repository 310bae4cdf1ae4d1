import { formatQuoteNumber } from "../documentNumbers";

/** Names a variant for a customer; `index` is its position among the variants being compared. */
export function formatVariantName({ variantLabel }, index) {
  return variantLabel || `Option ${index + 1}`;
}

/** "Q-0042 · Better · Front beds and patio" */
export function formatEstimateSubtitle({ quoteNumber, variantLabel, title }) {
  return [formatQuoteNumber(quoteNumber), variantLabel, title].filter(Boolean).join(" · ");
}
