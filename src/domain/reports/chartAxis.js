const MAX_INTERVAL_COUNT = 4;
const MIN_STEP_CENTS = 100;

/** Evenly spaced round amounts, in ascending order, that span `amountsCents` and zero. */
export function calculateAxisTicks(amountsCents) {
  const minCents = Math.min(0, ...amountsCents);
  const maxCents = Math.max(MIN_STEP_CENTS, ...amountsCents);
  const roughStepCents = Math.max((maxCents - minCents) / MAX_INTERVAL_COUNT, MIN_STEP_CENTS);
  const magnitude = 10 ** Math.floor(Math.log10(roughStepCents));
  const stepCents = magnitude * [1, 2, 5, 10].find((factor) => factor * magnitude >= roughStepCents);

  const firstIndex = Math.floor(minCents / stepCents);
  const tickCount = Math.ceil(maxCents / stepCents) - firstIndex + 1;
  return Array.from({ length: tickCount }, (_, index) => (firstIndex + index) * stepCents);
}

// Intl's compact notation is missing from Hermes on iOS.
export function formatAxisAmount(amountCents) {
  const sign = amountCents < 0 ? "−" : "";
  const dollars = Math.abs(amountCents) / 100;
  if (dollars >= 1_000_000) return `${sign}$${dollars / 1_000_000}M`;
  if (dollars >= 1_000) return `${sign}$${dollars / 1_000}k`;
  return `${sign}$${dollars}`;
}
