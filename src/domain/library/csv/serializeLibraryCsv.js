import { serializeCsv } from "../../../utils/csv";
import { formatMoneyInput } from "../../../utils/money";
import { SECTION_LABELS } from "../../sections";
import { getTradeLabel } from "../trades";

const STANDARD_COLUMNS = {
  id: (item) => item.id,
  section: (item) => SECTION_LABELS[item.section],
  trade: (item) => getTradeLabel(item.trade),
  name: (item) => item.name,
  pricingMode: (item) => item.pricingMode,
  unit: (item) => item.unit,
  potSize: (item) => item.potSize,
  price: (item) => formatMoneyInput(item.priceCents),
  costClass: (item) => item.costClass,
};

export function serializeLibraryCsv(libraryItems) {
  const hasCosts = libraryItems.some((item) => item.costCents !== null);
  const columns = hasCosts
    ? { ...STANDARD_COLUMNS, cost: (item) => formatMoneyInput(item.costCents) }
    : STANDARD_COLUMNS;
  const cellFormatters = Object.values(columns);
  return serializeCsv([
    Object.keys(columns),
    ...libraryItems.map((item) => cellFormatters.map((formatCell) => formatCell(item))),
  ]);
}
