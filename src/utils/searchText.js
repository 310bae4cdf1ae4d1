/** Folds case, accents and typographic apostrophes, so that "nunez" matches "Núñez". */
export function normalizeSearchText(text) {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/[‘’]/g, "'")
    .toLowerCase()
    .trim();
}
