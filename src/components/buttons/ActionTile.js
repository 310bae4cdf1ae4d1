import { StyleSheet } from "react-native";
import { spacing } from "../../theme";
import { MAX_COMPACT_FONT_SCALE, useIsLargeText } from "../basics/fontScale";
import { Icon } from "../basics/Icon";
import { IconTile } from "../basics/IconTile";
import { Row } from "../basics/Row";
import { Text } from "../basics/Text";
import { cardSurface } from "../lists/Card";
import { DelayedSpinner } from "./DelayedSpinner";
import { Touchable } from "./Touchable";

export function ActionTileRow({ children }) {
  return (
    <Row align="stretch" gap={10} isWrapping>
      {children}
    </Row>
  );
}

export function ActionTile({ title, label = title, icon, color = "green", ...props }) {
  const isLargeText = useIsLargeText();
  const glyph = <Icon name={icon} size={24} color={color} />;
  return (
    <Touchable label={label} style={[cardSurface, styles.tile, isLargeText && styles.halfWidth]} {...props}>
      {({ isPending }) => (
        <>
          <IconTile color={color}>
            {isPending ? <DelayedSpinner color={color}>{glyph}</DelayedSpinner> : glyph}
          </IconTile>
          <Text variant="subhead" weight="semibold" align="center" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {title}
          </Text>
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  halfWidth: { flexBasis: "40%" },
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: "center",
    gap: 7,
    paddingTop: 14,
    paddingBottom: spacing.md,
    paddingHorizontal: 2,
  },
});
