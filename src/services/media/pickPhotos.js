import { getSetting, putSetting } from "../../database/repositories/settingRepository";
import { addPhotos } from "./addPhotos";

const PICKER_TARGET_KEY = "imagePickerTarget";
const GALLERY_SELECTION_LIMIT = 20;

function storePickerTarget({ database }, target) {
  return database.runTransaction((handle) => putSetting(handle, PICKER_TARGET_KEY, target));
}

/**
 * Opens the camera or the gallery, and resolves to `{ status: "picked" | "cancelled" | "denied", images }`.
 * Android can destroy the activity meanwhile, so the target is stored first for `recoverPickedPhotos`.
 */
export async function pickPhotos(context, { estimateId, kind, source }) {
  const { imagePicker } = context.device;
  await storePickerTarget(context, { estimateId, kind });
  try {
    if (source === "camera") return await imagePicker.takePhoto();
    return await imagePicker.pickImages({ selectionLimit: GALLERY_SELECTION_LIMIT });
  } finally {
    // A target that stays is harmless, while a rejection here would discard the picked images.
    await storePickerTarget(context, null).catch(() => {});
  }
}

/** Saves the photos that were picked while the app was not running. Returns their `{ estimateId, kind }`, or null. */
export async function recoverPickedPhotos(context) {
  const target = await context.database.runQuery((handle) => getSetting(handle, PICKER_TARGET_KEY));
  if (!target) return null;
  const images = await context.device.imagePicker.getPendingImages();
  const [failure] = await addPhotos(context, { ...target, images });
  await storePickerTarget(context, null);
  if (failure) throw failure.error;
  return images.length > 0 ? target : null;
}
