import { useRoute } from "@react-navigation/native";
import { useCallback, useEffect } from "react";
import { useForm } from "react-hook-form";

import { useDiscardGuard } from "../../components";
import { saveFormDraft } from "../../services/editor/formDraft";
import { useServiceRunner } from "../../state/ServiceProvider";

/**
 * `useForm` with a discard guard, for a form of an estimate. Its text is stored as it is typed, so that `FormRecovery`
 * can open it again if the app closes before Save. Returns `{ form, allowLeaving }`.
 */
export function useRecoverableForm({ defaultValues, resolver }) {
  const { name: routeName, params } = useRoute();
  const runService = useServiceRunner();
  const isRecovered = params.recoveredValues !== undefined;
  const form = useForm({ resolver, defaultValues: params.recoveredValues ?? defaultValues });
  // A failed draft is not reported: the text is still in the form, and Save reports its own failure.
  const storeDraft = useCallback((draft) => runService(saveFormDraft, { draft }).catch(() => {}), [runService]);

  useEffect(() => {
    const { recoveredValues, ...routeParams } = params;
    return form.subscribe({
      formState: { values: true, isDirty: true },
      callback: ({ values, isDirty }) =>
        storeDraft(isDirty || isRecovered ? { routeName, params: routeParams, values } : null),
    });
  }, [form, isRecovered, params, routeName, storeDraft]);

  const allowLeaving = useDiscardGuard(form.formState.isDirty || isRecovered, { onLeave: () => storeDraft(null) });
  return { form, allowLeaving };
}
