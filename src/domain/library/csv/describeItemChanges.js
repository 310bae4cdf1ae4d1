import { formatMoney } from "../../../utils/money";
import { SECTION_LABELS } from "../../sections";
import { COST_CLASS_LABELS } from "../libraryItem";
import { getTradeLabel } from "../trades";

const PRICING_MODE_LABELS = { unit: "unit", hour: "hour", potSize: "pot size" };

const FIELDS = {
  name: { label: "Name" },
  section: { label: "Section", format: (section) => SECTION_LABELS[section] },
  unit: { label: "Unit" },
  potSize: { label: "Pot size" },
  priceCents: { label: "Price", format: formatMoney },
  costCents: { label: "Your cost", format: formatMoney },
  trade: { label: "Trade", format: getTradeLabel },
  pricingMode: { label: "Priced by", format: (pricingMode) => PRICING_MODE_LABELS[pricingMode] },
  costClass: { label: "Counts as", format: (costClass) => COST_CLASS_LABELS[costClass] },
};

/** Returns `[{ label, oldText, newText }]`, one entry for each changed field. */
export function describeItemChanges(item, changes) {
  return Object.keys(changes).map((field) => {
    const { label, format = String } = FIELDS[field];
    const formatValue = (value) => (value === null ? "none" : format(value));
    return { label, oldText: formatValue(item[field]), newText: formatValue(changes[field]) };
  });
}
