export const colors = {
  text: "#1C1C1E",
  textSecondary: "#5F5F66",
  textOnColor: "#FFFFFF",
  placeholder: "#75757C",
  page: "#F2F2F7",
  card: "#FFFFFF",
  track: "rgba(120, 120, 128, 0.13)",
  divider: "rgba(0, 0, 0, 0.07)",
  border: "#DCDCE1",
  outline: "#85858B",
  gridDot: "#D5D5DA",
  backdrop: "rgba(28, 28, 30, 0.4)",
  green: "#2E7D32",
  blue: "#0066FF",
  blueText: "#0052CC",
  indigo: "#5856D6",
  amber: "#B45309",
  red: "#B91C1C",
};

export const tones = {
  blue: { background: "#EFF6FF", text: "#1E40AF" },
  green: { background: "#E7F6EA", text: "#166534" },
  amber: { background: "#FEF3C7", text: "#92400E" },
  red: { background: "#FEE2E2", text: "#B91C1C" },
  neutral: { background: "#EDEDF0", text: "#4B4B52" },
};

export const illustrationColors = {
  backdrop: "#E1EFE3",
  leaf: "#66BB6A",
  leafLight: "#A5D6A7",
  soil: "#8D6346",
  sun: "#F59E0B",
  sunLight: "#FCD34D",
  sky: "#CFE1FD",
  terracotta: "#E07B4F",
};

const MEASUREMENT_COLORS = [
  { outline: "#3B82F6", solid: "#1D4ED8" },
  { outline: "#EC4899", solid: "#BE185D" },
  { outline: "#F59E0B", solid: "#B45309" },
  { outline: "#10B981", solid: "#047857" },
  { outline: "#8B5CF6", solid: "#6D28D9" },
  { outline: "#06B6D4", solid: "#0E7490" },
  { outline: "#F97316", solid: "#C2410C" },
];

/** `outline` is for strokes and tints; `solid` is dark enough to carry white text. */
export function getMeasurementColors(index) {
  return MEASUREMENT_COLORS[index % MEASUREMENT_COLORS.length];
}

export const sectionStyles = {
  bedPreparation: { icon: "layers", color: colors.amber },
  planting: { icon: "leaf", color: colors.green },
  hardscape: { icon: "grid", color: colors.indigo },
  lawn: { icon: "sunny", color: "#4D7C0F" },
  irrigation: { icon: "water", color: "#0E7490" },
  maintenance: { icon: "cut", color: colors.blueText },
  cleanup: { icon: "basket", color: "#C2410C" },
};

export const tradeStyles = {
  lawnCare: sectionStyles.lawn,
  bedsAndMulch: sectionStyles.bedPreparation,
  planting: sectionStyles.planting,
  hardscape: sectionStyles.hardscape,
  irrigation: sectionStyles.irrigation,
  cleanup: sectionStyles.cleanup,
};

/** `color` is a key of `colors`, or a color value that is returned unchanged. */
export function resolveColor(color) {
  return colors[color] ?? color;
}

/** Appends an alpha channel to a six-digit `hexColor`. `opacity` is in the range 0 to 1. */
export function applyOpacity(hexColor, opacity) {
  const alpha = Math.round(opacity * 255);
  return `${hexColor}${alpha.toString(16).padStart(2, "0")}`;
}
