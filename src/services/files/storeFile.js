import CRC32 from "crc-32";

import { getTimestamp } from "../clock";

export const STORED_FILE_DIRECTORY = "files";

const EXTENSIONS = { "image/jpeg": "jpg", "image/png": "png" };

/**
 * Moves the file at `sourceUri` into the document directory and returns its `files` row. Call it before the
 * transaction that inserts the row, so that a row never points at a file that was not saved.
 */
export async function storeFile(context, { sourceUri, mimeType }) {
  const { files, ids } = context.device;
  const id = ids.createId();
  const relativePath = `${STORED_FILE_DIRECTORY}/${id}.${EXTENSIONS[mimeType]}`;
  const uri = files.getDocumentUri(relativePath);
  await files.move(sourceUri, uri);
  const bytes = await files.readBytes(uri);
  return {
    id,
    relativePath,
    mimeType,
    byteCount: bytes.length,
    crc32: CRC32.buf(bytes) >>> 0,
    sha256: await files.getSha256(uri),
    createdAt: getTimestamp(context),
  };
}
