import { DRAWING_WIDTH, SKETCH_ASPECT_RATIO } from "../../../src/domain/drawing/drawingGeometry";
import { inkColors } from "../../../src/theme/inkColors";
import { createRaster, listEllipsePoints, toPoints } from "./createRaster";

const SCALE = 0.56;
const GLYPH_UNIT = 6;
const GLYPH_ADVANCE = 6 * GLYPH_UNIT;

// One stroke for each letter that the labels use, on a grid 4 wide and 6 high.
const GLYPHS = {
  A: [0, 6, 2, 0, 4, 6, 3.3, 4, 0.7, 4],
  B: [0, 3, 0, 0, 3, 0, 3.6, 1.5, 3, 3, 0, 3, 0, 6, 3, 6, 4, 4.5, 3, 3],
  D: [0, 0, 2.5, 0, 4, 1.5, 4, 4.5, 2.5, 6, 0, 6, 0, 0],
  E: [4, 0, 0, 0, 0, 3, 3, 3, 0, 3, 0, 6, 4, 6],
  H: [0, 0, 0, 6, 0, 3, 4, 3, 4, 0, 4, 6],
  I: [1, 0, 3, 0, 2, 0, 2, 6, 1, 6, 3, 6],
  O: [1, 0, 3, 0, 4, 1.5, 4, 4.5, 3, 6, 1, 6, 0, 4.5, 0, 1.5, 1, 0],
  P: [0, 6, 0, 0, 3, 0, 4, 1.7, 3, 3.4, 0, 3.4],
  R: [0, 6, 0, 0, 3, 0, 4, 1.7, 3, 3.4, 0, 3.4, 2, 3.4, 4, 6],
  S: [4, 0.7, 3, 0, 1, 0, 0, 1.5, 1, 2.8, 3, 3.2, 4, 4.5, 3, 6, 1, 6, 0, 5.3],
  T: [0, 0, 4, 0, 2, 0, 2, 6],
  U: [0, 0, 0, 4.8, 1, 6, 3, 6, 4, 4.8, 4, 0],
};

const createShape = (color, points) => ({ type: "shape", color, points: points.map((point) => point.map(Math.round)) });
const createText = (color, text, x, y) => ({ type: "label", color, text, x, y });
const getBoxScale = (angle) => (Math.cos(angle) ** 12 + Math.sin(angle) ** 12) ** (-1 / 12);
const getKidneyScale = (angle) => 1 + 0.14 * Math.sin(3 * angle);
const listPathEdge = (x) =>
  Array.from({ length: 20 }, (_, step) => [Math.round(x + 40 * Math.sin(step / 3)), 700 + step * 25]);

export const SAMPLE_DRAWING = [
  createShape("gray", listEllipsePoints([620, 220], [280, 140], getBoxScale)),
  createShape("black", listEllipsePoints([620, 530], [230, 160], getBoxScale)),
  createShape("brown", listEllipsePoints([270, 930], [200, 150], getKidneyScale)),
  createShape("green", listEllipsePoints([180, 480], [115, 115])),
  { type: "line", color: "gray", points: listPathEdge(570) },
  { type: "line", color: "gray", points: listPathEdge(690) },
  createText("black", "HOUSE", 620, 220),
  createText("black", "PATIO", 620, 530),
  createText("brown", "BED", 270, 930),
  createText("green", "TREE", 180, 480),
];

function listLabelStrokes({ text, x, y }) {
  return [...text].map((letter, index) => {
    const left = x + (index - text.length / 2) * GLYPH_ADVANCE + GLYPH_UNIT;
    return toPoints(GLYPHS[letter]).map(([column, row]) => [left + column * GLYPH_UNIT, y + (row - 3) * GLYPH_UNIT]);
  });
}

/** Draws SAMPLE_DRAWING as a PNG; the app's own export needs a mounted view. */
export function createSketchBytes() {
  const width = Math.round(DRAWING_WIDTH * SCALE);
  const raster = createRaster({ width, height: Math.round(width / SKETCH_ASPECT_RATIO), background: "#FFFFFF" });
  const scalePoints = (points) => points.map(([x, y]) => [x * SCALE, y * SCALE]);

  for (const element of SAMPLE_DRAWING) {
    const color = inkColors[element.color];
    const drawStroke = (points) => raster.drawLine(scalePoints(points), 4, color);
    if (element.type === "label") listLabelStrokes(element).forEach(drawStroke);
    if (element.type === "line") drawStroke(element.points);
    if (element.type === "shape") {
      raster.fillPolygon(scalePoints(element.points), color, 0.2);
      drawStroke([...element.points, element.points[0]]);
    }
  }
  return raster.toPngBytes();
}
