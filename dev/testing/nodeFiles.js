import { createHash } from "node:crypto";
import { closeSync, existsSync, openSync, readSync } from "node:fs";
import fs from "node:fs/promises";
import { dirname, join } from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";

const hashBuffer = new Uint8Array(2 ** 20);

const toUri = (...segments) => pathToFileURL(join(...segments)).href;

async function toWritablePath(uri) {
  const path = fileURLToPath(uri);
  await fs.mkdir(dirname(path), { recursive: true });
  return path;
}

function assertBytes(bytes) {
  if (!ArrayBuffer.isView(bytes)) throw new Error(`bytes must be a Uint8Array, received ${typeof bytes}`);
  return bytes;
}

function hashFile(path) {
  const hash = createHash("sha256");
  const descriptor = openSync(path);
  for (let length; (length = readSync(descriptor, hashBuffer)) > 0;) hash.update(hashBuffer.subarray(0, length));
  closeSync(descriptor);
  return hash.digest("hex");
}

/** The files adapter on real directories under `rootDirectory`. */
export function createNodeFiles(rootDirectory) {
  const directoryQueue = [];
  let freeByteCount = Number.MAX_SAFE_INTEGER;

  const adapter = {
    getDocumentUri: (relativePath) => toUri(rootDirectory, "documents", relativePath),
    getCacheUri: (relativePath) => toUri(rootDirectory, "cache", relativePath),
    getDisplayUri: async (uri) => uri,
    async readBytes(uri) {
      const { buffer, byteOffset, length } = await fs.readFile(fileURLToPath(uri));
      return new Uint8Array(buffer, byteOffset, length);
    },
    readBase64: (uri) => fs.readFile(fileURLToPath(uri), "base64"),
    writeBytes: async (uri, bytes) => fs.writeFile(await toWritablePath(uri), assertBytes(bytes)),
    move: async (fromUri, toUri) => fs.rename(fileURLToPath(fromUri), await toWritablePath(toUri)),
    copy: async (fromUri, toUri) => fs.copyFile(fileURLToPath(fromUri), await toWritablePath(toUri)),
    remove: (uri) => fs.rm(fileURLToPath(uri), { recursive: true, force: true }),
    exists: async (uri) => existsSync(fileURLToPath(uri)),
    getSize: async (uri) => (await fs.stat(fileURLToPath(uri))).size,
    getModifiedAt: async (uri) => new Date((await fs.stat(fileURLToPath(uri))).mtimeMs),
    getFreeByteCount: async () => freeByteCount,
    getSha256: async (uri) => hashFile(fileURLToPath(uri)),
    async listFiles(directoryUri) {
      const directory = fileURLToPath(directoryUri);
      if (!existsSync(directory)) return [];
      const entries = await fs.readdir(directory, { recursive: true, withFileTypes: true });
      return Array.from(
        entries.filter((entry) => entry.isFile()),
        (entry) => toUri(entry.parentPath, entry.name),
      );
    },
    async openReader(uri) {
      const file = await fs.open(fileURLToPath(uri));
      return {
        byteCount: (await file.stat()).size,
        async read(offset, length) {
          const bytes = new Uint8Array(length);
          return bytes.subarray(0, (await file.read(bytes, 0, length, offset)).bytesRead);
        },
        close: () => file.close(),
      };
    },
    async openWriter(uri) {
      const file = await fs.open(await toWritablePath(uri), "w");
      return { write: (bytes) => file.writeFile(assertBytes(bytes)), close: () => file.close() };
    },
    pickDirectory: async () => directoryQueue.shift() ?? null,
    async copyIntoDirectory(uri, directoryUri) {
      const copyUri = `${directoryUri}/${uri.split("/").at(-1)}`;
      await fs.copyFile(fileURLToPath(uri), await toWritablePath(copyUri), fs.constants.COPYFILE_EXCL);
      return copyUri;
    },
  };

  return {
    adapter,
    controls: {
      queuePickedDirectory: (name = "Downloads") => void directoryQueue.push(toUri(rootDirectory, "external", name)),
      setFreeByteCount(byteCount) {
        freeByteCount = byteCount;
      },
    },
  };
}
