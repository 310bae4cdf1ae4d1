import { normalizeSearchText } from "../../utils/searchText";
import { SECTIONS } from "../sections";

const SORTED_DIGIT_COUNT = 6;

/** Orders items by section, name and pot size, with numbers compared by value: #3 comes before #15. */
export function getLibrarySortKey({ section, name, potSize }) {
  const text = normalizeSearchText(`${name} ${potSize ?? ""}`);
  return `${SECTIONS.indexOf(section)} ${text.replace(/\d+/g, (digits) => digits.padStart(SORTED_DIGIT_COUNT, "0"))}`;
}

export function getLibrarySearchText({ name, potSize, material }) {
  return normalizeSearchText([name, potSize, material].filter(Boolean).join(" "));
}
