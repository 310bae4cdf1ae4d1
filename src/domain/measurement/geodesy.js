import { Geodesic } from "geographiclib-geodesic";

const SCALE_SAMPLE_DEGREES = 0.001;

/** Area and perimeter of a polygon of { latitude, longitude } vertices on the WGS84 ellipsoid. */
export function calculatePolygonMetrics(vertices) {
  const polygon = Geodesic.WGS84.Polygon(false);
  vertices.forEach(({ latitude, longitude }) => polygon.AddPoint(latitude, longitude));
  const { area, perimeter } = polygon.Compute(false, true);
  return { areaSqM: Math.abs(area), perimeterM: perimeter };
}

function calculateMetersPerDegree({ latitude, longitude }) {
  const calculateScale = (toLatitude, toLongitude) =>
    Geodesic.WGS84.Inverse(latitude, longitude, toLatitude, toLongitude).s12 / SCALE_SAMPLE_DEGREES;
  return {
    east: calculateScale(latitude, longitude + SCALE_SAMPLE_DEGREES),
    north: calculateScale(latitude + SCALE_SAMPLE_DEGREES, longitude),
  };
}

/**
 * Projects fixes to { x, y, fix } in meters east and south of the first, which are SVG's axes.
 * The scale is the ellipsoid's at the first fix, so no geodesic is solved per fix.
 */
export function projectFixes(fixes) {
  if (fixes.length === 0) return [];
  const origin = fixes[0];
  const { east, north } = calculateMetersPerDegree(origin);
  return fixes.map((fix) => {
    // Wraps to [-180, 180) for a track that crosses the antimeridian.
    const degreesEast = ((fix.longitude - origin.longitude + 540) % 360) - 180;
    return { x: degreesEast * east, y: (origin.latitude - fix.latitude) * north, fix };
  });
}
