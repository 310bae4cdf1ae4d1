import { useFieldArray, useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import {
  Button,
  CardList,
  FormNumberField,
  FormSegmentedControl,
  FormSwitchRow,
  FormTextField,
  Row,
  SectionHeader,
  Stack,
} from "../../components";
import { createBlankTax, MAX_TAX_COUNT, TAX_TARGET_LABELS } from "../../domain/business/taxForm";
import { useWordLocalizer } from "../../state/useWordLocalizer";

function SingleTaxFields({ form, index, hasFees, onRemove }) {
  // Setup has no profile yet, so its form supplies the currency.
  const localize = useWordLocalizer(useWatch({ control: form.control, name: "currency" }));
  const targetOptions = Object.entries(TAX_TARGET_LABELS).map(([value, label]) => ({ value, label: localize(label) }));
  const title = index === 0 ? "Tax" : "Second tax";
  const path = `taxes.${index}`;
  return (
    <Stack>
      <SectionHeader
        title={title}
        action={index > 0 ? { title: "Remove", label: "Remove second tax", onPress: onRemove } : undefined}
      />
      <Row align="flex-start">
        <FormTextField
          form={form}
          name={`${path}.name`}
          nextName={`${path}.ratePercent`}
          label="Name"
          accessibilityLabel={`${title} name`}
          placeholder={title}
          kind="name"
          style={styles.name}
        />
        <FormNumberField
          form={form}
          name={`${path}.ratePercent`}
          label="Rate"
          accessibilityLabel={`${title} rate`}
          placeholder="None"
          unit="%"
          style={styles.rate}
        />
      </Row>
      <FormSegmentedControl form={form} name={`${path}.taxOn`} label={`${title} applies to`} options={targetOptions} />
      {hasFees && (
        <CardList>
          <FormSwitchRow
            form={form}
            name={`${path}.includesFees`}
            title="Also tax fees and fuel"
            subtitle={localize("Dump, delivery, rental and permits")}
          />
        </CardList>
      )}
    </Stack>
  );
}

/** Edits the `taxes` field of `form`, whose schema is `taxesSchema`. */
export function TaxFields({ form, hasFees = true }) {
  const { fields, append, remove } = useFieldArray({ control: form.control, name: "taxes" });
  return (
    <>
      {fields.map((field, index) => (
        <SingleTaxFields key={field.id} form={form} index={index} hasFees={hasFees} onRemove={() => remove(index)} />
      ))}
      {fields.length < MAX_TAX_COUNT ? (
        <Button title="Add a second tax" icon="add" variant="tinted" onPress={() => append(createBlankTax())} />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  name: { flex: 3 },
  rate: { flex: 2 },
});
