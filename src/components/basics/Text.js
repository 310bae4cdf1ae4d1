import { Text as NativeText } from "react-native";
import { colors, fonts, textVariants } from "../../theme";

const SECONDARY_VARIANTS = ["caption", "label"];
const DISPLAY_VARIANTS = ["hero", "title", "number", "amount"];
const MAX_DISPLAY_FONT_SCALE = 1.4;
const MAX_FONT_SCALE = 2;

/** `color` is a key of `colors` or a color value from the theme. */
export function Text({ variant = "body", color, weight, align, isTabular, style, ...props }) {
  const defaultColor = SECONDARY_VARIANTS.includes(variant) ? colors.textSecondary : colors.text;
  return (
    <NativeText
      maxFontSizeMultiplier={DISPLAY_VARIANTS.includes(variant) ? MAX_DISPLAY_FONT_SCALE : MAX_FONT_SCALE}
      style={[
        textVariants[variant],
        { color: colors[color] ?? color ?? defaultColor },
        weight && { fontFamily: fonts[weight] },
        align && { textAlign: align },
        isTabular && { fontVariant: ["tabular-nums"] },
        style,
      ]}
      {...props}
    />
  );
}
