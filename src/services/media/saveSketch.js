import { filesTable, photosTable } from "../../database/tables";
import { editEstimate } from "../estimates/editEstimate";
import { importImage } from "./importImage";
import { insertPhoto } from "./photoRows";

/**
 * Saves a sketch as the PNG at `pngUri`, which is shown and printed, and as `drawing`, its editable elements.
 * With a `photoId` it replaces that sketch's file rather than overwriting it, since a snapshot may reference it.
 */
export async function saveSketch(context, { estimateId, photoId, drawing, pngUri }) {
  const file = await importImage(context, { image: { uri: pngUri }, kind: "sketch" });
  const fields = { fileId: file.id, thumbnailFileId: file.id, drawing };
  await editEstimate(context, estimateId, async (handle) => {
    await filesTable.insert(handle, file);
    if (photoId) await photosTable.update(handle, photoId, fields);
    else await insertPhoto(handle, context, { ...fields, estimateId, kind: "sketch" });
  });
}
