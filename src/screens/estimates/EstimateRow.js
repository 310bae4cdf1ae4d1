import { useNavigation } from "@react-navigation/native";
import { memo } from "react";

import { RecordRow } from "../../components";
import { formatQuoteNumber } from "../../domain/documentNumbers";
import { getEstimateBadge } from "../../domain/estimates/estimateBadge";
import { useCurrentDate } from "../../state/useCurrentDate";
import { formatMoney } from "../../utils/money";
import { joinDetails } from "../../utils/text";
import { getEstimateRouteName } from "./estimateNavigation";

function describeEstimate({ quoteNumber, variantCount, variantLabel, title }) {
  const description = variantCount > 1 ? `${variantCount} variants` : variantLabel || title;
  return joinDetails([formatQuoteNumber(quoteNumber), description]);
}

export const EstimateRow = memo(function EstimateRow({ estimate }) {
  const navigation = useNavigation();
  const badge = getEstimateBadge(estimate, useCurrentDate());
  return (
    <RecordRow
      customerName={estimate.customerName}
      description={describeEstimate(estimate)}
      amount={formatMoney(estimate.totalCents)}
      badge={badge}
      onPress={() => navigation.navigate(getEstimateRouteName(estimate), { estimateId: estimate.id })}
    />
  );
});
