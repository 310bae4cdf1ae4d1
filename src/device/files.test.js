import { Directory } from "expo-file-system";

import { createFilesAdapter } from "./files";

// These tests run on the in-memory file system that expo-file-system ships for Jest.
const files = createFilesAdapter();
const BYTES = Uint8Array.of(1, 2, 3, 4);

async function writeCacheFile(relativePath, bytes = BYTES) {
  await files.writeBytes(files.getCacheUri(relativePath), bytes);
  return files.getCacheUri(relativePath);
}

afterEach(() => jest.restoreAllMocks());

test("encodes a file name in its URI", () => {
  expect(files.getCacheUri("documents/Q-0001 Lake #2.pdf")).toMatch(/\/cache\/documents\/Q-0001%20Lake%20%232\.pdf$/);
});

test("keeps the files of a named root apart", () => {
  expect(createFilesAdapter("dev").getDocumentUri("files/a.jpg")).toMatch(/\/document\/dev\/files\/a\.jpg$/);
});

test("creates the parent directories of a written file", async () => {
  expect(await files.readBytes(await writeCacheFile("new/nested/a.bin"))).toEqual(BYTES);
});

test("moves a file over an existing one", async () => {
  const destinationUri = await writeCacheFile("move/destination.bin", Uint8Array.of(9));
  await files.move(await writeCacheFile("move/source.bin"), destinationUri);
  expect(await files.readBytes(destinationUri)).toEqual(BYTES);
});

test("removes a directory with its files", async () => {
  const uri = await writeCacheFile("remove/a.bin");
  await files.remove(files.getCacheUri("remove"));
  expect(await files.exists(uri)).toBe(false);
});

test("removes a missing path without an error", async () => {
  await expect(files.remove(files.getCacheUri("missing"))).resolves.toBeUndefined();
});

test("rejects for the size of a missing file", async () => {
  await expect(files.getSize(files.getCacheUri("missing"))).rejects.toThrow("does not exist");
});

test("lists files at every depth", async () => {
  const uris = [await writeCacheFile("list/a.bin"), await writeCacheFile("list/nested/b.bin")];
  expect((await files.listFiles(files.getCacheUri("list"))).sort()).toEqual(uris);
});

test("reads a range of what a writer appended", async () => {
  const uri = files.getCacheUri("stream/a.bin");
  const writer = await files.openWriter(uri);
  await writer.write(BYTES);
  await writer.write(BYTES);
  await writer.close();
  expect(await (await files.openReader(uri)).read(3, 2)).toEqual(Uint8Array.of(4, 1));
});

test("finds the copy among the other files of a picked directory", async () => {
  await writeCacheFile("picked/earlier.zip");
  const copyUri = await files.copyIntoDirectory(await writeCacheFile("later.zip"), files.getCacheUri("picked"));
  expect(copyUri).toBe(files.getCacheUri("picked/later.zip"));
});

test.each([
  ["Android", "The file picker was cancelled by the user"],
  ["iOS", "File picking was cancelled by the user"],
])("resolves to null for the cancellation error of %s", async (_platform, message) => {
  jest.spyOn(Directory, "pickDirectoryAsync").mockRejectedValue(new Error(message));
  expect(await files.pickDirectory()).toBeNull();
});

test("rejects when the directory picker fails", async () => {
  jest.spyOn(Directory, "pickDirectoryAsync").mockRejectedValue(new Error("No view controller"));
  await expect(files.pickDirectory()).rejects.toThrow("No view controller");
});
