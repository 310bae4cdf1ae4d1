/** The ids of the drafts that share a measurement set. The unary plus keeps SQLite off the index on status. */
export async function findDraftEstimateIds(handle, measurementSetId) {
  const rows = await handle.getAll("SELECT id FROM estimates WHERE measurementSetId = ? AND +status = 'draft'", [
    measurementSetId,
  ]);
  return rows.map(({ id }) => id);
}
