import { useWindowDimensions } from "react-native";
import { sizes, spacing, textVariants } from "../../theme";
import { MAX_COMPACT_FONT_SCALE } from "./fontScale";
import { Text } from "./Text";

// The mean advance of the digits and separators of an amount in Inter ExtraBold.
const CHARACTER_WIDTH_EM = 0.6;
const PAGE_AND_CARD_INSET = 4 * spacing.lg;

/** An amount in a full-width card, shrunk until `text` fits one line. `reservedWidth` is taken by its siblings. */
export function FittedText({ text, variant, reservedWidth = 0, ...props }) {
  const { width, fontScale } = useWindowDimensions();
  const { fontSize, lineHeight } = textVariants[variant];
  const availableWidth = Math.min(width, sizes.maxContentWidth) - PAGE_AND_CARD_INSET - reservedWidth;
  const fittingScale = availableWidth / (text.length * CHARACTER_WIDTH_EM * fontSize);
  const scale = Math.min(fontScale, MAX_COMPACT_FONT_SCALE, fittingScale);
  return (
    <Text
      variant={variant}
      allowFontScaling={false}
      style={{ fontSize: fontSize * scale, lineHeight: lineHeight * scale }}
      {...props}
    >
      {text}
    </Text>
  );
}
