import { buildMeasurementColumns } from "../../src/domain/measurement/measurementRecord";

/** A measurement whose label is its id. */
export function buildMeasurement(id, values, unitSystem = "imperial") {
  return { id, label: id, unitSystem, ...buildMeasurementColumns(values) };
}

export function buildRectangleValues(length, width, overrides = {}) {
  return { method: "rectangle", dimensionA: String(length), dimensionB: String(width), ...overrides };
}

export function buildRectangle(id, length, width, overrides) {
  return buildMeasurement(id, buildRectangleValues(length, width, overrides));
}
