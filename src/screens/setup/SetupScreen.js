import { usePreventRemove } from "@react-navigation/native";
import { useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import { Button, IconTile, ProgressBar, QueryScreen, Row, Screen, ScreenScroll, Stack, Text } from "../../components";
import { localizeWords } from "../../domain/regionalWords";
import { completeSetup, getSetupDraft } from "../../services/business/setup";
import { useServiceRunner } from "../../state/ServiceProvider";
import { useServiceQuery } from "../../state/useServiceQuery";
import { spacing } from "../../theme";
import { SETUP_STEPS } from "./setupSteps";
import { useSetupForm } from "./useSetupForm";

function SetupWizard({ draft }) {
  const runService = useServiceRunner();
  const { form, stepIndex, goToStep } = useSetupForm(draft);
  const { title, message, icon, color, Fields, fieldNames, isSkippable } = SETUP_STEPS[stepIndex];
  const currency = useWatch({ control: form.control, name: "currency" });
  const isLastStep = stepIndex === SETUP_STEPS.length - 1;

  usePreventRemove(stepIndex > 0, () => goToStep(stepIndex - 1));

  async function goToNextStep() {
    if (await form.trigger(fieldNames, { shouldFocus: true })) await goToStep(stepIndex + 1);
  }

  function goToFirstInvalidStep(errors) {
    return goToStep(SETUP_STEPS.findIndex((step) => step.fieldNames.some((name) => name in errors)));
  }

  const finishSetup = form.handleSubmit((values) => runService(completeSetup, { values }), goToFirstInvalidStep);

  return (
    <Screen
      title={`Step ${stepIndex + 1} of ${SETUP_STEPS.length}`}
      layout="list"
      headerRight={
        isSkippable ? <Button title="Skip the rest" variant="plain" size="small" onPress={finishSetup} /> : null
      }
      toolbar={
        <ProgressBar fraction={(stepIndex + 1) / SETUP_STEPS.length} label="Setup progress" style={styles.progress} />
      }
      bottomBar={
        isLastStep ? (
          <Button title="Finish setup" icon="checkmark" haptic="save" onPress={finishSetup} />
        ) : (
          <Button title="Continue" trailingIcon="arrow-forward" onPress={goToNextStep} />
        )
      }
    >
      <ScreenScroll key={stepIndex}>
        <Row align="flex-start" style={styles.heading}>
          <Stack gap={spacing.xs} style={styles.headingTexts}>
            <Text role="heading" variant="amount">
              {localizeWords(title, currency)}
            </Text>
            <Text variant="subhead" color="textSecondary">
              {message}
            </Text>
          </Stack>
          <IconTile icon={icon} color={color} />
        </Row>
        <Fields form={form} />
      </ScreenScroll>
    </Screen>
  );
}

export function SetupScreen() {
  const query = useServiceQuery(getSetupDraft);
  return <QueryScreen query={query}>{(draft) => <SetupWizard draft={draft} />}</QueryScreen>;
}

const styles = StyleSheet.create({
  progress: { height: 6 },
  headingTexts: { flex: 1 },
  heading: { paddingHorizontal: spacing.xs, paddingVertical: spacing.xs },
});
