// The area or length that a quantity rule takes from its measurements, with the lines of working that lead to it.
import { toBig } from "../../utils/decimal";
import { getArea, getLength, listCutOuts, sumLengths, sumNetAreas } from "../measurement/measurementTotals";
import { UNITS } from "../units";
import { formatOperand } from "./calculationResult";

/** "4,000 − 720 − 600 = 2,680 sq ft". A single term needs no working. */
function listSumSteps(terms, total, unit) {
  const [first, ...rest] = terms.filter((term) => !term.eq(0));
  if (rest.length === 0) return [];
  const operations = rest.map((term) => `${term.gt(0) ? "+" : "−"} ${formatOperand(term.abs())}`);
  return [`${formatOperand(first)} ${operations.join(" ")} = ${formatOperand(total)} ${unit}`];
}

export function resolveAreaInput(selectedMeasurements, measurements, unitSystem) {
  const terms = selectedMeasurements.flatMap((measurement) => [
    getArea(measurement, unitSystem),
    ...listCutOuts(measurement, measurements).map((cutOut) => getArea(cutOut, unitSystem).neg()),
  ]);
  const area = sumNetAreas(selectedMeasurements, measurements, unitSystem);
  return { area, steps: listSumSteps(terms, area, UNITS[unitSystem].area) };
}

export function resolveLengthInput({ lengthAdjustment }, selectedMeasurements, unitSystem) {
  const adjustment = toBig(lengthAdjustment ?? 0);
  const terms = selectedMeasurements.map((measurement) => getLength(measurement, unitSystem));
  const adjustedLength = sumLengths(selectedMeasurements, unitSystem).plus(adjustment);
  const length = adjustedLength.gt(0) ? adjustedLength : toBig(0);
  return { length, steps: listSumSteps([...terms, adjustment], length, UNITS[unitSystem].length) };
}
