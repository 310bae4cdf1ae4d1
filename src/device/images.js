import { ImageManipulator } from "expo-image-manipulator";

import { serializeCalls, enforceTimeout } from "./asyncControl";

const SVG_TIMEOUT_MS = 10_000;

// Saving encodes the pixels again, which converts HEIC and drops GPS tags.
async function resize({ uri, maxDimensionPx, format, quality }) {
  const context = ImageManipulator.manipulate(uri, { maxWidth: maxDimensionPx, maxHeight: maxDimensionPx });
  let image;
  try {
    image = await context.renderAsync();
    const saved = await image.saveAsync({ format, compress: quality });
    return { uri: saved.uri, width: saved.width, height: saved.height };
  } finally {
    image?.release();
    context.release();
  }
}

// Without options, both platforms draw the view at its own size and the screen's density.
async function renderSvgToPng(svg) {
  const base64 = await enforceTimeout(new Promise((resolve) => svg.toDataURL(resolve)), {
    timeoutMs: SVG_TIMEOUT_MS,
    operationName: "toDataURL",
  });
  if (!base64) throw new Error("toDataURL returned no image for svg");
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
}

// One decoded photo at a time bounds memory.
export const images = { resize: serializeCalls(resize), renderSvgToPng };
