// Routes are arrays of [east, north] in meters.
import { Geodesic } from "geographiclib-geodesic";

const ORIGIN = { latitude: 44.95, longitude: -93.1 };
const WALKING_SPEED_M_PER_S = 1.2;

/** The position at each second of a walk through waypoints, with a pause of pauseS at each one. */
export function traceRoute(waypoints, { speedMPerS = WALKING_SPEED_M_PER_S, pauseS = 0 } = {}) {
  const legs = waypoints.slice(1).map(([toEast, toNorth], index) => {
    const [east, north] = waypoints[index];
    const stepCount = Math.max(Math.round(Math.hypot(toEast - east, toNorth - north) / speedMPerS), 1);
    return Array.from({ length: stepCount + pauseS }, (_, stepIndex) => {
      const fraction = Math.min((stepIndex + 1) / stepCount, 1);
      return [east + (toEast - east) * fraction, north + (toNorth - north) * fraction];
    });
  });
  return [waypoints[0], ...legs.flat()];
}

/** One fix per position, intervalMs apart. */
export function createFixes(positions, { startMs = 0, intervalMs = 1000, accuracyM = 3, origin = ORIGIN } = {}) {
  return positions.map(([east, north], index) => {
    const azimuth = (Math.atan2(east, north) * 180) / Math.PI;
    const { lat2, lon2 } = Geodesic.WGS84.Direct(origin.latitude, origin.longitude, azimuth, Math.hypot(east, north));
    return { latitude: lat2, longitude: lon2, accuracyM, timestampMs: startMs + index * intervalMs };
  });
}
