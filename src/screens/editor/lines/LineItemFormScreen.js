import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";

import { Button, CardList, FormSwitchRow, IconButton, Screen } from "../../../components";
import { PricedItemFields } from "../../../components/PricedItemFields";
import { lineItemSchema, toLineItemFormValues } from "../../../domain/lineItems/lineItemSchema";
import { splitOptionValues } from "../../../domain/lineItems/options";
import { SECTIONS } from "../../../domain/sections";
import { saveLineItem } from "../../../services/editor/lineItems";
import { EstimateRecordScreen } from "../EstimateRecordScreen";
import { OptionFields } from "../options/OptionFields";
import { useEstimateEditing } from "../useEstimateEditing";
import { useRecoverableForm } from "../useRecoverableForm";
import { LineSource } from "./LineSource";
import { LineTotal } from "./LineTotal";

/** A new line starts in the section of the last one, and in the option that it is being added to. */
function getInitialLine({ lineItems }, { lineItemId, optionGroupId }) {
  const storedLine = lineItems.find(({ id }) => id === lineItemId);
  const previousLine = lineItems.findLast((line) => !optionGroupId || line.optionGroupId === optionGroupId);
  return storedLine ?? { section: previousLine?.section ?? SECTIONS[0], optionGroupId };
}

function LineItemForm({ record, navigation, route }) {
  const { runEdit, deleteWithUndo } = useEstimateEditing(record.estimate.id);
  const [lineItem] = useState(() => getInitialLine(record, route.params));
  const isNew = lineItem.id === undefined;
  const { form, allowLeaving } = useRecoverableForm({
    resolver: zodResolver(lineItemSchema),
    defaultValues: toLineItemFormValues(lineItem, record.optionGroups),
  });

  function closeForm() {
    allowLeaving();
    navigation.goBack();
  }

  async function saveLine({ isSavedToLibrary, settingValue, ...values }) {
    await runEdit(saveLineItem, {
      lineItemId: lineItem.id,
      isSavedToLibrary,
      settingValue,
      ...splitOptionValues(values),
    });
    closeForm();
  }

  async function deleteLine() {
    await deleteWithUndo({ lineItemIds: [lineItem.id] }, "1 line deleted");
    closeForm();
  }

  return (
    <Screen
      title={isNew ? "Custom line" : "Edit line"}
      header="close"
      headerRight={
        isNew ? null : <IconButton icon="trash-outline" label="Delete line" color="red" onPress={deleteLine} />
      }
      bottomBar={
        <>
          <LineTotal form={form} />
          <Button title="Save line" haptic="save" onPress={form.handleSubmit(saveLine)} />
        </>
      }
    >
      <PricedItemFields
        form={form}
        unitSystem={record.estimate.unitSystem}
        hasQuantity
        autoFocus={lineItem.unitPriceCents === null ? "price" : isNew}
      >
        <LineSource form={form} record={record} lineItem={lineItem} />
      </PricedItemFields>
      <OptionFields form={form} record={record} />
      <CardList>
        <FormSwitchRow form={form} name="isTaxExempt" title="Tax exempt" subtitle="No tax is charged on this line" />
        {lineItem.libraryItemId ? null : (
          <FormSwitchRow
            form={form}
            name="isSavedToLibrary"
            title="Save to library"
            subtitle="Use it on other estimates"
          />
        )}
      </CardList>
    </Screen>
  );
}

export function LineItemFormScreen(screenProps) {
  return (
    <EstimateRecordScreen title="Line" header="close">
      {(record) => <LineItemForm record={record} {...screenProps} />}
    </EstimateRecordScreen>
  );
}
