// About 280 dpi at the size that a photo is printed.
const PRINT_OPTIONS = { maxDimensionPx: 1000, format: "jpeg", quality: 0.7 };

/** Falls back to the stored file if it cannot be reduced, so that a damaged photo does not block its document. */
async function readReducedPhoto({ files, images }, uri) {
  const copy = await images.resize({ uri, ...PRINT_OPTIONS }).catch(() => null);
  if (!copy) return files.readBase64(uri);
  const base64 = await files.readBase64(copy.uri);
  await files.remove(copy.uri);
  return base64;
}

/** Returns a stored image as a `data:` URI, or null when `relativePath` is null or its file is missing. */
export async function readImageDataUri({ device }, relativePath) {
  if (!relativePath) return null;
  const uri = device.files.getDocumentUri(relativePath);
  if (!(await device.files.exists(uri))) return null;
  return relativePath.endsWith(".png")
    ? `data:image/png;base64,${await device.files.readBase64(uri)}`
    : `data:image/jpeg;base64,${await readReducedPhoto(device, uri)}`;
}
