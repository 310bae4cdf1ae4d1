import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { showError, showToast } from "../../components";
import { recoverPickedPhotos } from "../../services/media/pickPhotos";
import { useServiceRunner } from "../../state/ServiceProvider";

/** Returns the user to the photos they were adding when Android closed the app behind the camera. Renders nothing. */
export function PhotoRecovery() {
  const navigation = useNavigation();
  const runService = useServiceRunner();

  useEffect(() => {
    function showRecoveredPhotos(target) {
      if (!target) return;
      if (target.estimateId)
        navigation.navigate("EstimateEditor", { estimateId: target.estimateId, initialTab: "media" });
      else navigation.navigate("PastWork");
      showToast({ message: "Your photo was saved" });
    }
    runService(recoverPickedPhotos).then(showRecoveredPhotos, (error) =>
      showError(error, { title: "Your photo was not saved" }),
    );
  }, [navigation, runService]);

  return null;
}
