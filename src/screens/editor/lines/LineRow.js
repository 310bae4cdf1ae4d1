import { memo } from "react";
import { StyleSheet } from "react-native";
import { useReorderableDrag } from "react-native-reorderable-list";

import { Badge, GroupedRow, Icon, ListRow, playHaptic, Touchable, useGuardedHandler } from "../../../components";
import { spacing } from "../../../theme";
import { OptionBadge } from "../options/OptionBadge";

export const DRAG_DELAY_MS = 400;

const ACCESSIBILITY_ACTIONS = [
  { name: "moveUp", label: "Move up" },
  { name: "moveDown", label: "Move down" },
  { name: "delete", label: "Delete" },
];

/** `amount` is null while a price is missing. Holding the row or its handle drags it; tapping the handle opens a menu. */
export const LineRow = memo(function LineRow(props) {
  const { rowKey, title, subtitle, amount, isOptional, isAccepted, isFirst, isLast, onAction } = props;
  const startDrag = useReorderableDrag();
  const [runAccessibilityAction] = useGuardedHandler((actionName) => onAction(actionName, rowKey));

  const dragProps = {
    delayLongPress: DRAG_DELAY_MS,
    onLongPress() {
      playHaptic("toggle");
      startDrag();
    },
  };

  return (
    <GroupedRow isFirst={isFirst} isLast={isLast}>
      <ListRow
        title={title}
        titleAccessory={isOptional ? <OptionBadge isAccepted={isAccepted} /> : null}
        subtitle={subtitle}
        value={amount ?? <Badge label="No price" tone="amber" />}
        valueColor={isAccepted ? "text" : "textSecondary"}
        onPress={() => onAction("open", rowKey)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => runAccessibilityAction(nativeEvent.actionName)}
        {...dragProps}
        accessory={
          <Touchable
            label={`Move or change ${title}`}
            onPress={() => onAction("openMenu", rowKey)}
            style={styles.handle}
            {...dragProps}
          >
            <Icon name="reorder-two-outline" size={22} color="textSecondary" />
          </Touchable>
        }
      />
    </GroupedRow>
  );
});

const styles = StyleSheet.create({
  handle: { alignItems: "center", justifyContent: "center", marginLeft: -spacing.xs },
});
