import { filesTable } from "../../database/tables";
import { importImage } from "../media/importImage";

/** Stores a picked image and returns `{ fileId, relativePath }` for the profile form, or null when cancelled. */
export async function pickLogo(context) {
  const { images } = await context.device.imagePicker.pickImages({ selectionLimit: 1 });
  if (images.length === 0) return null;
  const file = await importImage(context, { image: images[0], kind: "logo" });
  await context.database.runTransaction((handle) => filesTable.insert(handle, file));
  return { fileId: file.id, relativePath: file.relativePath };
}
