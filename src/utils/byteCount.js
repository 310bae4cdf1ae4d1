// Decimal units, as the storage screens of iOS and Android use.
const UNITS = ["KB", "MB", "GB"];

export function formatByteCount(byteCount) {
  let value = Math.max(1, byteCount / 1000);
  let unitIndex = 0;
  while (Math.round(value) >= 1000 && unitIndex < UNITS.length - 1) {
    value /= 1000;
    unitIndex += 1;
  }
  const fractionDigitCount = value < 10 && unitIndex > 0 ? 1 : 0;
  return `${Number(value.toFixed(fractionDigitCount))} ${UNITS[unitIndex]}`;
}
