/** Inserts `{ id, isHeader: true, [fieldName]: value }` before each run of `items` with the same value of that field. */
export function insertHeaderItems(items, fieldName) {
  return items.flatMap((item, index) => {
    const value = item[fieldName];
    if (value === items[index - 1]?.[fieldName]) return [item];
    return [{ id: `header:${value}`, isHeader: true, [fieldName]: value }, item];
  });
}
