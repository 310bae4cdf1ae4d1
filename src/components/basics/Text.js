import { useContext } from "react";
import { StyleSheet, Text as NativeText } from "react-native";
import { colors, fonts, resolveColor, textVariants } from "../../theme";
import { MAX_COMPACT_FONT_SCALE, MaxFontScaleContext } from "./fontScale";

const SECONDARY_VARIANTS = ["caption", "label"];
const DISPLAY_VARIANTS = ["hero", "title", "number", "amount"];

/**
 * `color` is a key of `colors` or a color value from the theme. Set `isNested` on smaller text inside another Text, so
 * that it inherits the line height: Android applies the last line height on a line to all of it.
 */
export function Text({ variant = "body", color, weight, align, isTabular, isNested, style, ...props }) {
  const regionMaxFontScale = useContext(MaxFontScaleContext);
  const maxFontScale = DISPLAY_VARIANTS.includes(variant) ? MAX_COMPACT_FONT_SCALE : regionMaxFontScale;
  const defaultColor = SECONDARY_VARIANTS.includes(variant) ? colors.textSecondary : colors.text;
  return (
    <NativeText
      maxFontSizeMultiplier={isNested ? undefined : maxFontScale}
      style={[
        styles.text,
        textVariants[variant],
        { color: resolveColor(color) ?? defaultColor },
        weight && { fontFamily: fonts[weight] },
        align && { textAlign: align },
        isTabular && { fontVariant: ["tabular-nums"] },
        isNested && { lineHeight: undefined },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // Lets a word that is wider than its row, such as an email address, break instead of overflowing.
  text: { minWidth: 0 },
});
