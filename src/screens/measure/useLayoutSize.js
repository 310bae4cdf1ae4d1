import { useState } from "react";

const INITIAL_SIZE = { width: 328, height: 328 };

/** Returns `[{ width, height }, onLayout]` for a view whose size a drawing must fill. */
export function useLayoutSize() {
  const [size, setSize] = useState(INITIAL_SIZE);

  function onLayout({ nativeEvent: { layout } }) {
    // A covered screen reports an empty layout.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }

  return [size, onLayout];
}
