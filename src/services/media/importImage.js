import { RuleError } from "../../utils/RuleError";
import { storeFile } from "../files/storeFile";

// PNG keeps the transparency of a logo or sketch. Encoding again also converts HEIC and removes GPS tags.
const RESIZE_OPTIONS = {
  logo: { maxDimensionPx: 600, format: "png", quality: 1 },
  sketch: { maxDimensionPx: 1400, format: "png", quality: 1 },
  photo: { maxDimensionPx: 1600, format: "jpeg", quality: 0.8 },
  thumbnail: { maxDimensionPx: 480, format: "jpeg", quality: 0.7 },
};

/**
 * Stores a reduced copy of `image.uri` and returns its `files` row, which the caller inserts.
 * `kind` is "logo", "sketch", "photo" or "thumbnail".
 */
export async function importImage(context, { image, kind }) {
  const options = RESIZE_OPTIONS[kind];
  const resized = await context.device.images.resize({ uri: image.uri, ...options }).catch((cause) => {
    throw new RuleError(`image.uri ${image.uri} could not be decoded`, {
      userMessage: "That picture could not be read. Try a different one.",
      cause,
    });
  });
  return storeFile(context, { sourceUri: resized.uri, mimeType: `image/${options.format}` });
}
