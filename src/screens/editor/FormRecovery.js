import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { showError, showToast } from "../../components";
import { takeFormDraft } from "../../services/editor/formDraft";
import { useServiceRunner } from "../../state/ServiceProvider";

/** At launch, opens the form of `useRecoverableForm` that held unsaved text when the app closed. Renders nothing. */
export function FormRecovery() {
  const navigation = useNavigation();
  const runService = useServiceRunner();

  useEffect(() => {
    function openDraft(draft) {
      if (!draft) return;
      if (draft.routeName === "ContractForm") navigation.navigate("Tabs", { screen: "Contracts" });
      else navigation.navigate("EstimateEditor", { estimateId: draft.params.estimateId });
      navigation.navigate(draft.routeName, { ...draft.params, recoveredValues: draft.values });
      showToast({ message: "Here is what you were typing" });
    }
    runService(takeFormDraft).then(openDraft, showError);
  }, [navigation, runService]);

  return null;
}
