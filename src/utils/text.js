import { groupThousands } from "./decimal";

// 60 code points of up to 4 UTF-8 bytes, plus an extension, fit the 255-byte file name limit.
const MAX_FILE_NAME_LENGTH = 60;

export function formatCount(count, singular, plural = `${singular}s`) {
  return `${groupThousands(String(count))} ${count === 1 ? singular : plural}`;
}

/** Joins the truthy `details` with middle dots. */
export function joinDetails(details) {
  return details.filter(Boolean).join(" · ");
}

export function joinWithAnd(phrases) {
  if (phrases.length <= 1) return phrases.join("");
  return `${phrases.slice(0, -1).join(", ")} and ${phrases.at(-1)}`;
}

/** Returns `text` as a file name stem, without characters that are special in paths or URIs. */
export function toSafeFileName(text) {
  const safeText = text.replace(/[\p{Cc}/\\:*?"<>|#%[\]{}^`]/gu, " ").replace(/\s+/g, " ");
  return Array.from(safeText)
    .slice(0, MAX_FILE_NAME_LENGTH)
    .join("")
    .replace(/^[. ]+|[. ]+$/g, "");
}
