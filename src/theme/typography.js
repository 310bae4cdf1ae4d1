export const fonts = {
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
  extrabold: "Inter_800ExtraBold",
};

export const textVariants = {
  hero: { fontFamily: fonts.extrabold, fontSize: 42, lineHeight: 50, letterSpacing: -1.2 },
  title: { fontFamily: fonts.extrabold, fontSize: 32, lineHeight: 39, letterSpacing: -0.8 },
  number: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.4 },
  amount: { fontFamily: fonts.extrabold, fontSize: 24, lineHeight: 29, letterSpacing: -0.5 },
  large: { fontFamily: fonts.medium, fontSize: 19, lineHeight: 25, letterSpacing: -0.2 },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 23, letterSpacing: -0.3 },
  row: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 21, letterSpacing: -0.15 },
  body: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  subhead: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 21, letterSpacing: -0.1 },
  label: { fontFamily: fonts.semibold, fontSize: 13.5, lineHeight: 18, letterSpacing: -0.1 },
  caption: { fontFamily: fonts.medium, fontSize: 13.5, lineHeight: 18, letterSpacing: -0.1 },
  small: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16, letterSpacing: -0.1 },
};
