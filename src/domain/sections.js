export const SECTION_LABELS = {
  bedPreparation: "Bed Preparation",
  planting: "Planting",
  hardscape: "Hardscape",
  lawn: "Lawn",
  irrigation: "Irrigation",
  maintenance: "Maintenance",
  cleanup: "Cleanup",
};

export const SECTIONS = Object.keys(SECTION_LABELS);

/** Returns `lineItems` in the order of SECTIONS, and in their own order within a section. */
export function sortBySection(lineItems) {
  return SECTIONS.flatMap((section) => lineItems.filter((lineItem) => lineItem.section === section));
}
