/** Names a variant for a customer; `index` is its position among the variants being compared. */
export function formatVariantName({ variantLabel }, index) {
  return variantLabel || `Option ${index + 1}`;
}
