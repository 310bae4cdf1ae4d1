import { createRaster, listEllipsePoints, toPoints } from "./createRaster";

const WIDTH = 560;
const HEIGHT = 420;
const HORIZON = 200;

/** Scatters dots evenly over an ellipse, on a golden-angle spiral so that every run draws the same picture. */
function scatterDots(raster, [centerX, centerY], [radiusX, radiusY], { count, radius, colors }) {
  for (let index = 0; index < count; index += 1) {
    const [distance, angle] = [Math.sqrt(index / count), index * 2.39996];
    const center = [centerX + radiusX * distance * Math.cos(angle), centerY + radiusY * distance * Math.sin(angle)];
    raster.fillCircle(center, radius, colors[((index * index) % 7) % colors.length]);
  }
}

function drawFoliage(raster, center, radius, colors = ["#2F6B35", "#3E8442", "#55994E"]) {
  raster.fillCircle(center, radius, colors[0]);
  scatterDots(raster, center, [radius, radius * 0.92], { count: radius * 3, radius: 2 + radius / 11, colors });
}

function drawHouse(raster, wallColor) {
  raster.fillRectangle(50, 80, 340, 140, wallColor);
  for (let y = 94; y < 220; y += 14)
    raster.fillPolygon(toPoints([50, y, 390, y, 390, y + 1, 50, y + 1]), "#000000", 0.1);
  raster.fillPolygon(toPoints([30, 84, 90, 22, 350, 22, 410, 84]), "#565C66");
  raster.fillRectangle(196, 124, 48, 96, "#7C3F2C");
  for (const x of [84, 290]) {
    raster.fillRectangle(x, 114, 68, 62, "#FFFFFF");
    for (const paneX of [x + 4, x + 36]) raster.fillRectangle(paneX, 118, 28, 54, "#8FB4D1");
  }
}

function drawBed(raster, center, radii, soilColors) {
  raster.fillPolygon(listEllipsePoints(center, [radii[0] + 6, radii[1] + 5]), soilColors[0]);
  scatterDots(raster, center, radii, { count: 900, radius: 1.8, colors: soilColors });
}

function drawPaving(raster, { top, bottom, topEdge, bottomEdge, columnCount, color }) {
  const getPoint = (xFraction, yFraction) => {
    const [left, right] = [0, 1].map((side) => topEdge[side] + (bottomEdge[side] - topEdge[side]) * yFraction);
    return [left + (right - left) * xFraction, top + (bottom - top) * yFraction];
  };
  raster.fillPolygon([getPoint(0, 0), getPoint(1, 0), getPoint(1, 1), getPoint(0, 1)], color);
  for (let row = 0; row < 8; row += 1) {
    const [yFraction, nextYFraction] = [(row / 8) ** 1.3, ((row + 1) / 8) ** 1.3];
    raster.drawLine([getPoint(0, nextYFraction), getPoint(1, nextYFraction)], 1.5, "#8B8176");
    for (let column = (row % 2) / 2; column <= columnCount; column += 1) {
      raster.drawLine(
        [getPoint(column / columnCount, yFraction), getPoint(column / columnCount, nextYFraction)],
        1.5,
        "#8B8176",
      );
    }
  }
}

const BARE_SOIL = ["#9A7F5F", "#B09672", "#7F8F4A"];
const MULCH = ["#4A2F20", "#63402A", "#382216"];

const FOREGROUNDS = {
  bareBed(raster) {
    drawBed(raster, [250, 290], [200, 52], BARE_SOIL);
    for (const x of [140, 330]) drawFoliage(raster, [x, 272], 17, ["#6F7F3E", "#8A954E"]);
  },
  wornLawn(raster) {
    drawBed(raster, [220, 320], [130, 58], BARE_SOIL);
    drawBed(raster, [472, 250], [48, 13], BARE_SOIL);
  },
  plantedBed(raster) {
    drawBed(raster, [270, 305], [230, 68], MULCH);
    for (const x of [120, 220, 320, 420]) drawFoliage(raster, [x, 262], 32);
    for (const x of [140, 205, 270, 335, 400]) drawFoliage(raster, [x, 330], 18, ["#3E8442", "#E879A6", "#FCD34D"]);
  },
  patio(raster) {
    const edges = { topEdge: [110, 340], bottomEdge: [20, 470] };
    drawPaving(raster, { top: 220, bottom: 390, ...edges, columnCount: 8, color: "#C9BBA8" });
    for (const x of [66, 384]) drawFoliage(raster, [x, 220], 28);
  },
  walkway(raster) {
    const edges = { topEdge: [194, 246], bottomEdge: [170, 340] };
    drawPaving(raster, { top: 220, bottom: HEIGHT, ...edges, columnCount: 3, color: "#C28F74" });
    for (const [x, y] of toPoints([158, 236, 288, 236, 134, 305, 340, 305])) drawFoliage(raster, [x, y], y / 11);
  },
};

export const YARD_SCENES = Object.keys(FOREGROUNDS);

/** Draws a house and its yard as a PNG. `scene` is one of YARD_SCENES. */
export function createYardPhotoBytes(scene, wallColor = "#E9E1D2") {
  const raster = createRaster({ width: WIDTH, height: HEIGHT, background: "#C5E0F5" });
  raster.fillRectangle(0, HORIZON, WIDTH, HEIGHT - HORIZON, "#6FA652");
  for (let y = HORIZON + 20; y < HEIGHT; y += 56) raster.fillRectangle(0, y, WIDTH, 28, "#78AE5A");
  for (let x = 0; x < WIDTH; x += 14) raster.fillRectangle(x, 150, 12, 54, "#C9A77C");
  drawHouse(raster, wallColor);
  raster.drawLine(toPoints([472, 244, 470, 120]), 15, "#6B4A33");
  drawFoliage(raster, [472, 92], 66);
  FOREGROUNDS[scene](raster);
  return raster.toPngBytes();
}
