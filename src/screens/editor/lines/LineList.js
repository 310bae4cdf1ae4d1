import { useCallback, useMemo } from "react";
import { StyleSheet } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import ReorderableList from "react-native-reorderable-list";
import { scheduleOnRN } from "react-native-worklets";

import { listContentStyle, showError } from "../../../components";
import { spacing } from "../../../theme";
import { DRAG_DELAY_MS, LineRow } from "./LineRow";
import { SectionRow } from "./SectionRow";
import { useLineRowActions } from "./useLineRowActions";
import { useLineRows } from "./useLineRows";

// The list's pan must activate just after a row's long press, so that scrolling and the pager keep every other swipe.
// Activation cancels any press in the list, and the long press is timed on the JavaScript thread, so it can be late.
const PAN_DELAY_MS = DRAG_DELAY_MS + 50;

const getRowKey = (row) => row.key;

/** The reorderable lines of an estimate or, with `optionGroupId`, of one option. */
export function LineList({ record, optionGroupId = null, onDraggingChange, header, footer }) {
  const { rows, moveRowToIndex } = useLineRows(record, optionGroupId);
  const runRowAction = useLineRowActions({ record, rows, moveRowToIndex });
  const panGesture = useMemo(() => Gesture.Pan().activateAfterLongPress(PAN_DELAY_MS), []);

  const handleDragStart = useCallback(() => {
    "worklet";
    if (onDraggingChange) scheduleOnRN(onDraggingChange, true);
  }, [onDraggingChange]);

  const handleDragEnd = useCallback(() => {
    "worklet";
    if (onDraggingChange) scheduleOnRN(onDraggingChange, false);
  }, [onDraggingChange]);

  // Rows take only primitive props and a stable callback, so an edit renders just the rows whose text changed.
  function renderRow({ item: row, index }) {
    if (row.type === "section") return <SectionRow section={row.section} amount={row.amount} />;
    return (
      <LineRow
        rowKey={row.key}
        title={row.title}
        subtitle={row.subtitle}
        amount={row.amount}
        isOptional={row.optionGroupId !== null}
        isAccepted={row.isAccepted}
        isFirst={rows[index - 1].type === "section"}
        isLast={index === rows.length - 1 || rows[index + 1].type === "section"}
        onAction={runRowAction}
      />
    );
  }

  return (
    <ReorderableList
      data={rows}
      keyExtractor={getRowKey}
      renderItem={renderRow}
      onReorder={({ from, to }) => moveRowToIndex(from, to).catch(showError)}
      panGesture={panGesture}
      onDragStart={handleDragStart}
      onDragEnd={handleDragEnd}
      initialNumToRender={14}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      contentContainerStyle={listContentStyle}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
  footer: { gap: spacing.sm, paddingTop: spacing.md },
});
