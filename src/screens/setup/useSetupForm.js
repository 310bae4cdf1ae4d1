import { zodResolver } from "@hookform/resolvers/zod";
import { useCallback, useEffect, useState } from "react";
import { useForm } from "react-hook-form";
import { setupSchema } from "../../domain/business/profileForm";
import { saveSetupDraft } from "../../services/business/setup";
import { useServiceRunner } from "../../state/ServiceProvider";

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

export function useSetupForm(draft) {
  const form = useForm({ resolver: zodResolver(setupSchema), defaultValues: draft.values });
  const [stepIndex, goToStep] = useStoredStep(form, draft.stepIndex);
  useRevalidation(form);
  return { form, stepIndex, goToStep };
}
