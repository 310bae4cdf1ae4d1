import { toBig } from "../../utils/decimal";
import { formatArea } from "./describeMeasurement";
import { getNetArea, hasArea, listCutOutParents } from "./measurementTotals";
import { calculateShape, listDimensionNames } from "./shapes";

const EMPTY_COLUMNS = { dimensionA: null, dimensionB: null, dimensionC: null, plusMinusArea: null, outline: null };

/** "Area 3" for the third measurement, or the next number that no measurement uses. */
export function createDefaultLabel(method, measurements) {
  const noun = hasArea({ method }) ? "Area" : "Length";
  const labels = measurements.map(({ label }) => label);
  let number = measurements.length + 1;
  while (labels.includes(`${noun} ${number}`)) number += 1;
  return `${noun} ${number}`;
}

/** The columns that follow from parsed form values, or from the result of createWalkMeasurement. */
export function buildMeasurementColumns(values) {
  const { method, area, perimeter, plusMinusArea, outline } = values;
  const figures = method === "walk" ? { area, perimeter, plusMinusArea, outline } : calculateShape(values);
  return {
    ...EMPTY_COLUMNS,
    ...Object.fromEntries(listDimensionNames(method).map((name) => [name, values[name]])),
    ...figures,
    method,
    parentMeasurementId: hasArea(values) ? (values.parentMeasurementId ?? null) : null,
  };
}

/** Returns the user's message if saving `measurement` into its set would leave an area at or below zero, or null. */
export function findMeasurementProblem(measurement, measurements) {
  const { id, parentMeasurementId, unitSystem } = measurement;
  if (!hasArea(measurement)) return null;
  if (toBig(measurement.area).lte(0)) return "This area is too small to measure. Check the numbers.";

  const others = measurements.filter((item) => item.id !== id);
  if (parentMeasurementId) {
    const parent = listCutOutParents(id, measurements).find((item) => item.id === parentMeasurementId);
    if (!parent) return "Choose the area to cut this out of.";
    const remainingArea = getNetArea(parent, others, unitSystem);
    return remainingArea.gt(measurement.area)
      ? null
      : `A cut-out must be smaller than the ${formatArea(remainingArea, unitSystem)} left in ${parent.label}.`;
  }

  const netArea = getNetArea(measurement, others, unitSystem);
  const cutOutArea = formatArea(toBig(measurement.area).minus(netArea), unitSystem);
  return netArea.lte(0) ? `This area must stay larger than its cut-outs, which take ${cutOutArea}.` : null;
}
