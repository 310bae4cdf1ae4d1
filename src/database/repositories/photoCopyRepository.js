import { photosTable } from "../tables/mediaTables";

/** Returns an estimate's complete photo rows, including the strokes of a sketch. */
export function findPhotoRows(handle, estimateId) {
  return photosTable.findAll(handle, "WHERE estimateId = ? ORDER BY createdAt, rowid", [estimateId]);
}
