import { filesTable } from "../../database/tables";
import { importImage } from "./importImage";
import { editPhotos, insertPhoto } from "./photoRows";

async function addPhoto(context, { estimateId, kind, image }) {
  const storedFiles = [];
  try {
    for (const size of ["photo", "thumbnail"]) storedFiles.push(await importImage(context, { image, kind: size }));
    const fields = { kind, fileId: storedFiles[0].id, thumbnailFileId: storedFiles[1].id };
    await editPhotos(context, estimateId, async (handle) => {
      await filesTable.insertMany(handle, storedFiles);
      if (kind === "pastWork") await insertPhoto(handle, context, { ...fields, estimateId: null });
      if (estimateId) await insertPhoto(handle, context, { ...fields, estimateId });
    });
  } catch (error) {
    const { files } = context.device;
    for (const { relativePath } of storedFiles) await files.remove(files.getDocumentUri(relativePath));
    throw error;
  }
}

/**
 * Saves picked `images` one at a time, so that one failure loses no other photo, and returns the `{ image, error }` of
 * each that failed. A past-work photo is kept for the business, and also picked for `estimateId` unless that is null.
 */
export async function addPhotos(context, { estimateId, kind, images, onProgress }) {
  const failures = [];
  for (const [index, image] of images.entries()) {
    onProgress?.({ completedCount: index, totalCount: images.length });
    await addPhoto(context, { estimateId, kind, image }).catch((error) => failures.push({ image, error }));
  }
  return failures;
}
