import { createPngBytes } from "../../fakes/createPngBytes";

const ELLIPSE_POINT_COUNT = 48;

const parseColor = (hexColor) => [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16));

/** Lists points around an ellipse; `getRadiusScale(angle)` makes the outline irregular. */
export function listEllipsePoints([centerX, centerY], [radiusX, radiusY], getRadiusScale = () => 1) {
  return Array.from({ length: ELLIPSE_POINT_COUNT }, (_, index) => {
    const angle = (index / ELLIPSE_POINT_COUNT) * 2 * Math.PI;
    const scale = getRadiusScale(angle);
    return [centerX + radiusX * scale * Math.cos(angle), centerY + radiusY * scale * Math.sin(angle)];
  });
}

/** A drawing surface in plain JavaScript, so that sample pictures can be made in Node, a browser or on a phone. */
export function createRaster({ width, height, background }) {
  const pixels = new Uint8ClampedArray(width * height * 3);

  function blendPixel(x, y, color, opacity) {
    if (opacity <= 0 || x < 0 || x >= width || y < 0 || y >= height) return;
    for (let channel = 0; channel < 3; channel += 1) {
      const offset = (y * width + x) * 3 + channel;
      pixels[offset] += (color[channel] - pixels[offset]) * Math.min(opacity, 1);
    }
  }

  function drawSegment([x1, y1], [x2, y2], radius, color) {
    const squaredLength = (x2 - x1) ** 2 + (y2 - y1) ** 2 || 1;
    for (let y = Math.floor(Math.min(y1, y2) - radius); y <= Math.max(y1, y2) + radius + 1; y += 1) {
      for (let x = Math.floor(Math.min(x1, x2) - radius); x <= Math.max(x1, x2) + radius + 1; x += 1) {
        const fraction = Math.min(1, Math.max(0, ((x - x1) * (x2 - x1) + (y - y1) * (y2 - y1)) / squaredLength));
        const distance = Math.sqrt((x - x1 - fraction * (x2 - x1)) ** 2 + (y - y1 - fraction * (y2 - y1)) ** 2);
        blendPixel(x, y, color, radius - distance + 0.5);
      }
    }
  }

  function drawLine(points, lineWidth, hexColor) {
    const color = parseColor(hexColor);
    points.slice(1).forEach((point, index) => drawSegment(points[index], point, lineWidth / 2, color));
  }

  function fillPolygon(points, hexColor, opacity = 1) {
    const color = parseColor(hexColor);
    const edges = points.map((point, index) => [points.at(index - 1), point]);
    for (let y = 0; y < height; y += 1) {
      const crossings = edges
        .filter(([[, y1], [, y2]]) => y1 <= y !== y2 <= y)
        .map(([[x1, y1], [x2, y2]]) => x1 + ((y - y1) / (y2 - y1)) * (x2 - x1))
        .sort((first, second) => first - second);
      for (let index = 0; index < crossings.length; index += 2) {
        const [left, right] = crossings.slice(index, index + 2);
        for (let x = Math.floor(left); x < right; x += 1) {
          blendPixel(x, y, color, opacity * Math.min(1, x + 1 - left, right - x));
        }
      }
    }
  }

  function fillRectangle(x, y, rectangleWidth, rectangleHeight, hexColor) {
    const color = parseColor(hexColor);
    for (let row = y; row < y + rectangleHeight; row += 1) {
      for (let column = x; column < x + rectangleWidth; column += 1) blendPixel(column, row, color, 1);
    }
  }

  function toPngBytes() {
    const getColor = (x, y) => pixels.subarray((y * width + x) * 3, (y * width + x + 1) * 3);
    return createPngBytes({ width, height, getColor });
  }

  fillRectangle(0, 0, width, height, background);
  return {
    drawLine,
    fillPolygon,
    fillRectangle,
    fillCircle: (center, radius, hexColor) => drawSegment(center, center, radius, parseColor(hexColor)),
    toPngBytes,
  };
}

/** Turns [x1, y1, x2, y2, …] into points. */
export function toPoints(coordinates) {
  return coordinates.flatMap((x, index) => (index % 2 === 0 ? [[x, coordinates[index + 1]]] : []));
}
