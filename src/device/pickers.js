import { getDocumentAsync } from "expo-document-picker";
import * as ImagePicker from "expo-image-picker";

const IMAGE_OPTIONS = { mediaTypes: ["images"], quality: 1 };

const toImages = (result) => (result?.assets ?? []).map(({ uri, width, height }) => ({ uri, width, height }));
const toPickResult = (result) => ({ status: result.canceled ? "cancelled" : "picked", images: toImages(result) });

export const imagePicker = {
  async takePhoto() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    return granted
      ? toPickResult(await ImagePicker.launchCameraAsync(IMAGE_OPTIONS))
      : { status: "denied", images: [] };
  },
  // The system photo picker needs no permission.
  async pickImages({ selectionLimit = 1 } = {}) {
    const options = { ...IMAGE_OPTIONS, allowsMultipleSelection: selectionLimit !== 1, selectionLimit };
    return toPickResult(await ImagePicker.launchImageLibraryAsync(options));
  },
  /** The result of a pick during which Android destroyed the activity. */
  getPendingImages: async () => toImages(await ImagePicker.getPendingResultAsync()),
};

export const documentPicker = {
  async pickDocument() {
    // A specific MIME type greys out valid files on Android, so callers check the content.
    const { canceled, assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true });
    return canceled ? null : { uri: assets[0].uri, name: assets[0].name, byteCount: assets[0].size };
  },
};
