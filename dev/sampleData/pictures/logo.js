import { createRaster, toPoints } from "./createRaster";

const SIZE = 240;
const CORNER_RADIUS = 60;
const TILE_COLOR = "#E3EFE4";
const LEAF_COLOR = "#2E7D32";

/** A leaf on a rounded tile. */
export function createLogoBytes() {
  const raster = createRaster({ width: SIZE, height: SIZE, background: "#FFFFFF" });
  const [near, far] = [CORNER_RADIUS, SIZE - CORNER_RADIUS - 1];
  raster.drawLine(toPoints([near, near, far, near, far, far, near, far, near, near]), 2 * CORNER_RADIUS, TILE_COLOR);

  const listLeafEdge = (side) =>
    Array.from({ length: 30 }, (_, index) => {
      const progress = index / 29;
      const halfWidth = side * 34 * Math.sin(Math.PI * progress ** 1.25);
      return [58 + 108 * progress + halfWidth, 58 + 108 * progress - halfWidth];
    });
  raster.fillPolygon([...listLeafEdge(1), ...listLeafEdge(-1).reverse()], LEAF_COLOR);
  raster.drawLine(toPoints([160, 160, 184, 180]), 9, LEAF_COLOR);
  raster.drawLine(toPoints([98, 100, 126, 131, 150, 152]), 7, TILE_COLOR);
  return raster.toPngBytes();
}
