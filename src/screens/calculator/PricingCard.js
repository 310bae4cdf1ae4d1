import { CardList, FormSwitchRow, ListRow, showActionMenu, showPrompt } from "../../components";
import { formatLineQuantity } from "../../domain/estimates/lineItems";
import { moneyField } from "../../domain/fields";
import { describeLibraryPrice, describePricingUnit, getLibraryItemTitle } from "../../domain/library/libraryItem";
import { calculateLineAmount } from "../../domain/pricing/calculateTotals";
import { saveLibraryItem } from "../../services/library/libraryItems";
import { useServiceRunner } from "../../state/ServiceProvider";
import { formatMoney, formatMoneyInput } from "../../utils/money";

function formatAmount(lineItem) {
  return lineItem && lineItem.unitPriceCents !== null ? formatMoney(calculateLineAmount(lineItem)) : undefined;
}

/** Chooses the library item that prices the material, and whether its labor is added. The lines may be undefined. */
export function PricingCard({ form, items: { materialItems, laborItem }, materialItem, materialLine, laborLine }) {
  const runService = useServiceRunner();

  async function promptForPrice() {
    const priceCents = await showPrompt({
      title: getLibraryItemTitle(materialItem),
      message: "This price is saved in your library.",
      icon: "pricetag",
      label: `Price ${describePricingUnit(materialItem.unit)}`,
      initialValue: materialItem.priceCents === null ? "" : formatMoneyInput(materialItem.priceCents),
      prefix: "$",
      isNumeric: true,
      schema: moneyField(),
    });
    if (priceCents === null) return;
    const { id } = await runService(saveLibraryItem, { ...materialItem, id: materialItem.id ?? undefined, priceCents });
    form.setValue("libraryItemId", id);
  }

  function showItemMenu() {
    const itemActions = materialItems.map((item) => ({
      title: getLibraryItemTitle(item),
      subtitle: describeLibraryPrice(item),
      icon: item === materialItem ? "checkmark-circle" : "ellipse-outline",
      onPress: () => form.setValue("libraryItemId", item.id),
    }));
    const priceAction = materialItem.priceCents !== null && {
      title: "Change price",
      icon: "pencil",
      onPress: promptForPrice,
    };
    return showActionMenu({ title: "Price from your library", actions: [...itemActions, priceAction] });
  }

  return (
    <CardList>
      <ListRow
        hasChevron
        icon="pricetag"
        iconColor="amber"
        title={getLibraryItemTitle(materialItem)}
        subtitle={describeLibraryPrice(materialItem)}
        value={formatAmount(materialLine)}
        onPress={showItemMenu}
      />
      {materialItem.priceCents === null ? (
        <ListRow hasChevron icon="pencil" iconColor="blue" title="Set a price" onPress={promptForPrice} />
      ) : null}
      {laborItem ? (
        <FormSwitchRow
          form={form}
          name="includesLabor"
          title="Add labor too"
          subtitle={[laborItem.name, laborLine && formatLineQuantity(laborLine), formatAmount(laborLine)]
            .filter(Boolean)
            .join(" · ")}
        />
      ) : null}
    </CardList>
  );
}
