import { listMaterialsForItem } from "./libraryItemForm";

// The first match wins, so "Crushed stone screenings" is sand and "Wall block cap" a cap.
const NAME_PATTERNS = {
  mulch: /\b(mulch|bark|wood ?chips?)\b/i,
  compost: /\b(compost|manure|planting mix)\b/i,
  topsoil: /\b(\w*soil|loam)\b/i,
  sand: /\b(sand|screenings|(stone|crusher) dust)\b/i,
  gravel: /\b(gravel|stone|rock|pebbles?|granite|road ?base)\b/i,
  sod: /\b(sod|turf)\b/i,
  pavers: /\b(pavers?|flagstone)$/i,
  edging: /\b(edging|edge restraint)\b/i,
  fertilizer: /\bfertili[sz]er\b/i,
  seed: /\bseed\b/i,
  wallCaps: /\bwall\b.*\bcaps?\b/i,
  wallBlocks: /\bwall\b.*\bblocks?\b/i,
};

/** The calculator's material for an item that was imported or saved from a line, by its name and unit; or null. */
export function inferMaterial(item) {
  const matches = item.potSize
    ? ["plants"]
    : Object.keys(NAME_PATTERNS).filter((material) => NAME_PATTERNS[material].test(item.name));
  if (matches.length === 0) return null;
  const usableMaterials = listMaterialsForItem(item);
  return matches.find((material) => usableMaterials.includes(material)) ?? null;
}
