import {
  calculateApplicationWeight,
  calculateBulkVolume,
  calculateBulkWeight,
  calculateCoverage,
  calculatePlantCount,
  calculateRowLength,
} from "./areaCalculators";
import { calculateEdgingLength, calculateWallBlocks, calculateWallCaps } from "./lengthCalculators";
import cases from "./quantities.cases.json";

const CALCULATORS = { calculateBulkVolume, calculateCoverage, calculatePlantCount };
const buildImperialInputs = (inputs) => ({ unitSystem: "imperial", ...inputs });
const buildMetricInputs = (inputs) => ({ unitSystem: "metric", ...inputs });

test.each(cases)("$function of $input gives $expected.quantity", ({ function: name, input, expected }) => {
  expect(CALCULATORS[name](input)).toMatchObject(expected);
});

describe("bulk materials", () => {
  test("the working shows the exact and the ordered volume", () => {
    expect(calculateBulkVolume(buildImperialInputs({ area: "200", depth: "3" })).formulaNote).toBe(
      "200 sq ft × 3 in ÷ 12 ÷ 27 = 1.85 cu yd. Rounded up to 2.00 cu yd",
    );
  });

  test("the working names the compaction allowance", () => {
    expect(
      calculateBulkVolume(buildMetricInputs({ area: "10", depth: "10", compactionPercent: "20" })).formulaNote,
    ).toBe("10 m² × 10 cm ÷ 100 + 20% compaction = 1.20 m³");
  });

  test("a volume just over a step shows the digits that explain the rounding", () => {
    expect(calculateBulkVolume(buildImperialInputs({ area: "216.1", depth: "3" })).formulaNote).toContain(
      "2.0009 cu yd",
    );
  });

  test("a weight is rounded once, from the exact volume", () => {
    expect(calculateBulkWeight(buildImperialInputs({ area: "200", depth: "3", density: "1.4" })).quantity).toBe("2.75");
  });

  test("a negative depth is rejected by name", () => {
    expect(() => calculateBulkVolume(buildImperialInputs({ area: "200", depth: "-3" }))).toThrow(
      "depth must be greater than 0, received -3",
    );
  });
});

test("metric coverage rounds up to 0.01 m²", () => {
  expect(calculateCoverage(buildMetricInputs({ area: "12.35", wastePercent: "5" })).quantity).toBe("12.97");
});

test.each([
  [buildImperialInputs({ area: "2500", rate: "6" }), "15"],
  [buildMetricInputs({ area: "250", rate: "3.5" }), "8.8"],
])("seed for %j weighs %s", (inputs, expected) => {
  expect(calculateApplicationWeight(inputs).quantity).toBe(expected);
});

test("rows 18 in apart cover 300 sq ft with 200 ft", () => {
  expect(calculateRowLength(buildImperialInputs({ area: "300", spacing: "18" })).quantity).toBe("200");
});

test.each([
  [buildImperialInputs({ length: "31.4159" }), "32"],
  [buildMetricInputs({ length: "9.42" }), "9.5"],
])("edging for %j rounds up to %s", (inputs, expected) => {
  expect(calculateEdgingLength(inputs).quantity).toBe(expected);
});

describe("retaining walls", () => {
  const wall = buildImperialInputs({
    length: "19",
    height: "28",
    blockLength: "11.5",
    blockHeight: "4",
    buriedCourseCount: 0,
  });

  test("whole blocks per course are multiplied by whole courses", () => {
    expect(calculateWallBlocks(wall).quantity).toBe("140");
  });

  test("a buried course adds a full course of blocks", () => {
    expect(calculateWallBlocks({ ...wall, buriedCourseCount: 1 }).quantity).toBe("160");
  });

  test("a length of whole inches that fits the blocks exactly takes no extra block", () => {
    expect(calculateWallBlocks({ ...wall, length: "19.1667" }).quantity).toBe("140");
  });

  test("caps are counted along the length", () => {
    expect(calculateWallCaps(buildMetricInputs({ length: "6.1", capLength: "40" })).quantity).toBe("16");
  });
});
