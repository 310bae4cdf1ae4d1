import { z } from "zod";
import { createIntegerField } from "../fields";

const MAX_DOCUMENT_NUMBER = 999_999_999;

function createForwardNumberField(currentNumber) {
  return createIntegerField({ min: 1, max: MAX_DOCUMENT_NUMBER }).refine(
    (number) => number >= currentNumber,
    `Numbers only move forward. Enter ${currentNumber} or more`,
  );
}

/** `nextNumbers` is the current `{ quote, invoice }`. */
export function createNumberingSchema(nextNumbers) {
  return z.object({
    quote: createForwardNumberField(nextNumbers.quote),
    invoice: createForwardNumberField(nextNumbers.invoice),
  });
}
