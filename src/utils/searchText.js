/** Folds case, accents, spacing and typographic apostrophes, so that "nunez" matches "Núñez". */
export function normalizeSearchText(text) {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/[‘’]/g, "'")
    .replace(/[\s\0]+/g, " ")
    .toLowerCase()
    .trim();
}
