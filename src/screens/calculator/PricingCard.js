import { useWatch } from "react-hook-form";

import { CardList, FormSwitchRow, ListRow, showActionMenu } from "../../components";
import { describeLibraryPrice, getLibraryItemTitle } from "../../domain/library/libraryItem";
import { formatLineQuantity } from "../../domain/lineItems/lineItem";
import { calculateLineAmount } from "../../domain/pricing/calculateTotals";
import { useWordLocalizer } from "../../state/useWordLocalizer";
import { formatMoney } from "../../utils/money";
import { joinDetails } from "../../utils/text";
import { usePricePrompt } from "../library/usePricePrompt";

function formatAmount(lineItem) {
  return lineItem && lineItem.unitPriceCents !== null ? formatMoney(calculateLineAmount(lineItem)) : undefined;
}

/** Chooses the library item that prices the material, and whether its labor is added. The lines may be undefined. */
export function PricingCard({ form, items: { materialItems, laborItem }, materialItem, materialLine, laborLine }) {
  const localize = useWordLocalizer();
  const promptForPrice = usePricePrompt();
  const includesLabor = useWatch({ control: form.control, name: "includesLabor" });
  const isLaborUnpriced = includesLabor && Boolean(laborItem?.id) && laborItem.priceCents === null;

  async function setMaterialPrice() {
    const savedItem = await promptForPrice(materialItem);
    if (savedItem) form.setValue("libraryItemId", savedItem.id);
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
      onPress: setMaterialPrice,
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
        <ListRow hasChevron icon="pencil" iconColor="blue" title="Set a price" onPress={setMaterialPrice} />
      ) : null}
      {laborItem ? (
        <FormSwitchRow
          form={form}
          name="includesLabor"
          title={localize("Add labor too")}
          subtitle={joinDetails([laborItem.name, laborLine && formatLineQuantity(laborLine), formatAmount(laborLine)])}
        />
      ) : null}
      {isLaborUnpriced ? (
        <ListRow
          hasChevron
          icon="pencil"
          iconColor="blue"
          title={`Price “${laborItem.name}”`}
          onPress={() => promptForPrice(laborItem)}
        />
      ) : null}
    </CardList>
  );
}
