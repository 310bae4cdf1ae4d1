import { createPngBytes } from "../fakes/createPngBytes";

const WIDTH = 330;
const HEIGHT = 150;
const POINT_COUNT = 2000;
const INK = [28, 28, 30];
const PAPER = [255, 255, 255];

/** Draws a looping stroke that tapers off to the right, and returns it as a PNG. */
export function createSignatureBytes() {
  const inkedPixels = new Set();
  for (let index = 0; index < POINT_COUNT; index += 1) {
    const progress = index / POINT_COUNT;
    const amplitude = (1 - progress) ** 1.4 * (0.75 + 0.25 * Math.cos(progress * 17));
    const x = Math.round(40 + progress * 265 + 22 * amplitude * Math.cos(progress * 38));
    const y = Math.round(88 + 50 * amplitude * Math.sin(progress * 38) - progress * 10);
    for (const offset of [0, 1, -1, WIDTH, -WIDTH]) inkedPixels.add(y * WIDTH + x + offset);
  }
  const getColor = (x, y) => (inkedPixels.has(y * WIDTH + x) ? INK : PAPER);
  return createPngBytes({ width: WIDTH, height: HEIGHT, getColor });
}
