import { Directory, File, FileMode, Paths } from "expo-file-system";

// The error code comes from a class name, which differs by platform and which R8 may rename; the message does not.
const PICKER_CANCELLED_MESSAGE = "was cancelled by the user";

function toWritableFile(uri) {
  const file = new File(uri);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

// The size of a missing file is reported as 0 or null, and not as an error.
function toExistingFile(uri) {
  const file = new File(uri);
  if (!file.exists) throw new Error(`File does not exist: ${uri}`);
  return file;
}

function listFileUris(directory) {
  return directory.list().flatMap((entry) => (entry instanceof Directory ? listFileUris(entry) : entry.uri));
}

/** With `rootName`, every file is kept in that subdirectory of the document or cache directory. */
export function createFilesAdapter(rootName = "") {
  return {
    getDocumentUri: (relativePath) => Paths.join(Paths.document, rootName, relativePath),
    getCacheUri: (relativePath) => Paths.join(Paths.cache, rootName, relativePath),
    getDisplayUri: async (uri) => uri,
    readBytes: async (uri) => new File(uri).bytes(),
    readBase64: async (uri) => new File(uri).base64(),
    writeBytes: async (uri, bytes) => toWritableFile(uri).write(bytes),
    move: async (fromUri, toUri) => new File(fromUri).move(toWritableFile(toUri), { overwrite: true }),
    copy: async (fromUri, toUri) => new File(fromUri).copy(toWritableFile(toUri), { overwrite: true }),
    exists: async (uri) => new File(uri).exists,
    getSize: async (uri) => toExistingFile(uri).size,
    getModifiedAt: async (uri) => new Date(toExistingFile(uri).lastModified),
    getSha256: async (uri) => new File(uri).digest("SHA-256"),
    getFreeByteCount: async () => Paths.availableDiskSpace,

    async remove(uri) {
      const entry = [new File(uri), new Directory(uri)].find(({ exists }) => exists);
      entry?.delete();
    },

    /** Resolves to the URI of every file at any depth under `directoryUri`. */
    async listFiles(directoryUri) {
      const directory = new Directory(directoryUri);
      return directory.exists ? listFileUris(directory) : [];
    },

    async openReader(uri) {
      const handle = new File(uri).open(FileMode.ReadOnly);
      return {
        byteCount: handle.size,
        async read(offset, length) {
          handle.offset = offset;
          return handle.readBytes(length);
        },
        close: async () => handle.close(),
      };
    },

    async openWriter(uri) {
      const file = toWritableFile(uri);
      // iOS cannot open a handle to a file that does not exist.
      file.create({ overwrite: true });
      const handle = file.open(FileMode.WriteOnly);
      return { write: async (bytes) => handle.writeBytes(bytes), close: async () => handle.close() };
    },

    async pickDirectory() {
      try {
        return (await Directory.pickDirectoryAsync()).uri;
      } catch (error) {
        if (error.message.includes(PICKER_CANCELLED_MESSAGE)) return null;
        throw error;
      }
    },

    /** Copies a file into a picked directory, never over another file, and resolves to the URI of the copy. */
    async copyIntoDirectory(uri, directoryUri) {
      const source = new File(uri);
      const directory = new Directory(directoryUri);
      // An Android document provider assigns the URI, so the copy is found by comparing listings.
      const earlierUris = new Set(directory.list().map((entry) => entry.uri));
      await source.copy(directory);
      const newEntries = directory.list().filter((entry) => !earlierUris.has(entry.uri));
      const copy =
        newEntries.find(({ name }) => name === source.name) ?? newEntries.find(({ size }) => size === source.size);
      if (!copy) throw new Error(`Copy of ${source.name} is not listed in directoryUri ${directoryUri}`);
      return copy.uri;
    },
  };
}
