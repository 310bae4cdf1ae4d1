import { useIsFocused } from "@react-navigation/native";
import { startTransition, useEffect, useState } from "react";

const HIDDEN_PAGE_DELAY_MS = 500;

/**
 * Renders one tab of the editor. A hidden tab mounts, and takes a changed `record`, only when edits have paused and
 * the editor is not covered, so that opening, typing and the screens above render only what is in view.
 */
export function EditorPage({ Content, record, isSelected, ...contentProps }) {
  const isFocused = useIsFocused();
  const [shownRecord, setShownRecord] = useState(null);
  if (isSelected && shownRecord !== record) setShownRecord(record);

  useEffect(() => {
    if (shownRecord === record || !isFocused) return undefined;
    const timeoutId = setTimeout(() => startTransition(() => setShownRecord(record)), HIDDEN_PAGE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [record, shownRecord, isFocused]);

  return shownRecord && <Content record={shownRecord} {...contentProps} />;
}
