import { StyleSheet } from "react-native";
import { spacing } from "../../theme";
import { IconTile } from "../basics/IconTile";
import { Text } from "../basics/Text";
import { cardSurface } from "../lists/Card";
import { Touchable } from "./Touchable";

export function ActionTile({ title, label = title, icon, color, style, ...props }) {
  return (
    <Touchable label={label} style={[cardSurface, styles.tile, style]} {...props}>
      <IconTile icon={icon} color={color} />
      <Text variant="subhead" weight="semibold" align="center" maxFontSizeMultiplier={1.4}>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: "center", gap: 7, paddingTop: 14, paddingBottom: spacing.md, paddingHorizontal: 4 },
});
