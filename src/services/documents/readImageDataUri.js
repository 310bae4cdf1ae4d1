// About 280 dpi at the size that a photo is printed.
const PRINT_DIMENSION_PX = 1000;
const PRINT_QUALITY = 0.7;

/** Returns a stored image as a `data:` URI, or null when `relativePath` is null. A photo is reduced for print. */
export async function readImageDataUri({ device: { files, images } }, relativePath) {
  if (!relativePath) return null;
  const uri = files.getDocumentUri(relativePath);
  if (relativePath.endsWith(".png")) return `data:image/png;base64,${await files.readBase64(uri)}`;

  const copy = await images.resize({ uri, maxDimensionPx: PRINT_DIMENSION_PX, format: "jpeg", quality: PRINT_QUALITY });
  const base64 = await files.readBase64(copy.uri);
  await files.remove(copy.uri);
  return `data:image/jpeg;base64,${base64}`;
}
