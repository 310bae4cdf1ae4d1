import { listSeedTemplates } from "./seedTemplates";
import { listDefaultMeasurements } from "./templateLines";

const TEMPLATES = ["hardscape", "bedsAndMulch"].flatMap((trade) => listSeedTemplates(trade, "imperial"));

const findTemplate = (name) => TEMPLATES.find((template) => template.name === name);
const buildMeasurement = (label, fields) => ({
  id: label,
  label,
  method: "rectangle",
  parentMeasurementId: null,
  ...fields,
});
const listDefaults = (name, measurements, lineItems = []) =>
  listDefaultMeasurements(findTemplate(name), { measurements, lineItems });

describe("listDefaultMeasurements", () => {
  const patio = buildMeasurement("Back patio");
  const lawn = buildMeasurement("Lawn");
  const beds = [buildMeasurement("Front bed"), buildMeasurement("Side beds")];

  test("prefers an area named like the template", () => {
    expect(listDefaults("Paver patio", [patio, lawn])).toEqual([patio]);
  });

  test("takes every area named like the template", () => {
    expect(listDefaults("Mulch bed", [...beds, patio])).toEqual(beds);
  });

  test("skips an area that is already priced with the template's items", () => {
    const libraryItemId = findTemplate("Mulch bed").lines[0].libraryItem.id;
    const lineItem = { libraryItemId, quantityRule: { measurementIds: [beds[1].id] } };
    expect(listDefaults("Mulch bed", beds, [lineItem])).toEqual([beds[0]]);
  });

  test("does not match default labels", () => {
    const areas = [buildMeasurement("Area 1"), buildMeasurement("Area 2")];
    expect(listDefaults("Gravel area", areas)).toEqual([areas[1]]);
  });

  test("otherwise takes the latest area that is not a cut-out", () => {
    const pool = buildMeasurement("Pool", { parentMeasurementId: lawn.id });
    expect(listDefaults("Walkway", [patio, lawn, pool])).toEqual([lawn]);
  });

  test("prefers a plain length for a template that needs no area", () => {
    const slope = buildMeasurement("Slope", { method: "length" });
    expect(listDefaults("Retaining wall", [slope, lawn])).toEqual([slope]);
  });

  test("does not put a wall around an area", () => {
    expect(listDefaults("Retaining wall", [patio])).toEqual([]);
  });
});
