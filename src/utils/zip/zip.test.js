import { strToU8, zipSync } from "fflate";
import { crc32 } from "node:zlib";

import { readZipDirectory } from "./zipDirectory";
import { readZipEntry } from "./zipEntry";
import { createZipWriter } from "./zipWriter";

const LIMITS = { maxEntryCount: 200_000 };

/** A file that keeps its chunks by reference, so that it can be larger than memory. */
function createChunkFile() {
  const chunks = [];
  const file = {
    byteCount: 0,
    write(bytes) {
      chunks.push({ offset: file.byteCount, bytes });
      file.byteCount += bytes.length;
    },
    read(offset, length) {
      const result = new Uint8Array(length);
      for (const chunk of chunks) {
        const start = Math.max(offset, chunk.offset);
        const end = Math.min(offset + length, chunk.offset + chunk.bytes.length);
        if (start < end) result.set(chunk.bytes.subarray(start - chunk.offset, end - chunk.offset), start - offset);
      }
      return result;
    },
  };
  return file;
}

async function writeZip(addEntries) {
  const file = createChunkFile();
  const zip = createZipWriter(file.write, new Date(2027, 4, 12));
  await addEntries(zip);
  await zip.finish();
  return file;
}

function toFile(bytes) {
  const file = createChunkFile();
  file.write(bytes);
  return file;
}

async function readText(file, entry) {
  const chunks = [];
  await readZipEntry(file, entry, (bytes) => chunks.push(bytes));
  return Buffer.concat(chunks).toString();
}

test("calculates the CRC of an entry across its chunks", async () => {
  const file = await writeZip(async (zip) => {
    const appendBytes = zip.startEntry("a");
    await appendBytes(strToU8("first "), false);
    await appendBytes(strToU8("second"), true);
  });
  expect(await readZipDirectory(file, LIMITS)).toMatchObject([{ crc32: crc32("first second"), byteCount: 12 }]);
});

test("reads back more than 65,535 entries", async () => {
  const file = await writeZip(async (zip) => {
    for (let index = 0; index < 66_000; index += 1) await zip.startEntry(`${index}`, 0)(new Uint8Array(), true);
  });
  expect((await readZipDirectory(file, LIMITS)).at(-1).name).toBe("65999");
});

test("reads back an entry that starts beyond 4 GiB", async () => {
  const padding = new Uint8Array(2 ** 24);
  const file = await writeZip(async (zip) => {
    for (let index = 0; index < 260; index += 1) await zip.startEntry(`${index}`, 0)(padding, true);
    await zip.startEntry("last")(strToU8("content"), true);
  });
  expect(await readText(file, (await readZipDirectory(file, LIMITS)).at(-1))).toBe("content");
});

test("refuses more entries than the limit", async () => {
  const file = toFile(zipSync({ a: strToU8("a"), b: strToU8("b") }));
  await expect(readZipDirectory(file, { maxEntryCount: 1 })).rejects.toMatchObject({ code: "tooManyEntries" });
});

test("stops inflating an entry at its declared size", async () => {
  const file = toFile(zipSync({ a: new Uint8Array(1_000_000) }));
  const [entry] = await readZipDirectory(file, LIMITS);
  await expect(readText(file, { ...entry, byteCount: 10 })).rejects.toThrow("exceeds byteCount 10");
});
