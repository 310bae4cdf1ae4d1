import { useRoute } from "@react-navigation/native";
import { useCallback, useEffect, useRef } from "react";
import { useForm } from "react-hook-form";

import { useDiscardGuard } from "../../components";
import { saveFormDraft } from "../../services/editor/formDraft";
import { useServiceRunner } from "../../state/ServiceProvider";

/**
 * `useForm` with a discard guard, for a form of an estimate or a contract. Its text is stored as it is typed, so that
 * `FormRecovery` can open it again if the app closes before Save. Returns `{ form, allowLeaving }`.
 */
export function useRecoverableForm({ defaultValues, resolver }) {
  const { name: routeName, params } = useRoute();
  const runService = useServiceRunner();
  const isRecovered = params.recoveredValues !== undefined;
  const form = useForm({ resolver, defaultValues: params.recoveredValues ?? defaultValues });
  // A failed draft is not reported: the text is still in the form, and Save reports its own failure.
  const storeDraft = useCallback((draft) => runService(saveFormDraft, { draft }).catch(() => {}), [runService]);
  const unsubscribeRef = useRef(null);

  useEffect(() => {
    const { recoveredValues, ...routeParams } = params;
    function updateDraft({ values, isDirty }) {
      storeDraft(isDirty || isRecovered ? { routeName, params: routeParams, values } : null);
    }
    if (isRecovered) updateDraft({ values: form.getValues() });
    unsubscribeRef.current = form.subscribe({ formState: { values: true, isDirty: true }, callback: updateDraft });
    return unsubscribeRef.current;
  }, [form, isRecovered, params, routeName, storeDraft]);

  // The form still reports changes of state while its screen closes, and they must not store the draft again.
  function removeDraft() {
    unsubscribeRef.current();
    storeDraft(null);
  }

  return { form, allowLeaving: useDiscardGuard(form.formState.isDirty || isRecovered, { onLeave: removeDraft }) };
}
