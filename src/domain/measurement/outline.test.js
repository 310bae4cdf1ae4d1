import { createFixes } from "../../../dev/routeFixes";
import { buildRectangle } from "../../../dev/testing/measurementFixtures";
import { buildOutlinePath } from "./outline";

const BOX = { width: 120, height: 120, padding: 10 };

test("a shape is centered in its box with its proportions", () => {
  expect(buildOutlinePath(buildRectangle("bed", 20, 10), BOX)).toBe("M10 35L110 35L110 85L10 85Z");
});

test("a narrow strip is drawn with a visible width", () => {
  expect(buildOutlinePath(buildRectangle("strip", 500, 1), BOX)).toBe("M10 50L110 50L110 70L10 70Z");
});

test("a length is an open line", () => {
  expect(buildOutlinePath({ method: "length", dimensionA: "19" }, BOX)).toBe("M10 60L110 60");
});

test("a walked outline has north at the top", () => {
  const outline = createFixes([
    [0, 0],
    [10, 0],
    [0, 10],
  ]);
  expect(buildOutlinePath({ method: "walk", outline }, BOX)).toBe("M10 110L110 110L10 10Z");
});
