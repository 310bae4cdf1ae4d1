import { useWatch } from "react-hook-form";

import { CardList, ListRow, Notice, showPrompt } from "../../../components";
import { createLineItemFromLibraryItem, isLineForItem } from "../../../domain/library/libraryItem";
import { formatLineName } from "../../../domain/lineItems/lineItem";
import { toPricedItemFormValues } from "../../../domain/lineItems/pricedItemSchema";
import { applyRuleSetting, getRuleSetting, listLinkedLineItems } from "../../../domain/lineItems/ruleSetting";
import { getLibraryItem } from "../../../services/library/libraryItems";
import { useServiceQuery } from "../../../state/useServiceQuery";
import { joinWithAnd } from "../../../utils/text";
import { useSwapMenu } from "../../library/useSwapMenu";
import { FormulaNotice } from "./FormulaNotice";

const SWAPPED_FIELD_NAMES = ["description", "pricingMode", "potSize", "unitPriceCents", "unitCostCents"];
const SET_VALUE_OPTIONS = { shouldDirty: true, shouldValidate: true };

function SettingRow({ form, record, lineItem, setting }) {
  const linkedNames = listLinkedLineItems(lineItem, record).map(formatLineName);

  async function promptForSetting() {
    const { label, unit, value, field } = setting;
    const settingValue = await showPrompt({
      title: `Change the ${label.toLowerCase()}`,
      label,
      unit,
      initialValue: value,
      schema: field,
      isNumeric: true,
      confirmTitle: "Recalculate",
      icon: "calculator",
    });
    if (settingValue === null) return;
    form.setValue("settingValue", settingValue, SET_VALUE_OPTIONS);
    form.setValue("quantity", applyRuleSetting(lineItem, settingValue, record).quantity, SET_VALUE_OPTIONS);
  }

  return (
    <ListRow
      hasChevron
      title={setting.label}
      subtitle={linkedNames.length > 0 ? `Also for ${joinWithAnd(linkedNames)}` : undefined}
      value={`${setting.value} ${setting.unit}`}
      onPress={promptForSetting}
    />
  );
}

function SwapRow({ form, libraryItem }) {
  const showSwapMenu = useSwapMenu();

  function swapItem(item) {
    const values = toPricedItemFormValues(createLineItemFromLibraryItem(item, form.getValues("quantity")));
    for (const name of SWAPPED_FIELD_NAMES) form.setValue(name, values[name], SET_VALUE_OPTIONS);
    form.setValue("libraryItemId", item.id, SET_VALUE_OPTIONS);
  }

  return (
    <ListRow
      hasChevron
      title="Swap material"
      subtitle="Another from your library, in the same quantity"
      onPress={() => showSwapMenu(libraryItem, swapItem)}
    />
  );
}

/** Where a line's quantity and price come from, with the controls that change its setting and its material. */
export function LineSource({ form, record, lineItem }) {
  const [libraryItemId, settingValue, description, unit, potSize] = useWatch({
    control: form.control,
    name: ["libraryItemId", "settingValue", "description", "unit", "potSize"],
    exact: true,
  });
  const { data: libraryItem } = useServiceQuery(
    getLibraryItem,
    { libraryItemId },
    { isEnabled: libraryItemId !== null },
  );
  const calculatedLine = settingValue === null ? lineItem : applyRuleSetting(lineItem, settingValue, record);
  const setting = getRuleSetting(calculatedLine, record);
  const isSwappable = Boolean(libraryItem?.material) && libraryItem.unit === unit;
  const isPriceSavedToLibrary =
    libraryItem?.priceCents === null && isLineForItem({ description, unit, potSize }, libraryItem);

  return (
    <>
      {isPriceSavedToLibrary ? (
        <Notice icon="pricetag" message="The price you type is saved in your library too." />
      ) : null}
      <FormulaNotice form={form} lineItem={calculatedLine} />
      {setting || isSwappable ? (
        <CardList>
          {setting ? <SettingRow form={form} record={record} lineItem={lineItem} setting={setting} /> : null}
          {isSwappable ? <SwapRow form={form} libraryItem={libraryItem} /> : null}
        </CardList>
      ) : null}
    </>
  );
}
