import { projectFixes } from "./geodesy";
import { calculateDistance, calculatePathLength, calculatePolygonArea, sampleEnclosedAreas } from "./geometry";
import { removeJumps, splitOvershoot, thinTrack } from "./walkTrack";

export const MAX_FIX_COUNT = 20_000;

const MAX_ACCURACY_M = 15;
const MIN_FIX_COUNT = 3;
const MIN_AREA_PER_PERIMETER_M = 0.2;
const MAX_CROSSED_AREA_RATIO = 0.25;
const MAX_RETRACED_LENGTH_M = 10;
const UNDO_DISTANCE_M = 3;

export function isFixAccepted({ latitude, longitude, accuracyM }) {
  return Number.isFinite(latitude) && Number.isFinite(longitude) && accuracyM > 0 && accuracyM <= MAX_ACCURACY_M;
}

function findErrorCode({ fixCount, outline, perimeterM }) {
  if (fixCount < MIN_FIX_COUNT) return "insufficientFixCount";
  const { coveredArea, netArea } = sampleEnclosedAreas(outline);
  if (coveredArea <= MIN_AREA_PER_PERIMETER_M * perimeterM) return "zeroArea";
  if (Math.abs(netArea - coveredArea) > MAX_CROSSED_AREA_RATIO * coveredArea) return "selfIntersecting";
  return null;
}

/**
 * Measures the outline that fixes [{ latitude, longitude, accuracyM, timestampMs }] trace; see docs/measuring.md.
 * `track` (for the area), `outline` (thinned, for the perimeter), its `end` and the latest `position` are projected.
 */
export function measureWalk(fixes) {
  const points = removeJumps(projectFixes(fixes.filter(isFixAccepted)));
  const { loop, overshootM } = splitOvershoot(points);
  const outline = thinTrack(loop);
  // A short overshoot retraces the first edge and encloses nothing, so keeping it loses no accuracy to the cut.
  const track = overshootM <= MAX_RETRACED_LENGTH_M ? points : loop;

  const fixCount = points.length;
  const areaSqM = calculatePolygonArea(track);
  const end = loop.at(-1) ?? null;
  const perimeterM = calculatePathLength([...outline, ...outline.slice(0, 1)]);
  const meanAccuracyM = points.reduce((sum, { fix }) => sum + fix.accuracyM, 0) / Math.max(fixCount, 1);

  return {
    areaSqM,
    perimeterM,
    plusMinusSqM: perimeterM * meanAccuracyM,
    errorCode: findErrorCode({ fixCount, outline, perimeterM }),
    fixCount,
    gapM: end ? calculateDistance(end, loop[0]) : 0,
    track,
    outline,
    end,
    position: points.at(-1) ?? null,
  };
}

/** Removes the last UNDO_DISTANCE_M of a walk, with any time spent standing there. */
export function removeLastSegment(fixes) {
  const points = projectFixes(fixes);
  const keptIndex = points.findLastIndex((point) => calculateDistance(point, points.at(-1)) >= UNDO_DISTANCE_M);
  return fixes.slice(0, keptIndex + 1);
}
