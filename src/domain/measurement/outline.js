import { clampValue } from "../../utils/clampValue";
import { projectFixes } from "./geodesy";
import { calculateBounds } from "./geometry";

const CURVE_POINT_COUNT = 72;
const MAX_ASPECT_RATIO = 5;
const TRIANGLE_APEX_RATIO = 0.35;

const toPoints = (...coordinates) => coordinates.map(([x, y]) => ({ x, y }));

function createCurve(getRadius) {
  return Array.from({ length: CURVE_POINT_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / CURVE_POINT_COUNT;
    return { x: getRadius(angle) * Math.cos(angle), y: getRadius(angle) * Math.sin(angle) };
  });
}

// A long, narrow shape is drawn wider than it is, so that it stays a shape and not a line.
function clampHeight(height, width) {
  return clampValue(height, width / MAX_ASPECT_RATIO, width * MAX_ASPECT_RATIO);
}

/** The measurement's outline in arbitrary units, y down. A known area gets a generic bed and a length a line. */
export function getOutlinePoints({ method, dimensionA, dimensionB, dimensionC, outline }) {
  const [a, b, c] = [dimensionA, dimensionB, dimensionC].map(Number);
  switch (method) {
    case "rectangle":
      return toPoints([0, 0], [a, 0], [a, clampHeight(b, a)], [0, clampHeight(b, a)]);
    case "triangle":
      return toPoints([a * TRIANGLE_APEX_RATIO, -clampHeight(b, a)], [a, 0], [0, 0]);
    case "trapezoid": {
      const height = clampHeight(c, Math.max(a, b));
      return toPoints([-a / 2, 0], [a / 2, 0], [b / 2, height], [-b / 2, height]);
    }
    case "circle":
      return createCurve(() => 1);
    case "direct":
      return createCurve((angle) => 1 + 0.2 * Math.cos(2 * angle) + 0.08 * Math.sin(3 * angle));
    case "length":
      return toPoints([0, 0], [1, 0]);
    case "walk":
      return projectFixes(outline);
    default:
      throw new Error(`method must be a measurement method, received ${method}`);
  }
}

/** Centers points in a box. Returns the scale, at most maxScale, and the function that maps a point into the box. */
export function fitToBox(points, { width, height, padding, maxScale = Infinity }) {
  const bounds = calculateBounds(points);
  const scale = Math.min((width - 2 * padding) / bounds.width, (height - 2 * padding) / bounds.height, maxScale);
  const offsetX = (width - bounds.width * scale) / 2 - bounds.minX * scale;
  const offsetY = (height - bounds.height * scale) / 2 - bounds.minY * scale;
  return { scale, transformPoint: ({ x, y }) => ({ x: x * scale + offsetX, y: y * scale + offsetY }) };
}

/** SVG path data through points, to a tenth of a pixel. */
export function serializePath(points, { isClosed }) {
  const coordinates = points.map(({ x, y }) => `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`);
  return `M${coordinates.join("L")}${isClosed ? "Z" : ""}`;
}

/** SVG path data of a measurement, centered in a box of { width, height, padding }. */
export function buildOutlinePath(measurement, box) {
  const points = getOutlinePoints(measurement);
  const { transformPoint } = fitToBox(points, box);
  return serializePath(points.map(transformPoint), { isClosed: measurement.method !== "length" });
}
