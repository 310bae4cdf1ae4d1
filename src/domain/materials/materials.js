/**
 * What the calculator offers. The key matches libraryItem.material, `kind` is the kind of its quantity rule, and
 * `laborSeedKey` is the seeded library item for installing it.
 */
export const MATERIALS = {
  mulch: { label: "Mulch", section: "bedPreparation", kind: "volume", laborSeedKey: "spread-mulch" },
  topsoil: { label: "Topsoil", section: "bedPreparation", kind: "volume", laborSeedKey: "spread-soil" },
  compost: { label: "Compost", section: "bedPreparation", kind: "volume", laborSeedKey: "spread-soil" },
  gravel: { label: "Gravel", section: "hardscape", kind: "volume", laborSeedKey: "spread-gravel" },
  sod: { label: "Sod", section: "lawn", kind: "coverage", laborSeedKey: "lay-sod" },
  pavers: { label: "Pavers", section: "hardscape", kind: "coverage", laborSeedKey: "lay-patio" },
  edging: { label: "Edging", section: "bedPreparation", kind: "length", laborSeedKey: "install-edging" },
  plants: { label: "Plants", section: "planting", kind: "plants" },
  seed: { label: "Seed", section: "lawn", kind: "rate" },
  fertilizer: { label: "Fertilizer", section: "lawn", kind: "rate" },
  sand: { label: "Sand", section: "hardscape", kind: "volume" },
  wallBlocks: { label: "Wall blocks", section: "hardscape", kind: "wallBlocks", laborSeedKey: "build-wall" },
  wallCaps: { label: "Wall caps", section: "hardscape", kind: "wallCaps" },
};

/** A count is named by its material: "124 plants", not "124 each". */
export function getOrderUnitLabel(material, unit) {
  return unit === "each" ? MATERIALS[material].label.toLowerCase() : unit;
}
