import { strFromU8 } from "fflate";

// fflate's streaming Unzip finds entries by scanning for signatures, so it truncates a stored photo that contains one.
// This module reads the central directory instead. Offsets are those of PKWARE's APPNOTE, section 4.3.

const END_RECORD = { signature: 0x06054b50, byteCount: 22 };
const ZIP64_LOCATOR = { signature: 0x07064b50, byteCount: 20 };
const ZIP64_END_RECORD = { signature: 0x06064b50, byteCount: 56 };
const DIRECTORY_HEADER = { signature: 0x02014b50, byteCount: 46 };
export const LOCAL_HEADER = { signature: 0x04034b50, byteCount: 30 };
const MAX_COMMENT_BYTE_COUNT = 0xffff;
const MAX_DIRECTORY_BYTES_PER_ENTRY = 1024;
const ZIP64_EXTRA_FIELD_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;

/** `code` is "notZip", "damaged" or "tooManyEntries". */
export class ZipError extends Error {
  constructor(message, code = "damaged") {
    super(message);
    this.name = "ZipError";
    this.code = code;
  }
}

/** Resolves to `length` bytes at `offset`, with little-endian accessors that refuse to read past the end. */
export async function readRange(reader, offset, length) {
  if (offset + length > reader.byteCount) {
    throw new ZipError(`offset ${offset} + length ${length} exceeds byteCount ${reader.byteCount}`);
  }
  const bytes = await reader.read(offset, length);
  if (bytes.length !== length) throw new ZipError(`Expected length ${length}, read ${bytes.length}`);

  function getUint16(index) {
    if (index + 2 > length) throw new ZipError(`index ${index} is outside a record of length ${length}`);
    return bytes[index] + bytes[index + 1] * 2 ** 8;
  }
  const getUint32 = (index) => getUint16(index) + getUint16(index + 2) * 2 ** 16;
  const getUint64 = (index) => getUint32(index) + getUint32(index + 4) * 2 ** 32;
  return { bytes, getUint16, getUint32, getUint64 };
}

export function assertSignature(range, index, { signature }) {
  const actualSignature = range.getUint32(index);
  if (actualSignature !== signature) {
    throw new ZipError(`Expected signature ${signature} at index ${index}, read ${actualSignature}`);
  }
}

async function hasZipSignature(reader) {
  return reader.byteCount >= 4 && (await readRange(reader, 0, 4)).getUint32(0) === LOCAL_HEADER.signature;
}

async function readEndRecord(reader) {
  const maxTailLength = ZIP64_LOCATOR.byteCount + END_RECORD.byteCount + MAX_COMMENT_BYTE_COUNT;
  const tailLength = Math.min(reader.byteCount, maxTailLength);
  const tail = await readRange(reader, reader.byteCount - tailLength, tailLength);
  const isEndRecordAt = (index) =>
    tail.getUint32(index) === END_RECORD.signature &&
    index + END_RECORD.byteCount + tail.getUint16(index + 20) === tailLength;

  let index = tailLength - END_RECORD.byteCount;
  while (index >= 0 && !isEndRecordAt(index)) index -= 1;
  if (index < 0) {
    const code = (await hasZipSignature(reader)) ? "damaged" : "notZip";
    throw new ZipError(`No end of central directory within tailLength ${tailLength}`, code);
  }

  const locatorIndex = index - ZIP64_LOCATOR.byteCount;
  if (locatorIndex < 0 || tail.getUint32(locatorIndex) !== ZIP64_LOCATOR.signature) {
    return {
      entryCount: tail.getUint16(index + 10),
      length: tail.getUint32(index + 12),
      offset: tail.getUint32(index + 16),
    };
  }
  const record = await readRange(reader, tail.getUint64(locatorIndex + 8), ZIP64_END_RECORD.byteCount);
  assertSignature(record, 0, ZIP64_END_RECORD);
  return { entryCount: record.getUint64(32), length: record.getUint64(40), offset: record.getUint64(48) };
}

// The Zip64 field lists, in this order, only the values that did not fit in 32 bits.
function applyZip64Field(entry, directory, startIndex, endIndex) {
  for (let index = startIndex; index < endIndex; index += 4 + directory.getUint16(index + 2)) {
    if (directory.getUint16(index) !== ZIP64_EXTRA_FIELD_ID) continue;
    ["byteCount", "compressedByteCount", "headerOffset"]
      .filter((key) => entry[key] === ZIP64_PLACEHOLDER)
      .forEach((key, valueIndex) => (entry[key] = directory.getUint64(index + 4 + 8 * valueIndex)));
  }
}

/** Lists `{ name, method, crc32, byteCount, compressedByteCount, headerOffset }` for each entry of `reader`. */
export async function readZipDirectory(reader, { maxEntryCount }) {
  const { entryCount, offset, length } = await readEndRecord(reader);
  if (entryCount > maxEntryCount) {
    throw new ZipError(`entryCount ${entryCount} exceeds maxEntryCount ${maxEntryCount}`, "tooManyEntries");
  }
  if (length > entryCount * MAX_DIRECTORY_BYTES_PER_ENTRY) {
    throw new ZipError(`Directory length ${length} is too large for entryCount ${entryCount}`);
  }

  const directory = await readRange(reader, offset, length);
  const entries = [];
  for (let index = 0; entries.length < entryCount;) {
    assertSignature(directory, index, DIRECTORY_HEADER);
    const nameIndex = index + DIRECTORY_HEADER.byteCount;
    const extraIndex = nameIndex + directory.getUint16(index + 28);
    const commentIndex = extraIndex + directory.getUint16(index + 30);
    const entry = {
      name: strFromU8(directory.bytes.subarray(nameIndex, extraIndex), true),
      method: directory.getUint16(index + 10),
      crc32: directory.getUint32(index + 16),
      compressedByteCount: directory.getUint32(index + 20),
      byteCount: directory.getUint32(index + 24),
      headerOffset: directory.getUint32(index + 42),
    };
    applyZip64Field(entry, directory, extraIndex, commentIndex);
    entries.push(entry);
    index = commentIndex + directory.getUint16(index + 32);
  }
  return entries;
}
