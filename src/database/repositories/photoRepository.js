import { photosTable } from "../tables/mediaTables";

const SELECT_PHOTOS = `SELECT photos.*, file.relativePath, thumbnail.relativePath AS thumbnailPath
  FROM photos
  JOIN files AS file ON file.id = fileId
  JOIN files AS thumbnail ON thumbnail.id = thumbnailFileId`;

export async function findPhoto(handle, photoId) {
  const row = await handle.getFirst(`${SELECT_PHOTOS} WHERE photos.id = ?`, [photoId]);
  return row && photosTable.parseRow(row);
}

/** Returns a page of the business's past-work photos, newest first. */
export function findPastWorkPhotos(handle, { offset, limit }) {
  return handle.getAll(
    `${SELECT_PHOTOS} WHERE photos.rowid IN (
       SELECT rowid FROM photos WHERE estimateId IS NULL ORDER BY createdAt DESC, rowid DESC LIMIT ? OFFSET ?)
     ORDER BY photos.createdAt DESC, photos.rowid DESC`,
    [limit, offset],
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
