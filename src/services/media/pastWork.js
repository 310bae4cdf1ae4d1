import { findPastWorkPhotos } from "../../database/repositories/photoRepository";
import { photosTable } from "../../database/tables";
import { editEstimate } from "../estimates/editEstimate";
import { insertPhoto, loadPhoto } from "./photoRows";

export function listPastWorkPhotos({ database }, { afterRow, limit }) {
  return database.runQuery((handle) => findPastWorkPhotos(handle, { afterRow, limit }));
}

/** Adds the business's photo `photoId` to an estimate, or takes it off. */
export function setPastWorkPicked(context, { estimateId, photoId, isPicked }) {
  return editEstimate(context, estimateId, async (handle, record) => {
    const photo = await loadPhoto(handle, photoId);
    const pickedPhoto = record.photos.find(({ fileId }) => fileId === photo.fileId);
    if (isPicked && !pickedPhoto) await insertPhoto(handle, context, { ...photo, estimateId });
    if (!isPicked && pickedPhoto) await photosTable.remove(handle, pickedPhoto.id);
  });
}
