import { ImageManipulator } from "expo-image-manipulator";

import { images } from "./images";

jest.mock("expo-image-manipulator", () => ({ ImageManipulator: { manipulate: jest.fn() } }));
jest.useFakeTimers();

const REQUEST = { uri: "file:///a.heic", maxDimensionPx: 1600, format: "jpeg", quality: 0.7 };
const SAVED = { uri: "file:///a.jpg", width: 1600, height: 1200 };

let image;
let context;

beforeEach(() => {
  image = { saveAsync: jest.fn(async () => SAVED), release: jest.fn() };
  context = { renderAsync: async () => image, release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
});

test("decodes within the size limit and saves in the requested format", async () => {
  expect(await images.resize(REQUEST)).toEqual(SAVED);
  expect(ImageManipulator.manipulate).toHaveBeenLastCalledWith(REQUEST.uri, { maxWidth: 1600, maxHeight: 1600 });
  expect(image.saveAsync).toHaveBeenCalledWith({ format: "jpeg", compress: 0.7 });
});

test("releases the native image when saving fails", async () => {
  image.saveAsync.mockRejectedValue(new Error("Disk full"));
  await expect(images.resize(REQUEST)).rejects.toThrow("Disk full");
  expect(image.release).toHaveBeenCalled();
  expect(context.release).toHaveBeenCalled();
});

test("decodes the base64 of an SVG view to bytes", async () => {
  const svg = { toDataURL: (callback) => callback("iVBORw==") };
  expect(await images.renderSvgToPng(svg)).toEqual(Uint8Array.of(0x89, 0x50, 0x4e, 0x47));
});

test("rejects when an SVG view calls back with nothing", async () => {
  await expect(images.renderSvgToPng({ toDataURL: (callback) => callback() })).rejects.toThrow("no image");
});

test("rejects when an SVG view never calls back", async () => {
  const results = Promise.allSettled([images.renderSvgToPng({ toDataURL: () => {} })]);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await results).toMatchObject([{ reason: { message: "toDataURL exceeded timeoutMs 10000" } }]);
});
