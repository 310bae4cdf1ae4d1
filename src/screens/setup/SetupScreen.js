import { zodResolver } from "@hookform/resolvers/zod";
import { usePreventRemove } from "@react-navigation/native";
import { useCallback, useEffect, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import { Button, IconTile, ProgressBar, QueryScreen, Row, Screen, ScreenScroll, Stack, Text } from "../../components";
import { setupSchema } from "../../domain/business/profileForm";
import { localizeWords } from "../../domain/regionalWords";
import { completeSetup, getSetupDraft, saveSetupDraft } from "../../services/business/setup";
import { useServiceRunner } from "../../state/ServiceProvider";
import { useServiceQuery } from "../../state/useServiceQuery";
import { spacing } from "../../theme";
import { SETUP_STEPS } from "./setupSteps";

/** Stores the step and the typed text on every change, so that Setup resumes after the app is closed. */
function useStoredStep(form, initialStepIndex) {
  const runService = useServiceRunner();
  const [stepIndex, setStepIndex] = useState(initialStepIndex);

  // A failed draft is not reported: the text is still in the form, and finishing reports its own failure.
  const saveDraft = useCallback(
    (index) => runService(saveSetupDraft, { stepIndex: index, values: form.getValues() }).catch(() => {}),
    [form, runService],
  );

  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: () => saveDraft(stepIndex) }),
    [form, saveDraft, stepIndex],
  );

  async function goToStep(index) {
    await saveDraft(index);
    setStepIndex(index);
  }

  return [stepIndex, goToStep];
}

/** react-hook-form revalidates on change only after a submit, and Continue validates without submitting. */
function useRevalidation(form) {
  useEffect(() => {
    function revalidateField({ name }) {
      if (name && form.getFieldState(name).invalid) form.trigger(name);
    }
    const subscription = form.watch((values, change) => revalidateField(change));
    return () => subscription.unsubscribe();
  }, [form]);
}

function SetupWizard({ draft }) {
  const runService = useServiceRunner();
  const form = useForm({ resolver: zodResolver(setupSchema), defaultValues: draft.values });
  const [stepIndex, goToStep] = useStoredStep(form, draft.stepIndex);
  const { title, message, icon, color, Fields, fieldNames, isSkippable } = SETUP_STEPS[stepIndex];
  const currency = useWatch({ control: form.control, name: "currency" });
  const isLastStep = stepIndex === SETUP_STEPS.length - 1;

  useRevalidation(form);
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
