import { toBig } from "../../utils/decimal";

const METERS_PER_UNIT = { imperial: "0.3048", metric: "1" };

/** The number of depth units (in, cm) in one length unit (ft, m). */
export const DEPTH_UNITS_PER_LENGTH = { imperial: 12, metric: 100 };

function convertMeasure(value, fromUnitSystem, toUnitSystem, exponent) {
  if (fromUnitSystem === toUnitSystem) return toBig(value);
  const getFactor = (unitSystem) => toBig(METERS_PER_UNIT[unitSystem]).pow(exponent);
  return toBig(value).times(getFactor(fromUnitSystem)).div(getFactor(toUnitSystem)).round(2);
}

export function convertLength(length, fromUnitSystem, toUnitSystem) {
  return convertMeasure(length, fromUnitSystem, toUnitSystem, 1);
}

export function convertArea(area, fromUnitSystem, toUnitSystem) {
  return convertMeasure(area, fromUnitSystem, toUnitSystem, 2);
}
