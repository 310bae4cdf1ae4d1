import { useEffect, useState } from "react";

import { createServiceContext } from "../services/createServiceContext";

const PENDING_LAUNCH = { context: null, error: null };

/** Opens the database. Returns `{ context, error, retry }`; both values are null while it opens. */
export function useLaunch(device) {
  const [launch, setLaunch] = useState(PENDING_LAUNCH);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    createServiceContext(device).then(
      (context) => setLaunch({ context, error: null }),
      (error) => setLaunch({ context: null, error }),
    );
  }, [device, attemptCount]);

  function retry() {
    setLaunch(PENDING_LAUNCH);
    setAttemptCount((count) => count + 1);
  }

  return { ...launch, retry };
}
