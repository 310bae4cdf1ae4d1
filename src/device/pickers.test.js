import { getDocumentAsync } from "expo-document-picker";
import * as ImagePicker from "expo-image-picker";

import { documentPicker, imagePicker } from "./pickers";

jest.mock("expo-document-picker");
jest.mock("expo-image-picker");

const CANCELLED = { canceled: true, assets: null };
const IMAGE = { uri: "file:///a.heic", width: 40, height: 30 };

test("reports a refused camera without opening it", async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await imagePicker.takePhoto()).toEqual({ status: "denied", images: [] });
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test("returns the picked images", async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ ...IMAGE, exif: null }] });
  expect(await imagePicker.pickImages({ selectionLimit: 5 })).toEqual({ status: "picked", images: [IMAGE] });
  expect(ImagePicker.launchImageLibraryAsync.mock.lastCall[0]).toMatchObject({
    allowsMultipleSelection: true,
    selectionLimit: 5,
  });
});

test("reports a cancelled image pick", async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(CANCELLED);
  expect(await imagePicker.pickImages()).toEqual({ status: "cancelled", images: [] });
});

test.each([null, CANCELLED, { code: "ERR_PICKER", message: "Failed" }])(
  "has no pending image for %j",
  async (result) => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(result);
    expect(await imagePicker.getPendingImages()).toEqual([]);
  },
);

test("picks a document of any type as a copy in the cache", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: "file:///a", name: "a.csv", size: 7 }] });
  expect(await documentPicker.pickDocument()).toEqual({ uri: "file:///a", name: "a.csv", byteCount: 7 });
  expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: "*/*", copyToCacheDirectory: true });
});

test("resolves to null for a cancelled document pick", async () => {
  getDocumentAsync.mockResolvedValue(CANCELLED);
  expect(await documentPicker.pickDocument()).toBeNull();
});
