import { useContext } from "react";
import { Text as NativeText } from "react-native";
import { colors, fonts, textVariants } from "../../theme";
import { MAX_COMPACT_FONT_SCALE, MaxFontScaleContext } from "./fontScale";

const SECONDARY_VARIANTS = ["caption", "label"];
const DISPLAY_VARIANTS = ["hero", "title", "number", "amount"];

/** `color` is a key of `colors` or a color value from the theme. */
export function Text({ variant = "body", color, weight, align, isTabular, style, ...props }) {
  const maxFontScale = useContext(MaxFontScaleContext);
  const defaultColor = SECONDARY_VARIANTS.includes(variant) ? colors.textSecondary : colors.text;
  return (
    <NativeText
      maxFontSizeMultiplier={DISPLAY_VARIANTS.includes(variant) ? MAX_COMPACT_FONT_SCALE : maxFontScale}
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
