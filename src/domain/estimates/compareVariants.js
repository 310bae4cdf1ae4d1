/**
 * Aligns the `[label, cell]` entries of each variant into `{ label, cells }` rows, with one cell for each variant.
 * A label that a variant repeats, such as two lines of the same name, gets a row for each occurrence.
 */
export function alignEntries(presentations, listEntries) {
  const rowsByLabel = new Map();
  presentations.forEach((presentation, columnIndex) => {
    for (const [label, cell] of listEntries(presentation)) {
      const rows = rowsByLabel.get(label) ?? [];
      if (!rows.some(({ cells }) => cells[columnIndex] === null)) {
        rows.push({ label, cells: presentations.map(() => null) });
      }
      rows.find(({ cells }) => cells[columnIndex] === null).cells[columnIndex] = cell;
      rowsByLabel.set(label, rows);
    }
  });
  return [...rowsByLabel.values()].flat();
}

const hasDifference = ({ cells }) => new Set(cells).size > 1;

/** The required lines that are absent from a variant or differ in quantity. */
export function listDifferenceRows(presentations) {
  const listLines = ({ sections }) =>
    sections.flatMap(({ lines }) => lines.map(({ name, quantityText }) => [name, quantityText]));
  return alignEntries(presentations, listLines).filter(hasDifference);
}

/** The options that only some variants offer. */
export function listOptionDifferenceRows(presentations) {
  const listOptions = ({ options }) => options.map(({ name }) => [name, "Optional"]);
  return alignEntries(presentations, listOptions).filter(hasDifference);
}
