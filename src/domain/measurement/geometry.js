// Plane geometry on points { x, y }. A polygon is closed by the edge from its last point to its first.

const SCANLINE_COUNT = 64;

export function calculateDistance(from, to) {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function calculatePathLength(points) {
  let length = 0;
  for (let index = 1; index < points.length; index += 1) {
    length += calculateDistance(points[index - 1], points[index]);
  }
  return length;
}

/** Shoelace formula: regions enclosed in opposite directions cancel each other. */
export function calculatePolygonArea(points) {
  let doubledArea = 0;
  let previous = points.at(-1);
  for (const point of points) {
    doubledArea += previous.x * point.y - point.x * previous.y;
    previous = point;
  }
  return Math.abs(doubledArea) / 2;
}

export function calculateBounds(points) {
  let [minX, minY, maxX, maxY] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    if (x < minX) minX = x;
    if (x > maxX) maxX = x;
    if (y < minY) minY = y;
    if (y > maxY) maxY = y;
  }
  return { minX, minY, width: maxX - minX, height: maxY - minY };
}

function listScanlineCrossings(points, { minY, height }) {
  const scanlines = Array.from({ length: SCANLINE_COUNT }, () => []);
  let from = points.at(-1);
  for (const to of points) {
    const fromRow = ((from.y - minY) / height) * SCANLINE_COUNT - 0.5;
    const toRow = ((to.y - minY) / height) * SCANLINE_COUNT - 0.5;
    const direction = toRow > fromRow ? 1 : -1;
    for (let row = Math.ceil(Math.min(fromRow, toRow)); row < Math.max(fromRow, toRow); row += 1) {
      scanlines[row].push({ x: from.x + ((to.x - from.x) * (row - fromRow)) / (toRow - fromRow), direction });
    }
    from = to;
  }
  return scanlines;
}

/**
 * Samples the polygon on scanlines, in linear time. `coveredArea` counts each enclosed region once, and `netArea`
 * counts it by its winding number: they are equal for a simple polygon, and differ for a figure eight or two laps.
 */
export function sampleEnclosedAreas(points) {
  const bounds = calculateBounds(points);
  const rowHeight = bounds.height / SCANLINE_COUNT;
  let signedArea = 0;
  let coveredArea = 0;
  for (const crossings of listScanlineCrossings(points, bounds)) {
    crossings.sort((left, right) => left.x - right.x);
    let windingNumber = 0;
    for (let index = 1; index < crossings.length; index += 1) {
      windingNumber += crossings[index - 1].direction;
      const spanArea = (crossings[index].x - crossings[index - 1].x) * rowHeight;
      signedArea += windingNumber * spanArea;
      if (windingNumber !== 0) coveredArea += spanArea;
    }
  }
  return { coveredArea, netArea: Math.abs(signedArea) };
}
