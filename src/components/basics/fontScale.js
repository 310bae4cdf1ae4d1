import { createContext } from "react";
import { useWindowDimensions } from "react-native";

const MIN_LARGE_FONT_SCALE = 1.3;

export const MAX_FONT_SCALE = 2;
/** For display sizes, which are large already, and for bars that are pinned over the content. */
export const MAX_COMPACT_FONT_SCALE = 1.4;

/** The upper limit of the system font scale for every Text in a subtree. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** True when the system font scale is too large for side-by-side layouts. */
export function useIsLargeText() {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}
