import { StyleSheet, View } from "react-native";
import { colors, withOpacity } from "../../theme";
import { Icon } from "./Icon";

export function IconTile({ icon, color = "green", size = 48, style, children }) {
  const tileColor = colors[color] ?? color;
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: size * 0.29,
    backgroundColor: withOpacity(tileColor, 0.12),
  };
  return (
    <View aria-hidden style={[styles.tile, tileStyle, style]}>
      {children ?? <Icon name={icon} size={Math.round(size / 2)} color={tileColor} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});
