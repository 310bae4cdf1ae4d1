import { calculatePolygonMetrics } from "./geodesy";
import { convertArea, convertLength } from "./unitConversion";

const toFixes = (points) => points.map(({ fix }) => fix);

/** A walk's figures as decimal strings in unitSystem, with no more digits than GPS can support. */
export function convertWalkFigures({ areaSqM, perimeterM, plusMinusSqM }, unitSystem) {
  const digitCount = unitSystem === "imperial" ? 0 : 1;
  const serializeFigure = (value) => value.round(digitCount).toFixed();
  return {
    area: serializeFigure(convertArea(areaSqM, "metric", unitSystem)),
    perimeter: serializeFigure(convertLength(perimeterM, "metric", unitSystem)),
    plusMinusArea: serializeFigure(convertArea(plusMinusSqM, "metric", unitSystem)),
  };
}

/** The stored columns for a result of measureWalk, with its area and perimeter solved as geodesic polygons. */
export function createWalkMeasurement({ track, outline, plusMinusSqM }, unitSystem) {
  const { areaSqM } = calculatePolygonMetrics(toFixes(track));
  const { perimeterM } = calculatePolygonMetrics(toFixes(outline));
  return {
    method: "walk",
    ...convertWalkFigures({ areaSqM, perimeterM, plusMinusSqM }, unitSystem),
    outline: toFixes(outline).map(({ latitude, longitude, accuracyM }) => ({ latitude, longitude, accuracyM })),
  };
}
