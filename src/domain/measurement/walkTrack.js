import { calculateDistance, calculatePathLength } from "./geometry";

const MAX_SPEED_M_PER_S = 4;
const MIN_INTERVAL_MS = 1000;
const STARTUP_DURATION_MS = 10_000;
const THINNING_DISTANCE_M = 2;
const RETURN_RADIUS_M = 6;
const MAX_OVERSHOOT_RATIO = 0.5;

function isJump(from, to) {
  const intervalMs = Math.max(to.fix.timestampMs - from.fix.timestampMs, MIN_INTERVAL_MS);
  return calculateDistance(from, to) > (MAX_SPEED_M_PER_S * intervalMs) / 1000;
}

// While the receiver settles, the fixes before a jump are the wrong ones.
function findSettledIndex(points) {
  const startupEndMs = points[0].fix.timestampMs + STARTUP_DURATION_MS;
  let settledIndex = 0;
  for (let index = 1; index < points.length && points[index].fix.timestampMs <= startupEndMs; index += 1) {
    if (isJump(points[index - 1], points[index])) settledIndex = index;
  }
  return settledIndex;
}

function filterByPreviousPoint(points, isKept) {
  let previous = points[0];
  return points.filter((point, index) => {
    if (index > 0 && !isKept(previous, point)) return false;
    previous = point;
    return true;
  });
}

/** Drops the points that imply a speed above MAX_SPEED_M_PER_S. */
export function removeJumps(points) {
  if (points.length === 0) return points;
  return filterByPreviousPoint(points.slice(findSettledIndex(points)), (previous, point) => !isJump(previous, point));
}

/** Keeps a point every THINNING_DISTANCE_M, so that standing still adds no length. */
export function thinTrack(points) {
  return filterByPreviousPoint(points, (previous, point) => calculateDistance(previous, point) >= THINNING_DISTANCE_M);
}

/** Cuts the track at its closest return to the start. A long remainder is part of the outline, not an overshoot. */
export function splitOvershoot(points) {
  let maxDistance = 0;
  let returnDistance = Infinity;
  let returnIndex = 0;
  for (let index = 1; index < points.length; index += 1) {
    const distance = calculateDistance(points[0], points[index]);
    if (distance > maxDistance || distance < returnDistance) {
      maxDistance = Math.max(maxDistance, distance);
      returnDistance = distance;
      returnIndex = index;
    }
  }
  const loop = points.slice(0, returnIndex + 1);
  const overshootM = calculatePathLength(thinTrack(points.slice(returnIndex)));
  const isOvershoot =
    returnDistance <= RETURN_RADIUS_M && overshootM <= MAX_OVERSHOOT_RATIO * calculatePathLength(thinTrack(loop));
  return isOvershoot ? { loop, overshootM } : { loop: points, overshootM: 0 };
}
