import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useForm } from "react-hook-form";
import { Button, Notice, Screen, showToast, useDiscardGuard } from "../../components";
import { useServiceRunner } from "../../state/ServiceProvider";

/** A page of Settings. `children(form)` returns its fields; Save passes `{ values }` to `service` and goes back. */
export function SettingsForm({ title, note, schema, defaultValues, service, children }) {
  const navigation = useNavigation();
  const runService = useServiceRunner();
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);

  async function saveValues(values) {
    await runService(service, { values });
    allowLeaving();
    navigation.goBack();
    showToast({ message: `${title} saved` });
  }

  return (
    <Screen title={title} bottomBar={<Button title="Save" haptic="save" onPress={form.handleSubmit(saveValues)} />}>
      {children(form)}
      {note ? <Notice icon="information-circle" message={note} /> : null}
    </Screen>
  );
}
