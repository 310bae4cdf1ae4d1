import { findPhoto, updatePastWorkCaption } from "../../database/repositories/photoRepository";
import { photosTable } from "../../database/tables";
import { editPhotos, loadPhoto } from "./photoRows";

/** Resolves to null when the photo has been deleted. */
export function getPhoto({ database }, { photoId }) {
  return database.runQuery((handle) => findPhoto(handle, photoId));
}

/** It runs for each typed key, so the screen reloads only when typing pauses. */
export async function setPhotoCaption(context, { photoId, caption }) {
  const { estimateId, kind, fileId } = await context.database.runQuery((handle) => loadPhoto(handle, photoId));
  const saveCaption = (handle) =>
    kind === "pastWork"
      ? updatePastWorkCaption(handle, { fileId, caption })
      : photosTable.update(handle, photoId, { caption });
  await editPhotos(context, estimateId, saveCaption, { notification: "debounced" });
}

/** Deletes one row. Other estimates that show the same image keep it. */
export async function deletePhoto(context, { photoId }) {
  const { estimateId } = await context.database.runQuery((handle) => loadPhoto(handle, photoId));
  await editPhotos(context, estimateId, (handle) => photosTable.remove(handle, photoId));
}
