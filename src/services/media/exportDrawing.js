import { RuleError } from "../../utils/RuleError";

/** Writes a mounted `<Svg>` to a PNG in the cache, and returns its URI. */
export async function exportDrawing({ device }, { svg }) {
  const uri = device.files.getCacheUri(`drawings/${device.ids.createId()}.png`);
  try {
    await device.files.writeBytes(uri, await device.images.renderSvgToPng(svg));
  } catch (cause) {
    throw new RuleError(`svg could not be exported to ${uri}`, {
      userMessage: "The drawing could not be saved. It is still on the screen, so try again.",
      cause,
    });
  }
  return uri;
}
