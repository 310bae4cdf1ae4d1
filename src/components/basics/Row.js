import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme";

/** With `isEven`, every child gets the same width. */
export function Row({ gap = spacing.md, align = "center", justify, isWrapping, isEven, style, children, ...props }) {
  const layout = { gap, alignItems: align, justifyContent: justify, flexWrap: isWrapping ? "wrap" : "nowrap" };
  return (
    <View style={[styles.row, layout, style]} {...props}>
      {isEven ? Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>) : children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  cell: { flex: 1, minWidth: 0 },
});
