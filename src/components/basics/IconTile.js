import { StyleSheet, View } from "react-native";
import { resolveColor, applyOpacity } from "../../theme";
import { Icon } from "./Icon";

export function IconTile({ icon, color = "green", size = 48, children }) {
  const tileColor = resolveColor(color);
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: size * 0.29,
    backgroundColor: applyOpacity(tileColor, 0.12),
  };
  return (
    <View aria-hidden style={[styles.tile, tileStyle]}>
      {children ?? <Icon name={icon} size={Math.round(size / 2)} color={tileColor} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});
