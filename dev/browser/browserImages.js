import { createResizedUri, fitWithin } from "../fakes/images";

const decodeImage = (bytes) => createImageBitmap(new Blob([bytes]));

export async function measureImage(bytes) {
  const bitmap = await decodeImage(bytes).catch(() => null);
  return bitmap && { width: bitmap.width, height: bitmap.height };
}

export function createBrowserImages({ files, ids }) {
  return {
    async resize({ uri, maxDimensionPx, format, quality }) {
      const bitmap = await decodeImage(await files.readBytes(uri));
      const { width, height } = fitWithin(bitmap, maxDimensionPx);
      const canvas = new OffscreenCanvas(width, height);
      canvas.getContext("2d").drawImage(bitmap, 0, 0, width, height);
      const resizedUri = createResizedUri({ files, ids }, format);
      await files.writeBytes(resizedUri, await canvas.convertToBlob({ type: `image/${format}`, quality }));
      return { uri: resizedUri, width, height };
    },
    renderSvgToPng: async (svg) => Uint8Array.fromBase64(await new Promise((resolve) => svg.toDataURL(resolve))),
  };
}
