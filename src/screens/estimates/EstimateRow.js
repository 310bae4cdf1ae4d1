import { RecordRow } from "../../components";
import { formatQuoteNumber } from "../../domain/documentNumbers";
import { getEstimateBadge } from "../../domain/estimates/estimateBadge";
import { useCurrentDate } from "../../state/useCurrentDate";
import { formatMoney } from "../../utils/money";
import { joinDetails } from "../../utils/text";

function describeEstimate({ quoteNumber, variantCount, variantLabel, title }) {
  const description = variantCount > 1 ? `${variantCount} variants` : variantLabel || title;
  return joinDetails([formatQuoteNumber(quoteNumber), description]);
}

export function EstimateRow({ estimate, onPress }) {
  const badge = getEstimateBadge(estimate, useCurrentDate());
  return (
    <RecordRow
      customerName={estimate.customerName}
      description={describeEstimate(estimate)}
      amount={formatMoney(estimate.totalCents)}
      badge={badge}
      onPress={onPress}
    />
  );
}
