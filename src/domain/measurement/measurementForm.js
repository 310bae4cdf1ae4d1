import { z } from "zod";

import { createDecimalField, createLengthField, createTextField } from "../fields";
import { MAX_DIMENSION } from "../limits";
import { formatFeetAndInches } from "./describeMeasurement";
import { buildMeasurementColumns } from "./measurementRecord";
import { hasTypedPerimeter, listDimensionNames, TYPED_METHODS } from "./shapes";

const MAX_LABEL_LENGTH = 60;

export const measurementLabelField = createTextField({ maxLength: MAX_LABEL_LENGTH });

export function createDimensionField(method, name, unitSystem) {
  if (method === "direct") return createDecimalField({ noun: "an area", max: MAX_DIMENSION[unitSystem] ** 2 });
  const noun = method === "trapezoid" && name !== "dimensionC" ? "length" : TYPED_METHODS[method].dimensions[name];
  return createLengthField({ unitSystem, noun: `a ${noun.toLowerCase()}` });
}

/** The schema of the fields that `method` shows. Text typed for another shape stays in the form and is ignored. */
export function createMeasurementSchema(method, unitSystem) {
  const dimensionFields = listDimensionNames(method).map((name) => [
    name,
    createDimensionField(method, name, unitSystem),
  ]);
  return z.object({
    method: z.literal(method),
    label: measurementLabelField,
    parentMeasurementId: z.string().nullable(),
    ...Object.fromEntries(dimensionFields),
    ...(hasTypedPerimeter(method) && { perimeter: createLengthField({ unitSystem, isOptional: true }) }),
  });
}

/** The measurement that the form's text describes so far, or null while a dimension is missing or invalid. */
export function previewMeasurement(formValues, unitSystem) {
  const values = { ...formValues, label: "", perimeter: "", parentMeasurementId: null };
  const { data } = createMeasurementSchema(values.method, unitSystem).safeParse(values);
  return data ? buildMeasurementColumns(data) : null;
}

export function toMeasurementFormValues(measurement) {
  const { method, label = "", parentMeasurementId = null, unitSystem } = measurement;
  const toLengthText = (length) => (length ? (formatFeetAndInches(length, unitSystem) ?? length) : "");
  return {
    method,
    label,
    parentMeasurementId,
    dimensionA: method === "direct" ? (measurement.dimensionA ?? "") : toLengthText(measurement.dimensionA),
    dimensionB: toLengthText(measurement.dimensionB),
    dimensionC: toLengthText(measurement.dimensionC),
    perimeter: hasTypedPerimeter(method) ? toLengthText(measurement.perimeter) : "",
  };
}
