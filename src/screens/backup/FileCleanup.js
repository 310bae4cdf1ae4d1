import { useEffect } from "react";

import { removeUnusedFiles } from "../../services/files/removeUnusedFiles";
import { useServiceRunner } from "../../state/ServiceProvider";

/** Frees storage once per launch. A failure loses nothing and is not shown; the next launch tries again. */
export function FileCleanup() {
  const runService = useServiceRunner();
  useEffect(() => {
    runService(removeUnusedFiles).catch(() => {});
  }, [runService]);
  return null;
}
