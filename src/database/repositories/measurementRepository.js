import { measurementsTable } from "../tables";

export function findMeasurements(handle, measurementSetId) {
  return measurementsTable.findAll(handle, "WHERE measurementSetId = ? ORDER BY sortIndex", [measurementSetId]);
}
