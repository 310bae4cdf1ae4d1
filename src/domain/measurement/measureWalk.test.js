import { simulateWalks } from "../../../bench/walkSimulation";
import { createFixes, traceRoute } from "../../../dev/routeFixes";
import { calculatePolygonMetrics } from "./geodesy";
import { isFixAccepted, measureWalk, removeLastSegment } from "./measureWalk";
import polygonCases from "./polygons.cases.json";

// prettier-ignore
const [A, B, C, D] = [[0, 0], [20, 0], [20, 16], [0, 16]];
const LAP = traceRoute([A, B, C, D, A], { speedMPerS: 2.01 });

const measureRoute = (waypoints) => measureWalk(createFixes(traceRoute(waypoints)));
const measureCorners = (corners, options) => measureWalk(createFixes(corners, { intervalMs: 20_000, ...options }));

test.each(polygonCases)("a polygon of $expected.areaSqM m² is measured on the ellipsoid", ({ vertices, expected }) => {
  const { areaSqM, perimeterM } = calculatePolygonMetrics(vertices);
  expect([areaSqM, perimeterM]).toEqual([expect.closeTo(expected.areaSqM, 1), expect.closeTo(expected.perimeterM, 1)]);
});

test.each([null, undefined, NaN, Infinity, -1, 0, 15.1])("a fix with accuracy %s is rejected", (accuracyM) => {
  expect(isFixAccepted({ latitude: 45, longitude: -93, accuracyM })).toBe(false);
});

describe("figures", () => {
  test.each([
    { latitude: 0, longitude: 0 },
    { latitude: 64, longitude: -147 },
    { latitude: -17, longitude: 179.9999 },
  ])("a walk at $latitude, $longitude has its geodesic area", (origin) => {
    expect(measureCorners([A, B, C, D], { origin }).areaSqM).toBeCloseTo(320, 1);
  });

  test("the band is the perimeter times the mean accuracy", () => {
    expect(measureCorners([A, B, C, D], { accuracyM: 5 }).plusMinusSqM).toBeCloseTo(72 * 5, 1);
  });

  test("a walk that stops short reports its gap", () => {
    expect(measureRoute([A, B, C, D]).gapM).toBeCloseTo(16, 1);
  });
});

describe("cleaning", () => {
  test("the fixes before a start-up jump are dropped", () => {
    expect(measureWalk(createFixes([[-9, -9], [-9, -9], ...LAP])).areaSqM).toBeCloseTo(320, 1);
  });

  test("a later spike is dropped", () => {
    const positions = [...LAP.slice(0, 15), [60, 8], ...LAP.slice(15)];
    expect(measureWalk(createFixes(positions)).areaSqM).toBeCloseTo(320, 1);
  });

  test("standing still adds no perimeter", () => {
    const jitter = Array.from({ length: 60 }, (_, index) => [index % 2 ? 0.5 : 0, 0]);
    const perimeterM = measureWalk(createFixes(LAP)).perimeterM;
    expect(measureWalk(createFixes([...jitter, ...LAP])).perimeterM).toBeCloseTo(perimeterM, 1);
  });

  test("an overshoot adds no perimeter", () => {
    expect(measureRoute([A, B, C, D, A, [8, 0]]).perimeterM).toBeCloseTo(measureRoute([A, B, C, D, A]).perimeterM, 1);
  });

  test("an overshoot around a corner adds no area", () => {
    expect(measureRoute([A, B, C, D, A, B, [20, 8]]).areaSqM).toBeCloseTo(320, 1);
  });

  test("an outline that passes near its start midway is not cut there", () => {
    const waypoints = [A, [30, 0], [30, 5], [4, 4], [4, 10], [25, 10], [25, 15], [0, 15]];
    expect(measureRoute(waypoints).gapM).toBeCloseTo(15, 1);
  });
});

describe("refusals", () => {
  test("no fixes are too few", () => {
    expect(measureWalk([]).errorCode).toBe("insufficientFixCount");
  });

  test("accuracies of 5, 15 and 15.1 m leave too few fixes", () => {
    const fixes = createFixes([A, B, C], { intervalMs: 20_000 });
    const walk = measureWalk(fixes.map((fix, index) => ({ ...fix, accuracyM: [5, 15, 15.1][index] })));
    expect(walk).toMatchObject({ errorCode: "insufficientFixCount", fixCount: 2 });
  });

  test.each([[[10, 0]], [[0, 10]], [[7, 7]]])("three points in a line through %j have no area", ([east, north]) => {
    expect(measureCorners([A, [east, north], [2 * east, 2 * north]]).errorCode).toBe("zeroArea");
  });

  test("standing in one place has no area", () => {
    expect(measureCorners([A, A, A, A]).errorCode).toBe("zeroArea");
  });

  test("corners walked in crossed order intersect", () => {
    expect(measureRoute([A, C, B, D, A]).errorCode).toBe("selfIntersecting");
  });

  test("two laps are refused rather than counted twice", () => {
    expect(measureRoute([A, B, C, D, [0.5, 0.5], B, C, D, A]).errorCode).toBe("selfIntersecting");
  });

  test("a small crossing near the start is accepted", () => {
    expect(measureRoute([A, B, C, D, [3, -3]]).errorCode).toBeNull();
  });
});

test("undo removes the last three meters", () => {
  const fixes = createFixes(traceRoute([A, B], { speedMPerS: 2 }));
  expect(removeLastSegment(fixes)).toEqual(fixes.slice(0, -2));
});

describe("on simulated walks", () => {
  const figures = simulateWalks();

  test("the perimeter error is at most a quarter of the raw polygon's", () => {
    expect(figures.perimeterErrorPercent).toBeLessThanOrEqual(figures.rawPerimeterErrorPercent / 4);
  });

  test("the area error is no worse than the raw polygon's", () => {
    expect(figures.areaErrorPercent).toBeLessThanOrEqual(figures.rawAreaErrorPercent);
  });

  test("under 1% are refused", () => {
    expect(figures.refusedPercent).toBeLessThan(1);
  });
});
