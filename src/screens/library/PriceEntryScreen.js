import { memo, useCallback, useRef, useState } from "react";

import {
  AutosaveField,
  Button,
  CardList,
  FieldRow,
  NumberField,
  ProgressBar,
  QueryView,
  Screen,
  Text,
} from "../../components";
import { createMoneyField } from "../../domain/fields";
import { COST_CLASS_LABELS, describePricingUnit, getLibraryItemTitle } from "../../domain/library/libraryItem";
import { listLibraryItemsByIds, saveLibraryItem } from "../../services/library/libraryItems";
import { useServiceRunner } from "../../state/ServiceProvider";
import { useServiceQuery } from "../../state/useServiceQuery";
import { useWordLocalizer } from "../../state/useWordLocalizer";
import { formatMoneyInput } from "../../utils/money";

// Fields are paged rather than virtualized, because the Next key can only focus a mounted field.
const PAGE_SIZE = 20;
const PRICE_FIELD = createMoneyField({ isOptional: true });

/** `inputsRef` holds the page's inputs by index. */
const PriceRow = memo(function PriceRow({ item, index, inputsRef, isLast, onFinish }) {
  const runService = useServiceRunner();
  const localize = useWordLocalizer();
  return (
    <FieldRow
      title={getLibraryItemTitle(item)}
      subtitle={`${localize(COST_CLASS_LABELS[item.costClass])} · ${describePricingUnit(item.unit)}`}
    >
      <AutosaveField
        as={NumberField}
        ref={(input) => {
          inputsRef.current[index] = input;
        }}
        accessibilityLabel={`Price of ${getLibraryItemTitle(item)}`}
        prefix="$"
        selectTextOnFocus={false}
        autoFocus={index === 0}
        value={formatMoneyInput(item.priceCents)}
        schema={PRICE_FIELD}
        onSave={(priceCents) => runService(saveLibraryItem, { id: item.id, priceCents })}
        onNext={isLast ? onFinish : () => inputsRef.current[index + 1].focus()}
      />
    </FieldRow>
  );
});

function PriceFields({ items, onFinish }) {
  const inputsRef = useRef([]);
  return (
    <CardList>
      {items.map((item, index) => (
        <PriceRow
          key={item.id}
          item={item}
          index={index}
          inputsRef={inputsRef}
          isLast={index === items.length - 1}
          onFinish={onFinish}
        />
      ))}
    </CardList>
  );
}

function PricePage({ libraryItemIds, offset, onChangeOffset, onClose }) {
  const endOffset = Math.min(offset + PAGE_SIZE, libraryItemIds.length);
  const isLastPage = endOffset === libraryItemIds.length;
  const query = useServiceQuery(listLibraryItemsByIds, { libraryItemIds: libraryItemIds.slice(offset, endOffset) });
  const showNextPage = useCallback(() => onChangeOffset(endOffset), [onChangeOffset, endOffset]);

  return (
    <Screen
      title="Type prices"
      subtitle={`${offset + 1} to ${endOffset} of ${libraryItemIds.length}`}
      header="close"
      toolbar={<ProgressBar label="Progress through the list" fraction={endOffset / libraryItemIds.length} />}
      bottomBar={
        isLastPage ? (
          <Button title="Done" haptic="save" onPress={onClose} />
        ) : (
          <Button title="Next items" trailingIcon="arrow-forward" onPress={showNextPage} />
        )
      }
    >
      <Text variant="caption">Prices save as you type. Skip any you don’t sell.</Text>
      <QueryView query={query}>
        {(items) => <PriceFields items={items} onFinish={isLastPage ? undefined : showNextPage} />}
      </QueryView>
    </Screen>
  );
}

/** The list is fixed by `libraryItemIds`, so a row stays in place once it has a price. */
export function PriceEntryScreen({ navigation, route }) {
  const [offset, setOffset] = useState(0);
  return (
    <PricePage
      key={offset}
      libraryItemIds={route.params.libraryItemIds}
      offset={offset}
      onChangeOffset={setOffset}
      onClose={() => navigation.goBack()}
    />
  );
}
