/** Reads a paged service as a list does: each page starts after the last row of the previous one. */
export async function listAllPages(context, service, params) {
  const rows = [];
  let page;
  do {
    page = await service(context, { ...params, afterRow: rows.at(-1) });
    rows.push(...page);
  } while (page.length === params.limit);
  return rows;
}
