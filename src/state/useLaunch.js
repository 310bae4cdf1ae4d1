import { useEffect, useState } from "react";

import { createServiceContext } from "../services/createServiceContext";

const PENDING_LAUNCH = { context: null, error: null };

// Android mounts the app again when it recreates the activity, as after the camera. Work from the earlier mount can
// still be running on the same native connection, so both must share one transaction queue.
const contextPromisesByDevice = new WeakMap();

async function getServiceContext(device) {
  if (!contextPromisesByDevice.has(device)) contextPromisesByDevice.set(device, createServiceContext(device));
  try {
    return await contextPromisesByDevice.get(device);
  } catch (error) {
    contextPromisesByDevice.delete(device);
    throw error;
  }
}

/** Opens the database. Returns `{ context, error, retryLaunch }`; both values are null while it opens. */
export function useLaunch(device) {
  const [launch, setLaunch] = useState(PENDING_LAUNCH);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    getServiceContext(device).then(
      (context) => setLaunch({ context, error: null }),
      (error) => setLaunch({ context: null, error }),
    );
  }, [device, attemptCount]);

  function retryLaunch() {
    setLaunch(PENDING_LAUNCH);
    setAttemptCount((count) => count + 1);
  }

  return { ...launch, retryLaunch };
}
