import { StyleSheet } from "react-native";
import { radii, spacing } from "../../theme";
import { Button } from "./Button";

export function FloatingActionButton({ icon = "add", ...props }) {
  return <Button icon={icon} style={styles.button} {...props} />;
}

const styles = StyleSheet.create({
  button: { paddingLeft: 20, paddingRight: spacing.xl, borderRadius: radii.pill },
});
