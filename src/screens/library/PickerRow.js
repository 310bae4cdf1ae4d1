import { memo } from "react";
import { StyleSheet } from "react-native";

import { Button, CheckboxRow, IconButton, Row, showPrompt, Text } from "../../components";
import { describeLibraryPrice, getLibraryItemTitle } from "../../domain/library/libraryItem";
import { formatLineQuantity } from "../../domain/lineItems/lineItem";
import { createQuantityField } from "../../domain/lineItems/pricedItemSchema";
import { calculateLineAmount } from "../../domain/pricing/calculateTotals";
import { spacing } from "../../theme";
import { toBig } from "../../utils/decimal";
import { formatMoney } from "../../utils/money";
import { usePricePrompt } from "./usePricePrompt";

function QuantityControls({ item, quantity, onChange, onSetPrice }) {
  const title = getLibraryItemTitle(item);
  const quantityText = formatLineQuantity({ quantity, unit: item.unit });

  function stepBy(delta) {
    const steppedQuantity = toBig(quantity).plus(delta);
    onChange(steppedQuantity.gt(0) ? steppedQuantity.toFixed() : null);
  }

  async function promptForQuantity() {
    const typedQuantity = await showPrompt({
      title,
      label: "Quantity",
      unit: item.unit,
      initialValue: quantity,
      schema: createQuantityField(),
      isNumeric: true,
      confirmTitle: "Set quantity",
    });
    if (typedQuantity !== null) onChange(typedQuantity);
  }

  return (
    <Row gap={0} isWrapping style={styles.controls}>
      <IconButton icon="remove" label={`Fewer ${title}`} variant="plain" haptic="toggle" onPress={() => stepBy(-1)} />
      <Button
        title={quantityText}
        label={`Quantity of ${title}, ${quantityText}`}
        variant="tinted"
        size="small"
        style={styles.quantity}
        onPress={promptForQuantity}
      />
      <IconButton icon="add" label={`More ${title}`} variant="plain" haptic="toggle" onPress={() => stepBy(1)} />
      {item.priceCents === null ? (
        <Button
          title="Set price"
          label={`Set price of ${title}`}
          variant="plain"
          size="small"
          style={styles.setPrice}
          onPress={onSetPrice}
        />
      ) : (
        <Text variant="row" align="right" isTabular style={styles.amount}>
          {formatMoney(calculateLineAmount({ quantity, unitPriceCents: item.priceCents }))}
        </Text>
      )}
    </Row>
  );
}

/** `quantity` is null while the item is not chosen. */
export const PickerRow = memo(function PickerRow({ item, quantity, onChangeQuantity }) {
  const promptForPrice = usePricePrompt();
  const onChange = (nextQuantity) => onChangeQuantity(item, nextQuantity);

  async function setPrice() {
    const savedItem = await promptForPrice(item);
    if (savedItem) onChangeQuantity(savedItem, quantity);
  }

  return (
    <>
      <CheckboxRow
        title={getLibraryItemTitle(item)}
        subtitle={describeLibraryPrice(item)}
        value={quantity !== null}
        onChange={(isChosen) => onChange(isChosen ? "1" : null)}
      />
      {quantity === null ? null : (
        <QuantityControls item={item} quantity={quantity} onChange={onChange} onSetPrice={setPrice} />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  controls: { paddingLeft: 44, paddingRight: spacing.lg, paddingBottom: spacing.md },
  quantity: { minWidth: 88 },
  setPrice: { marginLeft: "auto", marginRight: -spacing.md },
  amount: { flexGrow: 1 },
});
