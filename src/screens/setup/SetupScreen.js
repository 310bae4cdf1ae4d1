import { zodResolver } from "@hookform/resolvers/zod";
import { usePreventRemove } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useForm } from "react-hook-form";
import { StyleSheet } from "react-native";
import { Button, ProgressBar, QueryScreen, Screen, ScreenScroll, Stack, Text } from "../../components";
import { setupSchema } from "../../domain/business/profileForm";
import { completeSetup, getSetupDraft, saveSetupDraft } from "../../services/business/setup";
import { useServiceRunner } from "../../state/ServiceProvider";
import { useServiceQuery } from "../../state/useServiceQuery";
import { spacing } from "../../theme";
import { SETUP_STEPS } from "./setupSteps";

/** Stores the step and the typed text on every change, so that Setup resumes after the app is closed. */
function useDraftAutosave(form, stepIndex) {
  const runService = useServiceRunner();
  useEffect(() => {
    // A failed draft is not reported: the text is still in the form, and finishing reports its own failure.
    const saveDraft = ({ values }) => runService(saveSetupDraft, { stepIndex, values }).catch(() => {});
    saveDraft({ values: form.getValues() });
    return form.subscribe({ formState: { values: true }, callback: saveDraft });
  }, [form, runService, stepIndex]);
}

function SetupWizard({ draft }) {
  const runService = useServiceRunner();
  const form = useForm({ resolver: zodResolver(setupSchema), defaultValues: draft.values, mode: "onTouched" });
  const [stepIndex, setStepIndex] = useState(draft.stepIndex);
  const { title, message, Fields, fieldNames, isSkippable } = SETUP_STEPS[stepIndex];
  const isLastStep = stepIndex === SETUP_STEPS.length - 1;

  useDraftAutosave(form, stepIndex);
  usePreventRemove(stepIndex > 0, () => setStepIndex(stepIndex - 1));

  async function goToNextStep() {
    if (await form.trigger(fieldNames, { shouldFocus: true })) setStepIndex(stepIndex + 1);
  }

  function goToFirstInvalidStep(errors) {
    setStepIndex(SETUP_STEPS.findIndex((step) => step.fieldNames.some((name) => name in errors)));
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
        <Stack gap={spacing.xs} style={styles.heading}>
          <Text role="heading" variant="amount">
            {title}
          </Text>
          <Text variant="subhead" color="textSecondary">
            {message}
          </Text>
        </Stack>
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
  heading: { paddingHorizontal: spacing.xs, paddingVertical: spacing.xs },
});
