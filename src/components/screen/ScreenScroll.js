import { createContext, useContext } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { spacing } from "../../theme";

// Room under the focused input for its message or its feet and inch keys.
const FIELD_CLEARANCE = 72;

/** The height that the bottom bar of the enclosing Screen occupies above the keyboard. */
export const BottomBarHeightContext = createContext(0);

/** The bottom padding lets the last row scroll clear of a floating action button. */
export const listContentStyle = { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: 96 };

export function ScreenScroll(props) {
  const bottomBarHeight = useContext(BottomBarHeightContext);
  return (
    <KeyboardAwareScrollView
      bottomOffset={bottomBarHeight + FIELD_CLEARANCE}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={[listContentStyle, styles.content]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  scroller: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md },
});
