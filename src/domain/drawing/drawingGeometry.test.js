import { appendPoint, createLabel, DRAWING_WIDTH, findElementNear, toPathData } from "./drawingGeometry";

const createStroke = (type, ...points) => ({ type, color: "black", points });

describe("appendPoint", () => {
  test("ignores a point that barely moved", () => {
    const points = [[10, 10]];
    expect(appendPoint(points, [11, 11])).toBe(points);
  });

  test("appends a point that moved", () => {
    expect(appendPoint([[10, 10]], [30, 10])).toHaveLength(2);
  });
});

describe("toPathData", () => {
  test("gives a single point a length, so that it draws as a dot", () => {
    expect(toPathData(createStroke("line", [5, 6]))).toBe("M5 6l0.1 0");
  });

  test("curves a line through the midpoints", () => {
    expect(toPathData(createStroke("line", [0, 0], [10, 0], [10, 10]))).toBe("M0 0Q10 0 10 5L10 10");
  });

  test("closes a shape", () => {
    expect(toPathData(createStroke("shape", [0, 0], [10, 0], [10, 10]))).toMatch(/Z$/);
  });
});

describe("createLabel", () => {
  test("moves a label at the edge inside the drawing", () => {
    const label = createLabel({ text: "Patio", color: "black", point: [DRAWING_WIDTH, 0], drawingHeight: 500 });
    expect(label).toMatchObject({ x: 934, y: 44 });
  });
});

describe("findElementNear", () => {
  const line = createStroke("line", [0, 100], [800, 100]);

  test("finds a line between its points", () => {
    expect(findElementNear([line], [400, 120])).toBe(line);
  });

  test("finds a shape by its closing edge", () => {
    const shape = createStroke("shape", [0, 0], [800, 0], [800, 800]);
    expect(findElementNear([shape], [400, 400])).toBe(shape);
  });

  test("prefers the element drawn last", () => {
    const label = { type: "label", color: "red", text: "Gate", x: 400, y: 100 };
    expect(findElementNear([line, label], [400, 100])).toBe(label);
  });

  test("finds nothing on blank paper", () => {
    expect(findElementNear([line], [400, 400])).toBeUndefined();
  });
});
