import { useFieldArray, useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";

import { Button, FormNumberField, FormSegmentedControl, FormTextField, IconButton, Row, Stack } from "../../components";
import { BLANK_SERVICE } from "../../domain/contracts/contractForm";
import { useWordLocalizer } from "../../state/useWordLocalizer";

const TAX_CLASS_OPTIONS = [
  { value: "labor", label: "Labor" },
  { value: "materials", label: "Materials" },
  { value: "exempt", label: "No tax" },
];

export function ServiceFields({ form, isAutoFocused }) {
  const { control } = form;
  const localize = useWordLocalizer();
  const { fields, append, remove } = useFieldArray({ control, name: "lineItems" });
  const hasTax = useWatch({ control, name: "taxes", compute: (taxes) => taxes.some((tax) => tax.ratePercent !== "") });

  function renderService(field, index) {
    const path = `lineItems.${index}`;
    const name = index === 0 ? "Service" : `Service ${index + 1}`;
    return (
      <Stack key={field.id} gap={8}>
        <Row align="flex-start" gap={8}>
          <FormTextField
            form={form}
            name={`${path}.description`}
            nextName={`${path}.unitPriceCents`}
            label={name}
            placeholder="Mow and trim"
            autoFocus={isAutoFocused && index === 0}
            style={styles.description}
          />
          <FormNumberField
            form={form}
            name={`${path}.unitPriceCents`}
            label="Price"
            accessibilityLabel={`${name} price`}
            prefix="$"
            style={styles.price}
          />
          {fields.length > 1 && (
            <IconButton
              icon="trash-outline"
              variant="plain"
              label={`Remove ${name}`}
              onPress={() => remove(index)}
              style={styles.remove}
            />
          )}
        </Row>
        {hasTax && (
          <FormSegmentedControl
            form={form}
            name={`${path}.taxClass`}
            label={`${name} is taxed as`}
            isLabelHidden
            options={TAX_CLASS_OPTIONS.map(({ value, label }) => ({ value, label: localize(label) }))}
          />
        )}
      </Stack>
    );
  }

  return (
    <>
      {fields.map(renderService)}
      <Button title="Add a service" icon="add" variant="tinted" size="small" onPress={() => append(BLANK_SERVICE)} />
    </>
  );
}

const styles = StyleSheet.create({
  description: { flex: 3 },
  price: { flex: 2 },
  remove: { marginTop: 28 },
});
