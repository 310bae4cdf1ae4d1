import { measurementsTable } from "../../database/tables";
import {
  buildMeasurementColumns,
  createDefaultLabel,
  findMeasurementProblem,
} from "../../domain/measurement/measurementRecord";
import { RuleError } from "../../utils/RuleError";
import { assertFound } from "../assertFound";
import { getNextSortIndex } from "../estimates/addLineItems";
import { editEstimate } from "../estimates/editEstimate";
import { updateDraftsFromMeasurements } from "./applyMeasurementChanges";

export function getMeasurement({ measurements }, measurementId) {
  const measurement = measurements.find(({ id }) => id === measurementId);
  assertFound(measurement, { measurementId }, "This measurement has been deleted.");
  return measurement;
}

export function assertMeasurementFits(measurement, measurements) {
  const userMessage = findMeasurementProblem(measurement, measurements);
  if (!userMessage) return;
  const { area, parentMeasurementId } = measurement;
  throw new RuleError(`area ${area} with parentMeasurementId ${parentMeasurementId} leaves no net area`, {
    userMessage,
    code: "noNetArea",
  });
}

function createEmptyMeasurement(context, { estimate, measurements }, method) {
  return {
    id: context.device.ids.createId(),
    measurementSetId: estimate.measurementSetId,
    label: createDefaultLabel(method, measurements),
    unitSystem: estimate.unitSystem,
    sortIndex: getNextSortIndex(measurements),
  };
}

/** Adds a measurement, or replaces the one with measurementId, and updates the drafts that use it. Returns its id. */
export function saveMeasurement(context, { estimateId, measurementId, values }) {
  return editEstimate(context, estimateId, async (handle, record) => {
    const base = measurementId
      ? getMeasurement(record, measurementId)
      : createEmptyMeasurement(context, record, values.method);
    const changes = { ...buildMeasurementColumns(values), label: values.label || base.label };
    assertMeasurementFits({ ...base, ...changes }, record.measurements);

    if (measurementId) await measurementsTable.update(handle, measurementId, changes);
    else await measurementsTable.insert(handle, { ...base, ...changes });
    await updateDraftsFromMeasurements(handle, context, base.measurementSetId);
    return base.id;
  });
}
