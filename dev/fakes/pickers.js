import { readPngSize } from "./createPngBytes";

const CANCELLED_RESULT = { status: "cancelled", images: [] };

/**
 * Pickers that return what a test queued. With an empty queue they call `chooseFiles({ accept, isMultiple })`, which
 * resolves to [{ name, bytes }] and by default cancels.
 */
export function createFakePickers({
  files,
  ids,
  permissions,
  chooseFiles = async () => [],
  measureImage = readPngSize,
}) {
  const imageQueue = [];
  const documentQueue = [];
  let pendingImages = [];

  async function writeToCache(directoryName, bytes) {
    const uri = files.getCacheUri(`${directoryName}/${ids.createId()}`);
    await files.writeBytes(uri, bytes);
    return uri;
  }

  async function toImage(bytes) {
    return { uri: await writeToCache("ImagePicker", bytes), width: 0, height: 0, ...(await measureImage(bytes)) };
  }

  async function pickImages({ selectionLimit = 1 } = {}) {
    const picked =
      imageQueue.shift() ??
      (await chooseFiles({ accept: "image/*", isMultiple: selectionLimit !== 1 })).map(({ bytes }) => bytes);
    if (picked.length === 0) return CANCELLED_RESULT;
    return { status: "picked", images: await Promise.all(picked.slice(0, selectionLimit || undefined).map(toImage)) };
  }

  return {
    imagePicker: {
      pickImages,
      async takePhoto() {
        const isGranted = permissions.requestPermission("camera").status === "granted";
        return isGranted ? pickImages() : { status: "denied", images: [] };
      },
      getPendingImages: async () => Promise.all(pendingImages.splice(0).map(toImage)),
    },
    documentPicker: {
      async pickDocument() {
        const picked = documentQueue.shift() ?? (await chooseFiles({ accept: "", isMultiple: false }))[0];
        if (!picked) return null;
        const uri = await writeToCache("DocumentPicker", picked.bytes);
        return { uri, name: picked.name, byteCount: picked.bytes.length };
      },
    },
    controls: {
      queuePickedImages: (bytesList) => void imageQueue.push(bytesList.map((bytes) => new Uint8Array(bytes))),
      queuePickedDocument: ({ name, bytes }) => void documentQueue.push({ name, bytes: new Uint8Array(bytes) }),
      setPendingImages(bytesList) {
        pendingImages = bytesList.map((bytes) => new Uint8Array(bytes));
      },
    },
  };
}
