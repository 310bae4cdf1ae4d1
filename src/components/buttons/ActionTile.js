import { StyleSheet } from "react-native";
import { spacing } from "../../theme";
import { Icon } from "../basics/Icon";
import { IconTile } from "../basics/IconTile";
import { Text } from "../basics/Text";
import { cardSurface } from "../lists/Card";
import { DelayedSpinner } from "./DelayedSpinner";
import { Touchable } from "./Touchable";

export function ActionTile({ title, label = title, icon, color = "green", style, ...props }) {
  const glyph = <Icon name={icon} size={24} color={color} />;
  return (
    <Touchable label={label} style={[cardSurface, styles.tile, style]} {...props}>
      {({ isPending }) => (
        <>
          <IconTile color={color}>
            {isPending ? <DelayedSpinner color={color}>{glyph}</DelayedSpinner> : glyph}
          </IconTile>
          <Text variant="subhead" weight="semibold" align="center" maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: "center", gap: 7, paddingTop: 14, paddingBottom: spacing.md, paddingHorizontal: 4 },
});
