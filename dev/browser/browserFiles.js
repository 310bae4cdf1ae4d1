const CACHE_NAME = "spadework-files";
const URI_PREFIX = "file:///";
const FREE_BYTE_COUNT = 2 ** 33;

const toUri = (path) => URI_PREFIX + path.split("/").map(encodeURIComponent).join("/");
const getKeyPrefix = () => `${location.origin}/files/`;

/** The files adapter on Cache Storage, which survives a reload. `onExport(uri)` sees each file saved outside the app. */
export function createBrowserFiles({ onExport }) {
  const cachePromise = caches.open(CACHE_NAME);
  const toKey = (uri) => uri.replace(URI_PREFIX, getKeyPrefix());
  const findEntry = async (uri) => (await cachePromise).match(toKey(uri));

  async function getEntry(uri) {
    const entry = await findEntry(uri);
    if (!entry) throw new Error(`File does not exist: ${uri}`);
    return entry;
  }

  const readBlob = async (uri) => (await getEntry(uri)).blob();
  const readBytes = async (uri) => (await getEntry(uri)).bytes();

  async function writeBody(uri, body) {
    await (await cachePromise).put(toKey(uri), new Response(body, { headers: { date: new Date().toUTCString() } }));
  }

  async function listFiles(directoryUri) {
    const uris = (await (await cachePromise).keys()).map(({ url }) => url.replace(getKeyPrefix(), URI_PREFIX));
    return uris.filter((uri) => uri.startsWith(directoryUri.replace(/\/?$/, "/")));
  }

  async function remove(uri) {
    for (const fileUri of [uri, ...(await listFiles(uri))]) await (await cachePromise).delete(toKey(fileUri));
  }

  const copy = async (fromUri, destinationUri) => writeBody(destinationUri, await readBlob(fromUri));

  return {
    getDocumentUri: (relativePath) => toUri(`documents/${relativePath}`),
    getCacheUri: (relativePath) => toUri(`cache/${relativePath}`),
    getDisplayUri: async (uri) => URL.createObjectURL(await readBlob(uri)),
    readBytes,
    readBase64: async (uri) => (await readBytes(uri)).toBase64(),
    writeBytes: writeBody,
    copy,
    remove,
    listFiles,
    async move(fromUri, destinationUri) {
      await copy(fromUri, destinationUri);
      await remove(fromUri);
    },
    exists: async (uri) => Boolean(await findEntry(uri)),
    getSize: async (uri) => (await readBlob(uri)).size,
    getModifiedAt: async (uri) => new Date((await getEntry(uri)).headers.get("date")),
    getFreeByteCount: async () => FREE_BYTE_COUNT,
    getSha256: async (uri) => new Uint8Array(await crypto.subtle.digest("SHA-256", await readBytes(uri))).toHex(),
    async openReader(uri) {
      const blob = await readBlob(uri);
      return {
        byteCount: blob.size,
        read: async (offset, length) => new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
        close: async () => {},
      };
    },
    async openWriter(uri) {
      const chunks = [];
      return { write: async (bytes) => void chunks.push(bytes), close: () => writeBody(uri, new Blob(chunks)) };
    },
    pickDirectory: async () => toUri("Downloads"),
    async copyIntoDirectory(uri, directoryUri) {
      const copyUri = `${directoryUri}/${uri.split("/").at(-1)}`;
      await copy(uri, copyUri);
      await onExport(copyUri);
      return copyUri;
    },
  };
}
