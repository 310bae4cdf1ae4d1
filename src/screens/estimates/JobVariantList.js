import { useNavigation } from "@react-navigation/native";

import { Badge, CardList, ListRow, SectionHeader, SwitchRow } from "../../components";
import { formatQuoteNumber } from "../../domain/documentNumbers";
import { getEstimateBadge } from "../../domain/estimates/estimateBadge";
import { useCurrentDate } from "../../state/useCurrentDate";
import { formatMoney } from "../../utils/money";
import { joinDetails } from "../../utils/text";

function VariantRow({ variant, isCurrent }) {
  const navigation = useNavigation();
  const badge = getEstimateBadge(variant, useCurrentDate());
  const quoteNumber = formatQuoteNumber(variant.quoteNumber);
  return (
    <ListRow
      title={variant.variantLabel || quoteNumber}
      subtitle={joinDetails([variant.variantLabel && quoteNumber, isCurrent && "Shown here"])}
      value={formatMoney(variant.totalCents)}
      valueCaption={<Badge {...badge} />}
      onPress={isCurrent ? undefined : () => navigation.replace("EstimateDetail", { estimateId: variant.id })}
    />
  );
}

/** `sharingSwitch` is `{ value, onChange }` when the variants can be shared as one PDF, and null otherwise. */
export function JobVariantList({ variants, estimateId, sharingSwitch }) {
  return (
    <>
      <SectionHeader title="Variants of this job" />
      <CardList>
        {variants.map((variant) => (
          <VariantRow key={variant.id} variant={variant} isCurrent={variant.id === estimateId} />
        ))}
        {sharingSwitch ? (
          <SwitchRow title="Share them as one PDF" subtitle="With a comparison on page one" {...sharingSwitch} />
        ) : null}
      </CardList>
    </>
  );
}
