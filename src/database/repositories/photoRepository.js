import { joinConditions } from "../joinConditions";
import { photosTable } from "../tables";

const PATH_COLUMNS = "file.relativePath, thumbnail.relativePath AS thumbnailPath";
const FROM_PHOTOS = `FROM photos
  JOIN files AS file ON file.id = fileId
  JOIN files AS thumbnail ON thumbnail.id = thumbnailFileId`;
const SELECT_PHOTOS = `SELECT photos.*, ${PATH_COLUMNS} ${FROM_PHOTOS}`;

export async function findPhoto(handle, photoId) {
  const row = await handle.getFirst(`${SELECT_PHOTOS} WHERE photos.id = ?`, [photoId]);
  return row && photosTable.parseRow(row);
}

/** Returns a page of the business's past-work photos, newest first. */
export function findPastWorkPhotos(handle, { afterRow, limit }) {
  const { condition, params } = joinConditions([
    ["estimateId IS NULL"],
    afterRow && ["(photos.createdAt, photos.rowid) < (?, ?)", afterRow.createdAt, afterRow.sequenceNumber],
  ]);
  return handle.getAll(
    `SELECT photos.*, photos.rowid AS sequenceNumber, ${PATH_COLUMNS} ${FROM_PHOTOS}
     WHERE ${condition} ORDER BY photos.createdAt DESC, photos.rowid DESC LIMIT ?`,
    [...params, limit],
  );
}

/** Sets the caption of a past-work photo for the business and on every estimate that is not locked. */
export async function updatePastWorkCaption(handle, { fileId, caption }) {
  await handle.run(
    `UPDATE photos SET caption = ? WHERE fileId = ?
       AND NOT EXISTS (SELECT 1 FROM estimates WHERE id = photos.estimateId AND snapshotId IS NOT NULL)`,
    [caption, fileId],
  );
}

/** Returns an estimate's photos with their paths, without the strokes of a sketch. */
export function findEstimatePhotos(handle, estimateId) {
  return handle.getAll(
    `SELECT photos.id, kind, caption, fileId, thumbnailFileId, ${PATH_COLUMNS} ${FROM_PHOTOS}
     WHERE estimateId = ? ORDER BY photos.createdAt, photos.rowid`,
    [estimateId],
  );
}

/** Returns an estimate's complete photo rows, including the strokes of a sketch. */
export function findPhotoRows(handle, estimateId) {
  return photosTable.findAll(handle, "WHERE estimateId = ? ORDER BY createdAt, rowid", [estimateId]);
}
