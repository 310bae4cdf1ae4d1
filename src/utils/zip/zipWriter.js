import CRC32 from "crc-32";
import { Zip } from "fflate";
import { clampValue } from "../clampValue";
import { STORED_METHOD } from "./zipEntry";

// Headers and small entries are collected, because each write is a round trip to a native thread.
const BUFFER_BYTE_COUNT = 2 ** 21;
// The DOS timestamp of a zip entry cannot represent other years.
const EARLIEST_ENTRY_TIME = new Date(1980, 0, 2);
const LATEST_ENTRY_TIME = new Date(2099, 0, 1);

/** Streams uncompressed entries, one at a time, to the async function `write(bytes)`. */
export function createZipWriter(write, modifiedAt) {
  const mtime = clampValue(modifiedAt, EARLIEST_ENTRY_TIME, LATEST_ENTRY_TIME);
  const buffer = new Uint8Array(BUFFER_BYTE_COUNT);
  const pendingChunks = [];
  let bufferedByteCount = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });

  async function writeBuffer() {
    if (bufferedByteCount > 0) await write(buffer.slice(0, bufferedByteCount));
    bufferedByteCount = 0;
  }

  async function drainPendingChunks() {
    for (const chunk of pendingChunks.splice(0)) {
      if (bufferedByteCount + chunk.length > buffer.length) await writeBuffer();
      if (chunk.length > buffer.length) {
        await write(chunk);
      } else {
        buffer.set(chunk, bufferedByteCount);
        bufferedByteCount += chunk.length;
      }
    }
  }

  return {
    /**
     * Returns `appendBytes(bytes, isFinal)` for a new entry. A known `crc32` avoids calculating it in JavaScript, which
     * is by far the slowest part of writing.
     */
    startEntry(name, crc32) {
      const entry = { filename: name, compression: STORED_METHOD, mtime, size: 0, crc: crc32 ?? 0 };
      zip.add(entry);
      return function appendBytes(bytes, isFinal) {
        entry.size += bytes.length;
        if (crc32 === undefined) entry.crc = CRC32.buf(bytes, entry.crc);
        entry.ondata(null, bytes, isFinal);
        return drainPendingChunks();
      };
    },
    async finish() {
      zip.end();
      await drainPendingChunks();
      await writeBuffer();
    },
  };
}
