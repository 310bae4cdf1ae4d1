import { showPrompt } from "../../components";
import { createMoneyField } from "../../domain/fields";
import { describePricingUnit, getLibraryItemTitle } from "../../domain/library/libraryItem";
import { saveLibraryItem } from "../../services/library/libraryItems";
import { useServiceRunner } from "../../state/ServiceProvider";
import { formatMoneyInput } from "../../utils/money";

/** Returns `promptForPrice(item)`, which resolves to the item as saved, or null. An item with a null id is created. */
export function usePricePrompt() {
  const runService = useServiceRunner();
  return async function promptForPrice(item) {
    const priceCents = await showPrompt({
      title: getLibraryItemTitle(item),
      message: "This price is saved in your library.",
      icon: "pricetag",
      label: `Price ${describePricingUnit(item.unit)}`,
      initialValue: formatMoneyInput(item.priceCents),
      prefix: "$",
      isNumeric: true,
      schema: createMoneyField(),
    });
    return priceCents === null ? null : runService(saveLibraryItem, { ...item, id: item.id ?? undefined, priceCents });
  };
}
