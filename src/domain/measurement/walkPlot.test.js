import { createFixes } from "../../../dev/routeFixes";
import { measureWalk } from "./measureWalk";
import { buildWalkPlot } from "./walkPlot";

const BOX = { width: 120, height: 120, padding: 10 };

test("a single fix is plotted at the center", () => {
  expect(buildWalkPlot(measureWalk(createFixes([[0, 0]])), BOX, "metric").position).toEqual({ x: 60, y: 60 });
});

test("a current fix away from the track is kept in view", () => {
  const [start, currentFix] = createFixes([
    [0, 0],
    [50, 0],
  ]);
  expect(buildWalkPlot(measureWalk([start]), BOX, "metric", currentFix).position.x).toBeCloseTo(110);
});

test("the scale bar has a round length at the plot's scale", () => {
  const walk = measureWalk(
    createFixes(
      [
        [0, 0],
        [50, 0],
      ],
      { intervalMs: 60_000 },
    ),
  );
  expect(buildWalkPlot(walk, BOX, "metric").scaleBar).toEqual({ label: "50 m", width: expect.closeTo(100, 1) });
});
