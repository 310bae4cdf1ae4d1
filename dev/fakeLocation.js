import { createFixes, traceRoute } from "./routeFixes";

// prettier-ignore
const LAWN = [
  [0, 0], [6, 4], [16, 6], [27, 5], [35, 1], [37, -9], [36, -19], [32, -26], [25, -28], [22, -33], [13, -36], [4, -33],
  [-2, -25], [0, 0],
];
// prettier-ignore
const SMALL_BED = [[0, 0], [6, 0], [6, 4], [0, 4], [0, 0]];
// prettier-ignore
const CROSSED_LAWN = [[0, 0], [20, 15], [20, 0], [0, 15], [0, 0]];

// The fake plays from the moment the screen opens, so a script stands still for long enough to tap Start.
const STANDING_FIX_COUNT = 30;

function createScript(label, waypoints, accuracyM) {
  const positions = [...Array(STANDING_FIX_COUNT).fill(waypoints[0]), ...traceRoute(waypoints)];
  return { label, createFixes: (startMs) => createFixes(positions, { startMs, accuracyM }) };
}

/** The walks that the fake location adapter plays. Its permission and services controls script the denials. */
export const WALK_SCRIPTS = {
  good: createScript("Good walk", LAWN, 3),
  stoppedShort: createScript("Stops short", LAWN.slice(0, -1), 3),
  poorSignal: createScript("Poor signal", LAWN, 28),
  smallBed: createScript("Small bed", SMALL_BED, 6),
  crossed: createScript("Crossed outline", CROSSED_LAWN, 3),
  straightLine: createScript("Straight line", LAWN.slice(-2), 3),
  noFix: { label: "No fix", createFixes: () => [] },
};
