import { BUSINESS_PROFILE_ID } from "../../src/database/repositories/businessProfileRepository";
import { businessProfileTable, filesTable } from "../../src/database/tables";
import { getEstimateRecord } from "../../src/services/estimates/getEstimateRecord";
import { addPhotos } from "../../src/services/media/addPhotos";
import { importImage } from "../../src/services/media/importImage";
import { setPhotoCaption } from "../../src/services/media/photos";
import { pickPhotos } from "../../src/services/media/pickPhotos";
import { createPngBytes } from "../fakes/createPngBytes";
import { writeCachedFile } from "./fixtures";

export async function createPickedImage(context, bytes = createPngBytes()) {
  return { uri: await writeCachedFile(context, bytes) };
}

/** Adds a photo to an estimate, and returns it as the estimate's record lists it. */
export async function addTestPhoto(context, { estimateId, kind = "site", caption = "", bytes }) {
  const [failure] = await addPhotos(context, { estimateId, kind, images: [await createPickedImage(context, bytes)] });
  if (failure) throw failure.error;
  const photo = (await getEstimateRecord(context, { estimateId })).photos.at(-1);
  await setPhotoCaption(context, { photoId: photo.id, caption });
  return { ...photo, caption };
}

export async function setTestLogo(context, bytes) {
  const file = await importImage(context, { image: await createPickedImage(context, bytes), kind: "logo" });
  await context.database.runTransaction(async (handle) => {
    await filesTable.insert(handle, file);
    await businessProfileTable.update(handle, BUSINESS_PROFILE_ID, { logoFileId: file.id });
  });
}

/** Resolves once the camera is open. The picker never returns, as when Android destroys the activity. */
export function openCameraWithoutReturn(context, estimateId) {
  return new Promise((resolve) => {
    const imagePicker = { takePhoto: () => new Promise(() => resolve()) };
    pickPhotos({ ...context, device: { imagePicker } }, { estimateId, kind: "site", source: "camera" });
  });
}
