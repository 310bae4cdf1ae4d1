import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme";
import { useIsLargeText } from "./fontScale";

/** Children of equal width. Under large text they take the width of their content, and wrap. */
function EvenRow({ children, ...props }) {
  const isLargeText = useIsLargeText();
  const cellStyle = isLargeText ? styles.wrappingCell : styles.cell;
  return (
    <Row {...props} isWrapping={isLargeText}>
      {Children.map(children, (child) => child && <View style={cellStyle}>{child}</View>)}
    </Row>
  );
}

export function Row({ isEven, ...rowProps }) {
  if (isEven) return <EvenRow {...rowProps} />;
  const { gap = spacing.md, align = "center", justify, isWrapping, style, ...props } = rowProps;
  const layout = {
    columnGap: gap,
    rowGap: gap,
    alignItems: align,
    justifyContent: justify,
    flexWrap: isWrapping ? "wrap" : "nowrap",
  };
  return <View style={[styles.row, layout, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  cell: { flex: 1, minWidth: 0 },
  wrappingCell: { flexGrow: 1, maxWidth: "100%" },
});
