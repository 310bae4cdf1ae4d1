import { Badge, ListRow } from "../../components";
import {
  COST_CLASS_LABELS,
  describeLibraryPrice,
  describePricingUnit,
  getLibraryItemTitle,
} from "../../domain/library/libraryItem";
import { SECTION_LABELS } from "../../domain/sections";
import { formatMoney } from "../../utils/money";

export function LibraryItemRow({ item, hasSection, onPress }) {
  const title = getLibraryItemTitle(item);
  const isPriced = item.priceCents !== null;
  const details = [
    hasSection && SECTION_LABELS[item.section],
    COST_CLASS_LABELS[item.costClass],
    item.costCents !== null && `cost ${formatMoney(item.costCents)}`,
  ];
  return (
    <ListRow
      label={`${title}, ${describeLibraryPrice(item)}`}
      title={title}
      subtitle={details.filter(Boolean).join(" · ")}
      value={isPriced ? formatMoney(item.priceCents) : <Badge label="No price" tone="amber" />}
      valueCaption={describePricingUnit(item.unit)}
      onPress={onPress}
    />
  );
}
