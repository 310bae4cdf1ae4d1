import { Inflate } from "fflate";

import { LOCAL_HEADER, ZipError, assertSignature, readRange } from "./zipDirectory";

export const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;
// Deflate expands by up to 1,032 times, so its input is read in smaller chunks to bound memory.
const CHUNK_BYTE_COUNTS = { [STORED_METHOD]: 2 ** 20, [DEFLATE_METHOD]: 2 ** 14 };

/** Returns `decodeChunk(bytes, isFinal)`, which returns a list of output chunks. */
function createDecoder(method) {
  if (method === STORED_METHOD) return (bytes) => [bytes];
  const chunks = [];
  const inflate = new Inflate((chunk) => chunks.push(chunk));
  return function decodeChunk(bytes, isFinal) {
    try {
      inflate.push(bytes, isFinal);
    } catch (error) {
      throw new ZipError(`Invalid deflate stream: ${error.message}`);
    }
    return chunks.splice(0);
  };
}

/** Passes the content of `entry` to the async function `onChunk(bytes)`. The caller verifies a checksum. */
export async function readZipEntry(reader, entry, onChunk) {
  const chunkByteCount = CHUNK_BYTE_COUNTS[entry.method];
  if (!chunkByteCount) throw new ZipError(`Unsupported method ${entry.method} of ${entry.name}`);

  const header = await readRange(reader, entry.headerOffset, LOCAL_HEADER.byteCount);
  assertSignature(header, 0, LOCAL_HEADER);
  const startOffset = entry.headerOffset + LOCAL_HEADER.byteCount + header.getUint16(26) + header.getUint16(28);
  const endOffset = startOffset + entry.compressedByteCount;
  const decodeChunk = createDecoder(entry.method);
  let outputByteCount = 0;

  for (let offset = startOffset; offset < endOffset; offset += chunkByteCount) {
    const { bytes } = await readRange(reader, offset, Math.min(chunkByteCount, endOffset - offset));
    for (const chunk of decodeChunk(bytes, offset + bytes.length === endOffset)) {
      outputByteCount += chunk.length;
      if (outputByteCount > entry.byteCount) throw new ZipError(`${entry.name} exceeds byteCount ${entry.byteCount}`);
      await onChunk(chunk);
    }
  }
  if (outputByteCount !== entry.byteCount) {
    throw new ZipError(`${entry.name} must have byteCount ${entry.byteCount}, read ${outputByteCount}`);
  }
}
