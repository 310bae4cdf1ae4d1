import { StyleSheet, View } from "react-native";
import { colors, radii } from "../../theme";

/** One slice of a card, for lists that render their rows independently. */
export function GroupedRow({ isFirst, isLast, children }) {
  return <View style={[styles.row, isFirst ? styles.first : styles.divided, isLast && styles.last]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { backgroundColor: colors.card, overflow: "hidden" },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
});
