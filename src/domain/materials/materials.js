/** What the calculator offers. The key matches libraryItem.material, and `kind` is the kind of its quantity rule. */
export const MATERIALS = {
  mulch: { label: "Mulch", section: "bedPreparation", kind: "volume" },
  topsoil: { label: "Topsoil", section: "bedPreparation", kind: "volume" },
  compost: { label: "Compost", section: "bedPreparation", kind: "volume" },
  gravel: { label: "Gravel", section: "hardscape", kind: "volume" },
  sand: { label: "Sand", section: "hardscape", kind: "volume" },
  sod: { label: "Sod", section: "lawn", kind: "coverage" },
  pavers: { label: "Pavers", section: "hardscape", kind: "coverage" },
  edging: { label: "Edging", section: "bedPreparation", kind: "length" },
  plants: { label: "Plants", section: "planting", kind: "plants" },
  seed: { label: "Seed", section: "lawn", kind: "rate" },
  fertilizer: { label: "Fertilizer", section: "lawn", kind: "rate" },
  wallBlocks: { label: "Wall blocks", section: "hardscape", kind: "wallBlocks" },
  wallCaps: { label: "Wall caps", section: "hardscape", kind: "wallCaps" },
};
