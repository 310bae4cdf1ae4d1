import Big from "big.js";

export function toBig(value) {
  return new Big(value);
}

/** Rounds a Big amount of cents half up and returns it as an integer. */
export function roundToCents(amountCents) {
  return amountCents.round(0, Big.roundHalfUp).toNumber();
}

/** Returns the smallest multiple of `step` that is at least `value`, as a Big. */
export function roundUpToStep(value, step) {
  return toBig(value).div(step).round(0, Big.roundUp).times(step);
}

export function groupThousands(integerDigits) {
  return integerDigits.replace(/\B(?=(\d{3})+$)/g, ",");
}

/** Formats a decimal with thousands separators and `minDigits` to `maxDigits` fraction digits, rounding half up. */
export function formatDecimal(value, { maxDigits = 2, minDigits = 0 } = {}) {
  const [integerDigits, fractionDigits = ""] = toBig(value).round(maxDigits, Big.roundHalfUp).toFixed().split(".");
  const fraction = fractionDigits.padEnd(minDigits, "0");
  return groupThousands(integerDigits) + (fraction ? `.${fraction}` : "");
}

export function assertPositive(parameters) {
  for (const [name, value] of Object.entries(parameters)) {
    if (toBig(value).lte(0)) throw new RangeError(`${name} must be greater than 0, received ${value}`);
  }
}
