import { formatMoney } from "../../utils/money";
import { joinDetails } from "../../utils/text";
import { formatQuoteNumber } from "../documentNumbers";
import { isCurrentAccepted, isEstimateOpen } from "./estimateStatus";

const TIER_LABELS = ["Good", "Better", "Best"];

/** Names a variant for a customer; `index` is its position among the variants being compared. */
export function formatVariantName({ variantLabel }, index) {
  return variantLabel || `Choice ${index + 1}`;
}

/**
 * The label offered for a job's next variant: the next tier while its `variants` follow the tiers, or else a number.
 */
export function suggestVariantLabel(variants) {
  const hasTierLabels = variants.every(
    ({ variantLabel }, index) => variantLabel === TIER_LABELS[index] || (index === 0 && variantLabel === ""),
  );
  return formatVariantName({ variantLabel: hasTierLabels ? TIER_LABELS[variants.length] : "" }, variants.length);
}

/** An unlabeled estimate becomes "Good" when its variant is labeled "Better". */
export function getOriginalLabel({ variantLabel }, newVariantLabel) {
  return variantLabel === "" && newVariantLabel === TIER_LABELS[1] ? TIER_LABELS[0] : variantLabel;
}

/** "Q-0042 · Better · Front beds and patio" */
export function formatEstimateSubtitle({ quoteNumber, variantLabel, title }) {
  return joinDetails([formatQuoteNumber(quoteNumber), variantLabel, title]);
}

/** The accepted variant that `estimate` replaced, or would replace if it were accepted. */
function findReplacedVariant(estimate, variants) {
  return variants.find((variant) =>
    isEstimateOpen(estimate) ? isCurrentAccepted(variant) : variant.replacedByEstimateId === estimate.id,
  );
}

/** Tells a customer how `estimate` compares with the one that they accepted before. Null if it is no revision. */
export function describeRevision(estimate, variants) {
  const acceptedEstimate = findReplacedVariant(estimate, variants);
  if (!acceptedEstimate) return null;
  const differenceCents = estimate.totalCents - acceptedEstimate.totalCents;
  const comparison =
    differenceCents === 0
      ? "The price is the same"
      : `It is ${formatMoney(Math.abs(differenceCents))} ${differenceCents > 0 ? "more" : "less"}`;
  const quoteNumber = formatQuoteNumber(acceptedEstimate.quoteNumber);
  return `This replaces ${quoteNumber}, accepted at ${formatMoney(acceptedEstimate.totalCents)}. ${comparison}.`;
}

/** A tier label means nothing once an estimate has no variants left. */
export function removeTierLabel(variantLabel) {
  return TIER_LABELS.includes(variantLabel) ? "" : variantLabel;
}
