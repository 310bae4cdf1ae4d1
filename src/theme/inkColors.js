/** Stored drawings refer to these keys. Each color has a contrast of at least 4.5:1 on white. */
export const inkColors = {
  black: "#1C1C1E",
  green: "#2E7D32",
  brown: "#92400E",
  blue: "#1D4ED8",
  gray: "#6B7280",
  red: "#B91C1C",
};
