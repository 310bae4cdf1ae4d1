import { toBig } from "../../utils/decimal";
import { convertArea, convertLength } from "./unitConversion";

const sum = (values) => values.reduce((total, value) => total.plus(value), toBig(0));

export function hasArea(measurement) {
  return measurement.method !== "length";
}

export function listCutOuts(measurement, measurements) {
  return measurements.filter(({ parentMeasurementId }) => parentMeasurementId === measurement.id);
}

/** The measurement's area less its cut-outs, as a Big in unitSystem. */
export function getNetArea(measurement, measurements, unitSystem) {
  const getArea = (item) => convertArea(item.area ?? 0, item.unitSystem, unitSystem);
  return getArea(measurement).minus(sum(listCutOuts(measurement, measurements).map(getArea)));
}

export function sumNetAreas(selectedMeasurements, measurements, unitSystem) {
  return sum(selectedMeasurements.map((measurement) => getNetArea(measurement, measurements, unitSystem)));
}

/** Adds perimeters and plain lengths. An area with no perimeter adds nothing. */
export function sumLengths(selectedMeasurements, unitSystem) {
  return sum(selectedMeasurements.map((item) => convertLength(item.perimeter ?? 0, item.unitSystem, unitSystem)));
}

/** The areas that the measurement with measurementId can be cut out of. Cut-outs are one level deep. */
export function listCutOutParents(measurementId, measurements) {
  if (measurementId && listCutOuts({ id: measurementId }, measurements).length > 0) return [];
  return measurements.filter((item) => item.id !== measurementId && hasArea(item) && !item.parentMeasurementId);
}
