import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useForm } from "react-hook-form";
import { StyleSheet } from "react-native";
import { Button, Card, IconTile, Row, Screen, showToast, Text, useDiscardGuard } from "../../components";
import { useServiceRunner } from "../../state/ServiceProvider";

/** A page of Settings. `children(form)` returns its fields; Save passes `{ values }` to `service` and goes back. */
export function SettingsForm({ title, note, icon, color, schema, defaultValues, service, onSaved, children }) {
  const navigation = useNavigation();
  const runService = useServiceRunner();
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);

  async function saveValues(values) {
    await runService(service, { values });
    await onSaved?.();
    allowLeaving();
    navigation.goBack();
    showToast({ message: `${title} saved` });
  }

  return (
    <Screen title={title} bottomBar={<Button title="Save" haptic="save" onPress={form.handleSubmit(saveValues)} />}>
      {note ? (
        <Card>
          <Row>
            <IconTile icon={icon} color={color} />
            <Text variant="subhead" color="textSecondary" style={styles.note}>
              {note}
            </Text>
          </Row>
        </Card>
      ) : null}
      {children(form)}
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { flex: 1 },
});
