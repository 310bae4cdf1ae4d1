import { Keyboard, StyleSheet, View } from "react-native";
import { openDialog } from "../../state/dialogStore";
import { colors, radii, sizes, spacing } from "../../theme";
import { useIsLargeText } from "../basics/fontScale";
import { Button } from "../buttons/Button";
import { ListRow } from "../lists/ListRow";
import { DialogHeading } from "./DialogHeading";

// A longer menu needs compact rows to show its Cancel button on a 640 pt screen.
const MAX_REGULAR_ROW_COUNT = 6;
const COMPACT_ICON_SIZE = 32;

function ActionMenu({ title, message, actions, onClose }) {
  const isLargeText = useIsLargeText();
  const isCompact = actions.length > MAX_REGULAR_ROW_COUNT;
  return (
    <>
      <DialogHeading title={title} message={message} />
      <View style={styles.list}>
        {actions.map((action, index) => (
          <ListRow
            key={index}
            title={action.title}
            subtitle={action.subtitle}
            label={action.subtitle ? undefined : action.title}
            icon={action.icon}
            iconColor={action.color ?? "blue"}
            iconSize={isCompact ? COMPACT_ICON_SIZE : undefined}
            isDestructive={action.isDestructive}
            onPress={() => onClose(action)}
            style={[styles.row, isCompact && styles.compactRow, (!action.icon || isLargeText) && styles.withoutIcon]}
          />
        ))}
      </View>
      <Button title="Cancel" variant="plain" onPress={() => onClose(null)} style={styles.cancel} />
    </>
  );
}

/** Runs the `onPress` of the chosen action after the menu closes, and returns its result. Skips falsy `actions`. */
export async function showActionMenu({ title, message, actions }) {
  Keyboard.dismiss();
  const action = await openDialog(ActionMenu, { title, message, actions: actions.filter(Boolean) });
  return action ? action.onPress() : null;
}

const styles = StyleSheet.create({
  list: { gap: 6 },
  row: {
    paddingLeft: 6,
    paddingRight: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.card - 2,
    backgroundColor: colors.page,
  },
  compactRow: { minHeight: sizes.touchTarget, paddingVertical: 2, borderRadius: radii.input },
  withoutIcon: { paddingLeft: spacing.lg },
  cancel: { marginTop: -spacing.sm, marginBottom: -spacing.md },
});
