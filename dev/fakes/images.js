import { createPngBytes, readPngSize } from "./createPngBytes";

export function fitWithin({ width, height }, maxDimensionPx) {
  const scale = Math.min(1, maxDimensionPx / Math.max(width, height));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}

export function createResizedUri({ files, ids }, format) {
  return files.getCacheUri(`ImageManipulator/${ids.createId()}.${format === "png" ? "png" : "jpg"}`);
}

/** Image handling without a decoder: it accepts only PNG input, and resizing changes only the reported size. */
export function createFakeImages({ files, ids }) {
  return {
    async resize({ uri, maxDimensionPx, format }) {
      const size = readPngSize(await files.readBytes(uri));
      if (!size) throw new Error(`uri is not a decodable image: ${uri}`);
      const resizedUri = createResizedUri({ files, ids }, format);
      await files.copy(uri, resizedUri);
      return { uri: resizedUri, ...fitWithin(size, maxDimensionPx) };
    },
    async renderSvgToPng(svg) {
      if (!svg) throw new Error("svg must be a mounted Svg component");
      return createPngBytes();
    },
  };
}
