import { useCallback, useState } from "react";

import { Button, Screen, useDiscardGuard } from "../../components";
import { createLineItemFromLibraryItem } from "../../domain/library/libraryItem";
import { addLineItems } from "../../services/estimates/addLineItems";
import { listLibraryItemsByIds } from "../../services/library/libraryItems";
import { useServiceRunner } from "../../state/ServiceProvider";
import { AddLinesBar } from "./AddLinesBar";
import { LibraryFilters, NO_FILTER } from "./LibraryFilters";
import { LibraryList } from "./LibraryList";
import { PickerRow } from "./PickerRow";

/** With the `optionGroupId` param, the lines join that option. */
export function LibraryPickerScreen({ navigation, route }) {
  const { estimateId, optionGroupId = null } = route.params;
  const runService = useServiceRunner();
  const [filter, setFilter] = useState(NO_FILTER);
  const [lineItemsByItemId, setLineItemsByItemId] = useState(new Map());
  const lineItems = [...lineItemsByItemId.values()];
  const allowLeaving = useDiscardGuard(lineItems.length > 0);

  const changeQuantity = useCallback((item, quantity) => {
    setLineItemsByItemId((previousLineItems) => {
      const nextLineItems = new Map(previousLineItems);
      if (quantity === null) nextLineItems.delete(item.id);
      else nextLineItems.set(item.id, createLineItemFromLibraryItem(item, quantity));
      return nextLineItems;
    });
  }, []);

  async function saveChosenLines() {
    // The items are read again, because a price that was just set may not have reached `lineItems` yet.
    const items = await runService(listLibraryItemsByIds, { libraryItemIds: [...lineItemsByItemId.keys()] });
    const pricesByItemId = new Map(items.map(({ id, priceCents }) => [id, priceCents]));
    const newLineItems = lineItems.map((line) => ({
      ...line,
      optionGroupId,
      unitPriceCents: pricesByItemId.get(line.libraryItemId),
    }));
    if (newLineItems.length > 0) await runService(addLineItems, { estimateId, lineItems: newLineItems });
    allowLeaving();
  }

  async function addAndClose() {
    await saveChosenLines();
    if (optionGroupId) navigation.goBack();
    else navigation.popTo("EstimateEditor", { estimateId, initialTab: "lines" });
  }

  async function addAndOpenCustomLine() {
    await saveChosenLines();
    navigation.replace("LineItemForm", { estimateId, optionGroupId });
  }

  return (
    <Screen
      title="Add lines"
      header="close"
      layout="list"
      headerRight={
        <Button
          title="Custom line"
          icon="create-outline"
          variant="tinted"
          size="small"
          onPress={addAndOpenCustomLine}
        />
      }
      toolbar={<LibraryFilters filter={filter} onChange={setFilter} />}
      bottomBar={<AddLinesBar lineItems={lineItems} onAdd={addAndClose} />}
    >
      <LibraryList
        filter={filter}
        onChangeFilter={setFilter}
        renderItem={(item) => (
          <PickerRow
            item={item}
            quantity={lineItemsByItemId.get(item.id)?.quantity ?? null}
            onChangeQuantity={changeQuantity}
          />
        )}
      />
    </Screen>
  );
}
