import { Keyboard, StyleSheet, View } from "react-native";
import { openDialog } from "../../state/dialogStore";
import { spacing } from "../../theme";
import { Button } from "../buttons/Button";
import { ListRow } from "../lists/ListRow";
import { DialogHeading } from "./DialogHeading";

function ActionMenu({ title, message, actions, onClose }) {
  return (
    <>
      <DialogHeading title={title} message={message} />
      <View>
        {actions.map((action) => (
          <ListRow
            key={action.title}
            title={action.title}
            subtitle={action.subtitle}
            label={action.subtitle ? undefined : action.title}
            icon={action.icon}
            iconColor="blue"
            isDestructive={action.isDestructive}
            onPress={() => onClose(action)}
            style={styles.row}
          />
        ))}
      </View>
      <Button title="Cancel" variant="neutral" onPress={() => onClose(null)} />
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
  row: { paddingHorizontal: 0, paddingVertical: spacing.xs + 2 },
});
