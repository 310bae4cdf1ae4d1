import Big from "big.js";

import { formatDecimal, toBig } from "../../utils/decimal";
import { joinDetails } from "../../utils/text";
import { UNITS } from "../units";
import { getNetArea, hasArea, listCutOuts } from "./measurementTotals";

export const WALK_DISCLAIMER = "Estimate-grade measurement, not a survey";

const DISPLAY_DIGITS = { imperial: 1, metric: 2 };

export function formatMeasure(value, unitSystem) {
  return formatDecimal(value, { maxDigits: toBig(value).lt(1) ? 2 : DISPLAY_DIGITS[unitSystem] });
}

export function formatArea(area, unitSystem) {
  return `${formatMeasure(area, unitSystem)} ${UNITS[unitSystem].area}`;
}

export function formatLength(length, unitSystem) {
  return `${formatMeasure(length, unitSystem)} ${UNITS[unitSystem].length}`;
}

/** Returns 12' 7" for a length in feet that is whole inches but has no short decimal form, otherwise null. */
export function formatFeetAndInches(length, unitSystem) {
  const inchCount = toBig(length).times(12).round(2);
  const hasShortDecimal = toBig(length).round(2).eq(length);
  if (unitSystem !== "imperial" || hasShortDecimal || !inchCount.round(1).eq(inchCount)) return null;
  return `${inchCount.div(12).round(0, Big.roundDown)}' ${inchCount.mod(12)}"`;
}

/** One or more typed dimensions with their unit: "20 × 10 ft", or 12' 7" × 10'. */
export function formatDimensions(dimensions, unitSystem) {
  const decimals = dimensions.map((dimension) => formatDecimal(dimension, { maxDigits: 2 }));
  const feetAndInches = dimensions.map((dimension) => formatFeetAndInches(dimension, unitSystem));
  return feetAndInches.some(Boolean)
    ? feetAndInches.map((text, index) => text ?? `${decimals[index]}'`).join(" × ")
    : `${decimals.join(" × ")} ${UNITS[unitSystem].length}`;
}

function describeMethod({ method, dimensionA, dimensionB, dimensionC, plusMinusArea, unitSystem }) {
  const formatSizes = (...dimensions) => formatDimensions(dimensions, unitSystem);
  switch (method) {
    case "rectangle":
      return formatSizes(dimensionA, dimensionB);
    case "triangle":
      return `Triangle, ${formatSizes(dimensionA, dimensionB)}`;
    case "circle":
      return `${formatSizes(dimensionA)} radius`;
    case "trapezoid":
      return `${formatSizes(dimensionA)} and ${formatSizes(dimensionB)} sides, ${formatSizes(dimensionC)} apart`;
    case "walk":
      return `Walked · ± ${formatArea(plusMinusArea, unitSystem)}`;
    case "direct":
      return "Known area";
    default:
      return "Length";
  }
}

function describeDetail(measurement, parent) {
  const { method, perimeter, unitSystem } = measurement;
  const hasEdge = !parent && perimeter && hasArea(measurement) && method !== "walk";
  return joinDetails([
    parent && `Cut out of ${parent.label}`,
    describeMethod(measurement),
    hasEdge && `${formatLength(perimeter, unitSystem)} edge`,
  ]);
}

/** The texts of a measurement in lists and documents. `measurements` is its whole set, for cut-outs. */
export function describeMeasurement(measurement, measurements) {
  const { area, perimeter, method, parentMeasurementId, unitSystem } = measurement;
  const parent = measurements.find(({ id }) => id === parentMeasurementId);
  const hasCutOuts = listCutOuts(measurement, measurements).length > 0;
  const netArea = getNetArea(measurement, measurements, unitSystem);
  return {
    value: `${parent ? "−" : ""}${formatMeasure(area ?? perimeter, unitSystem)}`,
    unit: hasArea(measurement) ? UNITS[unitSystem].area : UNITS[unitSystem].length,
    detail: describeDetail(measurement, parent),
    netNote: hasCutOuts ? `${formatArea(netArea, unitSystem)} after cut-outs` : null,
    disclaimer: method === "walk" ? WALK_DISCLAIMER : null,
  };
}

/** Names the measurements that a quantity rule follows by their numbers, "areas 1, 2"; null if it follows none. */
export function describeRuleMeasurements(rule, measurements) {
  const numbers = (rule?.measurementIds ?? []).map((id) => measurements.findIndex((item) => item.id === id) + 1);
  if (numbers.length === 0 || numbers.includes(0)) return null;
  return `${numbers.length === 1 ? "area" : "areas"} ${numbers.sort((left, right) => left - right).join(", ")}`;
}
