import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";

import { Button, FormNumberField, FormSegmentedControl, FormTextField, IconButton, Screen } from "../../../components";
import { extraFeeSchema, toExtraFeeFormValues } from "../../../domain/lineItems/extraFeeSchema";
import { splitOptionValues } from "../../../domain/lineItems/options";
import { localizeWords } from "../../../domain/regionalWords";
import { saveExtraFee } from "../../../services/editor/extraFees";
import { EstimateRecordScreen } from "../EstimateRecordScreen";
import { OptionFields } from "../options/OptionFields";
import { useEstimateEditing } from "../useEstimateEditing";
import { useRecoverableForm } from "../useRecoverableForm";
import { FEE_APPEARANCE } from "./feeAppearance";

function listKindOptions(currency) {
  return Object.entries(FEE_APPEARANCE).map(([value, { label, icon }]) => ({
    value,
    label: localizeWords(label, currency),
    icon,
  }));
}

function ExtraFeeForm({ record, navigation, route }) {
  const { extraFeeId, kind = "dump", optionGroupId } = route.params;
  const { runEdit, deleteWithUndo } = useEstimateEditing(record.estimate.id);
  const [extraFee] = useState(() => record.extraFees.find(({ id }) => id === extraFeeId) ?? { kind, optionGroupId });
  const isNew = extraFee.id === undefined;
  const { form, allowLeaving } = useRecoverableForm({
    resolver: zodResolver(extraFeeSchema),
    defaultValues: toExtraFeeFormValues(extraFee, record.optionGroups),
  });

  async function saveFee(values) {
    await runEdit(saveExtraFee, { extraFeeId: extraFee.id, ...splitOptionValues(values) });
    allowLeaving();
    navigation.goBack();
  }

  async function deleteFee() {
    await deleteWithUndo({ extraFeeIds: [extraFee.id] }, "Fee deleted");
    allowLeaving();
    navigation.goBack();
  }

  return (
    <Screen
      title={isNew ? "Add fee" : "Edit fee"}
      header="close"
      headerRight={
        isNew ? null : <IconButton icon="trash-outline" label="Delete fee" color="red" onPress={deleteFee} />
      }
      bottomBar={<Button title="Save fee" haptic="save" onPress={form.handleSubmit(saveFee)} />}
    >
      <FormSegmentedControl
        form={form}
        name="kind"
        label="Kind of fee"
        isLabelHidden
        options={listKindOptions(record.estimate.currency)}
      />
      <FormNumberField
        form={form}
        name="amountCents"
        label="Amount"
        prefix="$"
        placeholder="0.00"
        isLarge
        nextName="description"
        autoFocus={isNew}
      />
      <FormTextField form={form} name="description" label="Description" hint="Optional. It prints beside the fee." />
      <OptionFields form={form} record={record} />
    </Screen>
  );
}

export function ExtraFeeFormScreen(screenProps) {
  return (
    <EstimateRecordScreen title="Fee" header="close">
      {(record) => <ExtraFeeForm record={record} {...screenProps} />}
    </EstimateRecordScreen>
  );
}
