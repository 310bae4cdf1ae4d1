import { useEffect, useState } from "react";
import { ActivityIndicator } from "react-native";
import { colors } from "../../theme";

const SPINNER_DELAY_MS = 400;

/** Shows `children` first, so that a fast action never flashes a spinner. */
export function DelayedSpinner({ color, children }) {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return isVisible ? <ActivityIndicator aria-hidden color={colors[color] ?? color} /> : children;
}
