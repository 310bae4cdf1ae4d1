import { Badge, ListRow } from "../../components";
import {
  COST_CLASS_LABELS,
  createLineItemFromLibraryItem,
  describeLibraryPrice,
  describePricingUnit,
  getLibraryItemTitle,
} from "../../domain/library/libraryItem";
import { calculateMargin } from "../../domain/lineItems/margin";
import { useWordLocalizer } from "../../state/useWordLocalizer";
import { formatMoney } from "../../utils/money";
import { joinDetails } from "../../utils/text";

function describeMargin(item) {
  const { marginPercent } = calculateMargin([createLineItemFromLibraryItem(item, "1")]);
  return marginPercent === null ? null : `${marginPercent}% margin`;
}

/** `details` follow the item's cost class under its title; null entries are skipped. */
export function LibraryItemRow({ item, details = [describeMargin(item)], onPress }) {
  const localize = useWordLocalizer();
  const title = getLibraryItemTitle(item);
  return (
    <ListRow
      label={`${title}, ${describeLibraryPrice(item)}`}
      title={title}
      subtitle={joinDetails([localize(COST_CLASS_LABELS[item.costClass]), ...details])}
      value={item.priceCents === null ? <Badge label="No price" tone="amber" /> : formatMoney(item.priceCents)}
      valueCaption={describePricingUnit(item.unit)}
      onPress={onPress}
    />
  );
}
