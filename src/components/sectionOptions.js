import { SECTION_LABELS, SECTIONS } from "../domain/sections";
import { sectionStyles } from "../theme";

/** The sections as options of a ChipGroup, each with its icon and color. */
export const SECTION_OPTIONS = SECTIONS.map((section) => ({
  value: section,
  label: SECTION_LABELS[section],
  ...sectionStyles[section],
}));
