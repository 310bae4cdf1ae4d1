import { listSeedTemplates } from "./seedTemplates";
import { findDefaultMeasurement } from "./templateLines";

const findTemplate = (name) => listSeedTemplates("hardscape", "imperial").find((template) => template.name === name);
const buildMeasurement = (label, fields) => ({ label, method: "rectangle", parentMeasurementId: null, ...fields });

describe("findDefaultMeasurement", () => {
  const patio = buildMeasurement("Back patio");
  const lawn = buildMeasurement("Lawn");

  test("prefers an area named like the template", () => {
    expect(findDefaultMeasurement(findTemplate("Paver patio"), [patio, lawn])).toBe(patio);
  });

  test("otherwise takes the latest area that is not a cut-out", () => {
    const pool = buildMeasurement("Pool", { parentMeasurementId: "lawn" });
    expect(findDefaultMeasurement(findTemplate("Walkway"), [patio, lawn, pool])).toBe(lawn);
  });

  test("prefers a plain length for a template that needs no area", () => {
    const slope = buildMeasurement("Slope", { method: "length" });
    expect(findDefaultMeasurement(findTemplate("Retaining wall"), [slope, lawn])).toBe(slope);
  });
});
