import CRC32 from "crc-32";
import { strToU8, zlibSync } from "fflate";

const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
const RGB_8_BIT_HEADER_FIELDS = [8, 2, 0, 0, 0];
const WIDTH_OFFSET = 16;
const HEIGHT_OFFSET = 20;

const toUint32Bytes = (value) => [24, 16, 8, 0].map((shift) => (value >>> shift) & 0xff);

function createChunk(type, data) {
  const body = [...strToU8(type), ...data];
  return [...toUint32Bytes(data.length), ...body, ...toUint32Bytes(CRC32.buf(body))];
}

/** Encodes a PNG whose pixels are `getColor(x, y)`, as [red, green, blue]. */
export function createPngBytes({ width = 8, height = 6, getColor = () => [76, 140, 74] } = {}) {
  const rowByteCount = 1 + width * 3;
  const scanlines = new Uint8Array(rowByteCount * height);
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) scanlines.set(getColor(x, y), y * rowByteCount + 1 + x * 3);
  }
  return Uint8Array.from([
    ...PNG_SIGNATURE,
    ...createChunk("IHDR", [...toUint32Bytes(width), ...toUint32Bytes(height), ...RGB_8_BIT_HEADER_FIELDS]),
    ...createChunk("IDAT", zlibSync(scanlines)),
    ...createChunk("IEND", []),
  ]);
}

/** Returns null when `bytes` is not a PNG. */
export function readPngSize(bytes) {
  if (!PNG_SIGNATURE.every((value, index) => bytes[index] === value)) return null;
  const view = new DataView(bytes.buffer, bytes.byteOffset);
  return { width: view.getUint32(WIDTH_OFFSET), height: view.getUint32(HEIGHT_OFFSET) };
}
