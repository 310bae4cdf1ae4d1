/** Joins `[sql, ...params]` entries with AND, and returns `{ condition, params }`. Falsy entries are skipped. */
export function joinConditions(entries) {
  const conditions = entries.filter(Boolean);
  return {
    condition: conditions.map(([sql]) => sql).join(" AND ") || "true",
    params: conditions.flatMap(([, ...params]) => params),
  };
}
