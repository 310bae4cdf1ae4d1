import { startTransition, useEffect, useState } from "react";

const HIDDEN_PAGE_DELAY_MS = 500;

/**
 * Renders one tab of the editor. A hidden tab mounts, and takes a changed `record`, only when edits have paused, so
 * that opening and typing render only the tab in view.
 */
export function EditorPage({ Content, record, isSelected, ...contentProps }) {
  const [shownRecord, setShownRecord] = useState(null);
  if (isSelected && shownRecord !== record) setShownRecord(record);

  useEffect(() => {
    if (shownRecord === record) return undefined;
    const timeoutId = setTimeout(() => startTransition(() => setShownRecord(record)), HIDDEN_PAGE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [record, shownRecord]);

  return shownRecord && <Content record={shownRecord} {...contentProps} />;
}
