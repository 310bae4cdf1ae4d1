import { toBig } from "../../utils/decimal";
import { convertArea, convertLength } from "./unitConversion";

const sumDecimals = (values) => values.reduce((total, value) => total.plus(value), toBig(0));

export function hasArea(measurement) {
  return measurement.method !== "length";
}

export function listCutOuts(measurement, measurements) {
  return measurements.filter(({ parentMeasurementId }) => parentMeasurementId === measurement.id);
}

export function getArea(measurement, unitSystem) {
  return convertArea(measurement.area ?? 0, measurement.unitSystem, unitSystem);
}

/** A perimeter or a plain length. It is zero for an area with no perimeter. */
export function getLength(measurement, unitSystem) {
  return convertLength(measurement.perimeter ?? 0, measurement.unitSystem, unitSystem);
}

/** The measurement's area less its cut-outs, as a Big in unitSystem. */
export function getNetArea(measurement, measurements, unitSystem) {
  const cutOutAreas = listCutOuts(measurement, measurements).map((cutOut) => getArea(cutOut, unitSystem));
  return getArea(measurement, unitSystem).minus(sumDecimals(cutOutAreas));
}

export function sumNetAreas(selectedMeasurements, measurements, unitSystem) {
  return sumDecimals(selectedMeasurements.map((measurement) => getNetArea(measurement, measurements, unitSystem)));
}

export function sumLengths(selectedMeasurements, unitSystem) {
  return sumDecimals(selectedMeasurements.map((measurement) => getLength(measurement, unitSystem)));
}

/** The areas that the measurement with measurementId can be cut out of. Cut-outs are one level deep. */
export function listCutOutParents(measurementId, measurements) {
  if (measurementId && listCutOuts({ id: measurementId }, measurements).length > 0) return [];
  return measurements.filter((item) => item.id !== measurementId && hasArea(item) && !item.parentMeasurementId);
}
