import { useEffect, useRef, useState } from "react";

import { useDevice } from "../../state/DeviceProvider";

/**
 * Runs one long operation at a time with the screen awake. `runTransfer(operation)` passes it `{ onProgress, signal }`.
 * Leaving the screen aborts the signal.
 */
export function useTransfer() {
  const { keepAwake } = useDevice();
  const abortControllerRef = useRef(null);
  const [fraction, setFraction] = useState(0);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function runTransfer(operation) {
    abortControllerRef.current = new AbortController();
    setFraction(0);
    // The operation does not depend on the wake lock, so a failure to change it is not reported.
    await keepAwake.activate().catch(() => {});
    try {
      return await operation({ onProgress: setFraction, signal: abortControllerRef.current.signal });
    } finally {
      await keepAwake.deactivate().catch(() => {});
    }
  }

  return { fraction, runTransfer, cancelTransfer: () => abortControllerRef.current.abort() };
}
