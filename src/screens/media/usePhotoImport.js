import { useState } from "react";

import { playHaptic } from "../../components";
import { addPhotos } from "../../services/media/addPhotos";
import { pickPhotos } from "../../services/media/pickPhotos";
import { useServiceRunner } from "../../state/ServiceProvider";

/** Picks and saves photos of one `kind`. Pass the result to `PhotoImportStatus`. */
export function usePhotoImport({ estimateId, kind }) {
  const runService = useServiceRunner();
  const [progress, setProgress] = useState(null);
  const [failures, setFailures] = useState([]);
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  async function saveImages(images) {
    const newFailures = await runService(addPhotos, { estimateId, kind, images, onProgress: setProgress });
    setProgress(null);
    setFailures((earlierFailures) => [...earlierFailures, ...newFailures]);
    playHaptic(newFailures.length > 0 ? "error" : "save");
  }

  /** `source` is "camera" or "gallery". */
  async function importPhotos(source) {
    const { status, images } = await runService(pickPhotos, { estimateId, kind, source });
    setIsCameraDenied(status === "denied");
    if (status === "picked") await saveImages(images);
  }

  const dismissFailures = () => setFailures([]);

  function retryFailures() {
    dismissFailures();
    return saveImages(failures.map(({ image }) => image));
  }

  return { importPhotos, progress, failures, retryFailures, dismissFailures, isCameraDenied };
}
