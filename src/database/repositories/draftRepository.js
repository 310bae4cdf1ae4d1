/** Lists the drafts in `currency` whose job has only drafts, so that no customer has seen the currency. */
export async function findUnofferedDraftIds(handle, currency) {
  const rows = await handle.getAll(
    `SELECT id FROM estimates AS draft WHERE status = 'draft' AND currency = ?
       AND NOT EXISTS (SELECT 1 FROM estimates WHERE measurementSetId = draft.measurementSetId AND status <> 'draft')`,
    [currency],
  );
  return rows.map((row) => row.id);
}
