import { assertPositive, toBig } from "../../utils/decimal";

const PI = "3.14159265358979323846";

// Two decimals absorb the rounding of typed inches: 12' 4" × 30' is 370 sq ft, not 369.999.
const AREA_DIGIT_COUNT = 2;
const PERIMETER_DIGIT_COUNT = 4;

export const SHAPE_METHODS = ["rectangle", "triangle", "circle", "trapezoid"];

/** The methods whose dimensions are typed. `dimensions` maps each column that a method uses to its label. */
export const TYPED_METHODS = {
  rectangle: {
    label: "Rectangle",
    dimensions: { dimensionA: "Length", dimensionB: "Width" },
    calculateArea: (length, width) => length.times(width),
    calculatePerimeter: (length, width) => length.plus(width).times(2),
  },
  triangle: {
    label: "Triangle",
    dimensions: { dimensionA: "Base", dimensionB: "Height" },
    calculateArea: (base, height) => base.times(height).div(2),
  },
  circle: {
    label: "Circle",
    dimensions: { dimensionA: "Radius" },
    calculateArea: (radius) => radius.pow(2).times(PI),
    calculatePerimeter: (radius) => radius.times(2).times(PI),
  },
  trapezoid: {
    label: "Trapezoid",
    dimensions: { dimensionA: "Top", dimensionB: "Bottom", dimensionC: "Height" },
    calculateArea: (top, bottom, height) => top.plus(bottom).times(height).div(2),
  },
  direct: { label: "Area", dimensions: { dimensionA: "Area" }, calculateArea: (area) => area },
  length: { label: "Length", dimensions: { dimensionA: "Length" }, calculatePerimeter: (length) => length },
};

export function listDimensionNames(method) {
  return Object.keys(TYPED_METHODS[method]?.dimensions ?? {});
}

export function hasTypedPerimeter(method) {
  return method in TYPED_METHODS && !TYPED_METHODS[method].calculatePerimeter;
}

/** Returns { area, perimeter } as decimal strings. A length has no area, and a typed perimeter is optional. */
export function calculateShape(values) {
  const { calculateArea, calculatePerimeter } = TYPED_METHODS[values.method];
  const dimensions = listDimensionNames(values.method).map((name) => {
    assertPositive({ [name]: values[name] });
    return toBig(values[name]);
  });
  const area = calculateArea
    ? calculateArea(...dimensions)
        .round(AREA_DIGIT_COUNT)
        .toFixed()
    : null;
  if (!calculatePerimeter) return { area, perimeter: values.perimeter ?? null };
  return {
    area,
    perimeter: calculatePerimeter(...dimensions)
      .round(PERIMETER_DIGIT_COUNT)
      .toFixed(),
  };
}
