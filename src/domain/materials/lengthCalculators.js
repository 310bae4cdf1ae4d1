// Lengths are in ft or m, and heights and block sizes in inches or cm.
import { assertPositive, roundUpToStep, toBig } from "../../utils/decimal";
import { formatCount } from "../../utils/text";
import { DEPTH_UNITS_PER_LENGTH } from "../measurement/unitConversion";
import { UNITS } from "../units";
import { createResult, formatOperand, roundUpResult } from "./calculationResult";

// Rounding undoes the decimal form of typed inches: 19' 2" is stored as 19.1667 ft and is 230 in.
function convertToDepthUnits(length, unitSystem) {
  return toBig(length).times(DEPTH_UNITS_PER_LENGTH[unitSystem]).round(2);
}

function countWholePieces(span, pieceSize, unitSystem) {
  const { depth } = UNITS[unitSystem];
  return {
    count: Number(roundUpToStep(toBig(span).div(pieceSize), 1)),
    expression: `${formatOperand(span)} ${depth} ÷ ${formatOperand(pieceSize)} ${depth}`,
  };
}

export function calculateEdgingLength({ length, unitSystem }) {
  return roundUpResult({ exactQuantity: toBig(length).round(2), unit: UNITS[unitSystem].length });
}

export function calculateWallBlocks({ length, height, blockLength, blockHeight, buriedCourseCount, unitSystem }) {
  assertPositive({ height, blockLength, blockHeight });
  const blocks = countWholePieces(convertToDepthUnits(length, unitSystem), blockLength, unitSystem);
  const courses = countWholePieces(height, blockHeight, unitSystem);
  const buriedCount = Number(buriedCourseCount ?? 0);
  const courseCount = courses.count + buriedCount;
  const blockCount = blocks.count * courseCount;
  const buriedText = buriedCount > 0 ? `, plus ${buriedCount} buried` : "";
  return createResult({
    quantity: blockCount,
    unit: "each",
    steps: [
      `${blocks.expression} takes ${formatCount(blocks.count, "block")} per course`,
      `${courses.expression} takes ${formatCount(courses.count, "course")}${buriedText}`,
      `${formatOperand(blocks.count)} × ${formatOperand(courseCount)} = ${formatCount(blockCount, "block")}`,
    ],
  });
}

export function calculateWallCaps({ length, capLength, unitSystem }) {
  assertPositive({ capLength });
  const { count, expression } = countWholePieces(convertToDepthUnits(length, unitSystem), capLength, unitSystem);
  return createResult({ quantity: count, unit: "each", steps: [`${expression} takes ${formatCount(count, "cap")}`] });
}
