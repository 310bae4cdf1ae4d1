import { findPhoto } from "../../database/repositories/photoRepository";
import { photosTable } from "../../database/tables";
import { assertFound } from "../assertFound";
import { getTimestamp } from "../clock";
import { editEstimate } from "../estimates/editEstimate";

/** Runs `applyChanges(handle)` as an edit of the estimate, or on the business's photos when `estimateId` is null. */
export function editPhotos(context, estimateId, applyChanges, transactionOptions) {
  if (!estimateId) return context.database.runTransaction(applyChanges, transactionOptions);
  return editEstimate(context, estimateId, applyChanges, transactionOptions);
}

export function insertPhoto(handle, context, { estimateId, kind, fileId, thumbnailFileId, caption = "", drawing }) {
  const id = context.device.ids.createId();
  const createdAt = getTimestamp(context);
  return photosTable.insert(handle, { id, estimateId, kind, fileId, thumbnailFileId, caption, drawing, createdAt });
}

export async function loadPhoto(handle, photoId) {
  const photo = await findPhoto(handle, photoId);
  assertFound(photo, { photoId }, "This photo has been deleted.");
  return photo;
}
