import { formatLength } from "./describeMeasurement";
import { projectFixes } from "./geodesy";
import { fitToBox, serializePath } from "./outline";
import { convertLength } from "./unitConversion";

const MAX_PIXELS_PER_METER = 24;
const MAX_SCALE_BAR_WIDTH = 110;

// The longest bar of 1, 2 or 5 times a power of ten that fits.
function createScaleBar(pixelsPerMeter, unitSystem) {
  const maxLength = Number(convertLength(MAX_SCALE_BAR_WIDTH / pixelsPerMeter, "metric", unitSystem));
  const magnitude = 10 ** Math.floor(Math.log10(maxLength));
  const length = magnitude * [5, 2, 1].find((multiple) => multiple * magnitude <= maxLength);
  return {
    width: (MAX_SCALE_BAR_WIDTH * length) / maxLength,
    label: formatLength(length, unitSystem),
  };
}

function projectNear(reference, fix) {
  const [, offset] = projectFixes([reference.fix, fix]);
  return { x: reference.x + offset.x, y: reference.y + offset.y };
}

/**
 * Fits a result of measureWalk, with at least one fix, into a box of { width, height, padding } in pixels.
 * The position is that of `currentFix` if given, otherwise the walk's last.
 */
export function buildWalkPlot(walk, box, unitSystem, currentFix) {
  const { outline, end } = walk;
  const points = [...outline, end];
  const position = currentFix ? projectNear(end, currentFix) : walk.position;
  const { scale, transformPoint } = fitToBox([...points, position], { ...box, maxScale: MAX_PIXELS_PER_METER });
  return {
    path: serializePath(points.map(transformPoint), { isClosed: false }),
    start: transformPoint(outline[0]),
    end: transformPoint(end),
    position: transformPoint(position),
    scaleBar: createScaleBar(scale, unitSystem),
  };
}
