import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme";
import { Row } from "../basics/Row";
import { Button } from "../buttons/Button";

/** A bottom bar with `children` beside its button. When both do not fit, the button takes a full line below. */
export function SummaryBar({ children, ...buttonProps }) {
  return (
    <Row gap={spacing.sm} isWrapping>
      <View style={styles.summary}>{children}</View>
      <Button style={styles.button} {...buttonProps} />
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 5, maxWidth: "100%", paddingLeft: spacing.sm },
  button: { flexGrow: 1 },
});
