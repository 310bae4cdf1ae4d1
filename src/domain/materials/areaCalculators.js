// Areas are in sq ft or m², and depths and spacings in inches or cm. Each formula divides once and last, so that a
// quantity that is exactly on an order step is not rounded up past it.
import { assertPositive, formatDecimal, toBig } from "../../utils/decimal";
import { DEPTH_UNITS_PER_LENGTH } from "../measurement/unitConversion";
import { UNITS } from "../units";
import { addPercent, formatOperand, roundUpResult } from "./calculationResult";

const VOLUME_DIVISORS = { imperial: { value: 12 * 27, text: "12 ÷ 27" }, metric: { value: 100, text: "100" } };
const STAGGERED_ROW_RATIO = "0.866";

/** The area that an application rate refers to, in sq ft or m². */
export const RATE_AREAS = { imperial: 1000, metric: 100 };

const describeArea = (area, unitSystem) => `${formatOperand(area)} ${UNITS[unitSystem].area}`;
const describeDepth = (depth, unitSystem) => `${formatOperand(depth)} ${UNITS[unitSystem].depth}`;

function describeAllowance(percent, noun) {
  return toBig(percent).gt(0) ? ` + ${formatDecimal(percent, { maxDigits: 3 })}% ${noun}` : "";
}

function describeVolume({ area, depth, compactionPercent, unitSystem }) {
  const product = `${describeArea(area, unitSystem)} × ${describeDepth(depth, unitSystem)}`;
  return `${product} ÷ ${VOLUME_DIVISORS[unitSystem].text}${describeAllowance(compactionPercent, "compaction")}`;
}

function calculateExactVolume({ area, depth, compactionPercent, unitSystem }, factor = 1) {
  assertPositive({ depth });
  return addPercent(area, compactionPercent).times(depth).times(factor).div(VOLUME_DIVISORS[unitSystem].value);
}

export function calculateBulkVolume({ area, depth, compactionPercent, unitSystem }) {
  const inputs = { area, depth, compactionPercent: compactionPercent ?? 0, unitSystem };
  return roundUpResult({
    exactQuantity: calculateExactVolume(inputs),
    expression: describeVolume(inputs),
    unit: UNITS[unitSystem].volume,
  });
}

/** `density` is in tons per cu yd or tonnes per m³. */
export function calculateBulkWeight({ area, depth, compactionPercent, density, unitSystem }) {
  assertPositive({ density });
  const inputs = { area, depth, compactionPercent: compactionPercent ?? 0, unitSystem };
  const { bulkWeight, volume } = UNITS[unitSystem];
  const densityText = `${formatDecimal(density, { maxDigits: 4 })} ${bulkWeight}s per ${volume}`;
  return roundUpResult({
    exactQuantity: calculateExactVolume(inputs, density),
    expression: `(${describeVolume(inputs)}) × ${densityText}`,
    unit: bulkWeight,
    noun: `${bulkWeight}s`,
  });
}

export function calculateCoverage({ area, wastePercent, unitSystem }) {
  const allowance = describeAllowance(wastePercent ?? 0, "waste");
  return roundUpResult({
    exactQuantity: addPercent(area, wastePercent ?? 0),
    expression: allowance && `${describeArea(area, unitSystem)}${allowance}`,
    unit: UNITS[unitSystem].area,
  });
}

export function calculatePlantCount({ area, spacing, pattern, unitSystem }) {
  assertPositive({ spacing });
  const isStaggered = pattern === "staggered";
  const depthUnits = DEPTH_UNITS_PER_LENGTH[unitSystem];
  const cellArea = toBig(spacing)
    .pow(2)
    .times(isStaggered ? STAGGERED_ROW_RATIO : 1);
  const cellText = `(${describeDepth(spacing, unitSystem)} ÷ ${depthUnits})²`;
  return roundUpResult({
    exactQuantity: toBig(area)
      .times(depthUnits ** 2)
      .div(cellArea),
    expression: `${describeArea(area, unitSystem)} ÷ ${cellText}${isStaggered ? ` ÷ ${STAGGERED_ROW_RATIO}` : ""}`,
    unit: "each",
    noun: "plants",
  });
}

/** Seed or fertilizer. `rate` is in lb or kg per RATE_AREAS. */
export function calculateApplicationWeight({ area, rate, unitSystem }) {
  assertPositive({ rate });
  const unit = UNITS[unitSystem].weight;
  const rateText = `${formatDecimal(rate, { maxDigits: 4 })} ${unit}`;
  return roundUpResult({
    exactQuantity: toBig(area).times(rate).div(RATE_AREAS[unitSystem]),
    expression: `${describeArea(area, unitSystem)} × ${rateText} ÷ ${describeArea(RATE_AREAS[unitSystem], unitSystem)}`,
    unit,
  });
}

/** The total length of parallel rows, such as drip line, that cover an area. */
export function calculateRowLength({ area, spacing, unitSystem }) {
  assertPositive({ spacing });
  const depthUnits = DEPTH_UNITS_PER_LENGTH[unitSystem];
  return roundUpResult({
    exactQuantity: toBig(area).times(depthUnits).div(spacing),
    expression: `${describeArea(area, unitSystem)} ÷ (${describeDepth(spacing, unitSystem)} ÷ ${depthUnits})`,
    unit: UNITS[unitSystem].length,
  });
}
