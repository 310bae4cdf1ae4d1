export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { chip: 8, track: 12, input: 14, button: 16, card: 20, bar: 24, pill: 999 };

export const sizes = { touchTarget: 44, control: 54, maxContentWidth: 680, maxDialogWidth: 360 };

export const shadows = {
  card: "0 1px 4px rgba(0, 0, 0, 0.05)",
  thumb: "0 1px 4px rgba(0, 0, 0, 0.16)",
  bar: "0 6px 22px rgba(0, 0, 0, 0.16)",
  action: "0 4px 12px rgba(46, 125, 50, 0.3)",
};

export const motion = { durationMs: 180, pressedScale: 0.98 };
