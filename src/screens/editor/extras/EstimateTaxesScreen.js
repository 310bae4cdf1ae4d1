import { zodResolver } from "@hookform/resolvers/zod";
import { z } from "zod";

import { Button, Notice, Screen } from "../../../components";
import { taxesSchema, toTaxFormValues } from "../../../domain/business/taxForm";
import { TaxFields } from "../../settings/TaxFields";
import { EstimateRecordScreen } from "../EstimateRecordScreen";
import { useEstimateEditing } from "../useEstimateEditing";
import { useRecoverableForm } from "../useRecoverableForm";

const FORM_SCHEMA = z.object({ taxes: taxesSchema });

function EstimateTaxesForm({ estimate, navigation }) {
  const { updateDetails } = useEstimateEditing(estimate.id);
  const { form, allowLeaving } = useRecoverableForm({
    resolver: zodResolver(FORM_SCHEMA),
    defaultValues: { taxes: toTaxFormValues(estimate.taxes) },
  });

  async function saveTaxes({ taxes }) {
    await updateDetails({ taxes });
    allowLeaving();
    navigation.goBack();
  }

  return (
    <Screen
      title="Tax"
      header="close"
      bottomBar={<Button title="Save tax" haptic="save" onPress={form.handleSubmit(saveTaxes)} />}
    >
      <Notice icon="information-circle" message="This changes only this estimate. Your usual tax is in Settings." />
      <TaxFields form={form} />
    </Screen>
  );
}

export function EstimateTaxesScreen({ navigation }) {
  return (
    <EstimateRecordScreen title="Tax" header="close">
      {({ estimate }) => <EstimateTaxesForm estimate={estimate} navigation={navigation} />}
    </EstimateRecordScreen>
  );
}
