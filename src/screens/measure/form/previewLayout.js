import { calculateBounds } from "../../../domain/measurement/geometry";
import { fitToBox, getOutlinePoints, serializePath } from "../../../domain/measurement/outline";

export const PREVIEW_HEIGHT = 212;

const MAX_SHAPE_HEIGHT = 124;
const CIRCLE_DIAMETER = 172;
const SIDE_LABEL_WIDTH = 76;
const SIDE_MARGIN = 28;
const LABEL_OFFSET = 22;

/** The proportions drawn until every dimension is typed, and on the shape selector. */
export const SAMPLE_DIMENSIONS = {
  rectangle: { dimensionA: 20, dimensionB: 12 },
  triangle: { dimensionA: 20, dimensionB: 15 },
  trapezoid: { dimensionA: 12, dimensionB: 20, dimensionC: 12 },
};

// A narrow shape is stretched to this size so that its area fits inside it.
const MIN_SIZES = {
  rectangle: { width: 140, height: 68 },
  triangle: { width: 210, height: MAX_SHAPE_HEIGHT },
  trapezoid: { width: 180, height: 80 },
  direct: { width: 230, height: 160 },
};

const LABEL_SIDES = {
  rectangle: { dimensionA: "top", dimensionB: "left" },
  triangle: { dimensionA: "bottom", dimensionB: "left" },
  trapezoid: { dimensionA: "top", dimensionB: "bottom", dimensionC: "left" },
  circle: { dimensionA: "radius" },
};

// The readout's distance below the center, where the shape is wide and no guide crosses it.
const READOUT_OFFSETS = { triangle: 34, circle: 30, length: -30 };

function calculateShapeSize(method, bounds, maxWidth) {
  if (method === "circle") return { width: CIRCLE_DIAMETER, height: CIRCLE_DIAMETER };
  const scale = Math.min(maxWidth / bounds.width, MAX_SHAPE_HEIGHT / bounds.height);
  const minSize = MIN_SIZES[method] ?? { width: 0, height: 0 };
  return {
    width: Math.max(bounds.width * scale, Math.min(minSize.width, maxWidth)),
    height: Math.max(bounds.height * scale, minSize.height),
  };
}

function createGuide(method, { left, top, centerX, centerY, height }) {
  if (method === "circle") return `M${centerX} ${centerY}V${top}`;
  return method === "triangle" || method === "trapezoid" ? `M${left} ${top}v${height}` : null;
}

function createWalkLayout(points, width) {
  const { transformPoint } = fitToBox(points, { width, height: PREVIEW_HEIGHT, padding: 20 });
  const path = serializePath(points.map(transformPoint), { isClosed: true });
  return { path, guide: null, labels: [], readout: { x: width / 2, y: PREVIEW_HEIGHT / 2 } };
}

/** Positions a measurement's outline, guide line, dimension labels and readout in a preview of `width` pixels. */
export function createPreviewLayout(measurement, width) {
  const { method } = measurement;
  const points = getOutlinePoints(measurement);
  if (method === "walk") return createWalkLayout(points, width);

  const sides = LABEL_SIDES[method] ?? {};
  const leftMargin = Object.values(sides).includes("left") ? SIDE_LABEL_WIDTH : SIDE_MARGIN;
  const bounds = calculateBounds(points);
  const size = calculateShapeSize(method, bounds, width - leftMargin - SIDE_MARGIN);
  const left = Math.max((width - size.width) / 2, leftMargin);
  const top = (PREVIEW_HEIGHT - size.height) / 2;
  const [centerX, centerY] = [left + size.width / 2, PREVIEW_HEIGHT / 2];
  const transformPoint = ({ x, y }) => ({
    x: left + ((x - bounds.minX) / bounds.width) * size.width,
    y: top + ((y - bounds.minY) / (bounds.height || 1)) * size.height,
  });
  const anchors = {
    top: { x: centerX, y: top - LABEL_OFFSET },
    bottom: { x: centerX, y: top + size.height + LABEL_OFFSET },
    left: { x: left - SIDE_LABEL_WIDTH / 2, y: centerY },
    radius: { x: centerX, y: top + size.height / 4 },
  };

  return {
    path: serializePath(points.map(transformPoint), { isClosed: method !== "length" }),
    guide: createGuide(method, { left, top, centerX, centerY, height: size.height }),
    labels: Object.entries(sides).map(([name, side]) => ({ name, ...anchors[side] })),
    readout: {
      x: centerX - (method === "triangle" ? size.width * 0.04 : 0),
      y: centerY + (READOUT_OFFSETS[method] ?? 0),
    },
  };
}
