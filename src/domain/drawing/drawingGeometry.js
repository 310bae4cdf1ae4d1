import { clampValue } from "../../utils/clampValue";

/**
 * A drawing is an array of elements, in a coordinate system DRAWING_WIDTH units wide on every screen size:
 * `{ type: "line" | "shape", color, points: [[x, y], …] }` or `{ type: "label", color, text, x, y }`.
 * A shape is a line that is closed and filled.
 */
export const DRAWING_WIDTH = 1000;
export const LABEL_FONT_SIZE = 44;
export const SKETCH_ASPECT_RATIO = 0.8;

const MIN_POINT_DISTANCE = 4;
const HIT_DISTANCE = 45;
const LABEL_CHARACTER_WIDTH = LABEL_FONT_SIZE * 0.6;

const measureDistance = ([x1, y1], [x2, y2]) => Math.hypot(x2 - x1, y2 - y1);
const getLabelHalfWidth = (text) => (text.length * LABEL_CHARACTER_WIDTH) / 2;

/** Returns `points` itself when `point` is too close to the last one to change the stroke. */
export function appendPoint(points, point) {
  const isRedundant = points.length > 0 && measureDistance(points.at(-1), point) < MIN_POINT_DISTANCE;
  return isRedundant ? points : [...points, point];
}

/** Returns SVG path data that is smoothed through the midpoints. A single point draws as a dot. */
export function toPathData({ type, points }) {
  const commands = [`M${points[0].join(" ")}`];
  for (let index = 1; index < points.length - 1; index += 1) {
    const [x, y] = points[index];
    const [nextX, nextY] = points[index + 1];
    commands.push(`Q${x} ${y} ${(x + nextX) / 2} ${(y + nextY) / 2}`);
  }
  commands.push(points.length === 1 ? "l0.1 0" : `L${points.at(-1).join(" ")}`);
  if (type === "shape") commands.push("Z");
  return commands.join("");
}

/** Centers the label on `point`, moved as far as needed to keep its text inside the drawing. */
export function createLabel({ text, color, point: [x, y], drawingHeight }) {
  const halfWidth = Math.min(getLabelHalfWidth(text), DRAWING_WIDTH / 2);
  return {
    type: "label",
    color,
    text,
    x: Math.round(clampValue(x, halfWidth, DRAWING_WIDTH - halfWidth)),
    y: Math.round(clampValue(y, LABEL_FONT_SIZE, drawingHeight - LABEL_FONT_SIZE)),
  };
}

function measureSegmentDistance(point, start, end) {
  const [deltaX, deltaY] = [end[0] - start[0], end[1] - start[1]];
  const projection = ((point[0] - start[0]) * deltaX + (point[1] - start[1]) * deltaY) / (deltaX ** 2 + deltaY ** 2);
  const fraction = clampValue(projection || 0, 0, 1);
  return measureDistance(point, [start[0] + fraction * deltaX, start[1] + fraction * deltaY]);
}

function getOutline(element) {
  if (element.type === "line") return element.points;
  if (element.type === "shape") return [...element.points, element.points[0]];
  const halfWidth = getLabelHalfWidth(element.text);
  return [
    [element.x - halfWidth, element.y],
    [element.x + halfWidth, element.y],
  ];
}

/** Returns the topmost element whose outline or text is within a fingertip of `point`. */
export function findElementNear(elements, point) {
  return elements.findLast((element) =>
    getOutline(element).some(
      (start, index, outline) => measureSegmentDistance(point, start, outline[index + 1] ?? start) <= HIT_DISTANCE,
    ),
  );
}
