import { useEffect, useState } from "react";
import { ActivityIndicator } from "react-native";
import { resolveColor } from "../../theme";

const SPINNER_DELAY_MS = 400;

/** Shows `children` first, so that a fast action never flashes a spinner. */
export function DelayedSpinner({ color, children }) {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  return isVisible ? <ActivityIndicator aria-hidden color={resolveColor(color)} /> : children;
}
