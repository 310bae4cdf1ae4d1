import { measurementsTable } from "../../database/tables";
import { listCutOuts } from "../../domain/measurement/measurementTotals";
import { editEstimate } from "../estimates/editEstimate";
import { updateDraftsFromMeasurements } from "./applyMeasurementChanges";
import { assertMeasurementFits, getMeasurement } from "./saveMeasurement";

/**
 * Deletes a measurement with its cut-outs, and returns them for restoreMeasurements. Lines calculated from it keep
 * their quantities. Deleting a cut-out changes the net area of its parent, and lines follow that.
 */
export function deleteMeasurement(context, { estimateId, measurementId }) {
  return editEstimate(context, estimateId, async (handle, record) => {
    const measurement = getMeasurement(record, measurementId);
    await measurementsTable.remove(handle, measurementId);
    await updateDraftsFromMeasurements(handle, context, measurement.measurementSetId);
    return [measurement, ...listCutOuts(measurement, record.measurements)];
  });
}

/** Undoes deleteMeasurement. The ids are the same, so lines follow the measurements again. */
export function restoreMeasurements(context, { estimateId, measurements }) {
  return editEstimate(context, estimateId, async (handle, record) => {
    assertMeasurementFits(measurements[0], record.measurements);
    await measurementsTable.insertMany(handle, measurements);
    await updateDraftsFromMeasurements(handle, context, record.estimate.measurementSetId);
  });
}
