import { colors, getMeasurementColors, tones, applyOpacity } from "./colors";

const MIN_TEXT_CONTRAST = 4.5;

/** Relative luminance as defined by WCAG 2. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((start) => {
    const channel = parseInt(hexColor.slice(start, start + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_PAIRS = [
  ...["textSecondary", "blueText", "green", "red"].map((name) => [colors[name], colors.page]),
  ...["placeholder", "blue", "indigo", "amber"].map((name) => [colors[name], colors.card]),
  ...Object.values(tones).map((tone) => [tone.text, tone.background]),
  ...Array.from({ length: 7 }, (_, index) => [colors.textOnColor, getMeasurementColors(index).solid]),
];

test.each(TEXT_PAIRS)("text %s is readable on %s", (textColor, backgroundColor) => {
  expect(calculateContrast(textColor, backgroundColor)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

test("measurement colors repeat after the seventh", () => {
  expect(getMeasurementColors(7)).toEqual(getMeasurementColors(0));
});

test("applyOpacity pads a small alpha to two digits", () => {
  expect(applyOpacity("#0066FF", 0.02)).toBe("#0066FF05");
});
