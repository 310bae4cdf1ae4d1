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
