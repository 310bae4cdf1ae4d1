import { StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "../../theme";
import { Row } from "../basics/Row";
import { Stack } from "../basics/Stack";
import { CardList } from "../lists/CardList";

const TITLE_WIDTHS = ["60%", "45%", "70%"];

/** The outline of a list, for the moment that a query takes. */
export function LoadingState() {
  return (
    <CardList accessible role="progressbar" aria-label="Loading">
      {TITLE_WIDTHS.map((width) => (
        <Row key={width} style={styles.row}>
          <View style={styles.tile} />
          <Stack gap={spacing.sm} style={styles.texts}>
            <View style={[styles.line, { width }]} />
            <View style={[styles.line, styles.caption]} />
          </Stack>
        </Row>
      ))}
    </CardList>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  tile: { width: 48, height: 48, borderRadius: radii.input, backgroundColor: colors.track },
  texts: { flex: 1 },
  line: { height: 12, borderRadius: radii.pill, backgroundColor: colors.track },
  caption: { width: "35%", height: 10 },
});
