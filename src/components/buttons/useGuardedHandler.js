import { NavigationContext } from "@react-navigation/native";
import { createContext, useContext, useRef, useState } from "react";

/** Receives the error of a rejected handler. DialogHost provides it, which avoids an import cycle with its buttons. */
export const ErrorReporterContext = createContext((error) => {
  throw error;
});

/**
 * Returns `[runHandler, isPending]`. `runHandler` calls `handler` unless its previous promise is pending or the screen is
 * unfocused, so a double tap never acts twice. A rejection opens the error dialog.
 */
export function useGuardedHandler(handler) {
  const navigation = useContext(NavigationContext);
  const reportError = useContext(ErrorReporterContext);
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  function setPending(value) {
    isPendingRef.current = value;
    setIsPending(value);
  }

  async function runHandler(...args) {
    if (isPendingRef.current || navigation?.isFocused() === false) return;
    try {
      const result = handler?.(...args);
      if (typeof result?.then === "function") {
        setPending(true);
        await result;
      }
    } catch (error) {
      reportError(error);
    } finally {
      setPending(false);
    }
  }

  return [runHandler, isPending];
}
