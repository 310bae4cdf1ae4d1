import { useNavigation } from "@react-navigation/native";
import { useCallback, useEffect, useRef } from "react";

import { showActionMenu, showToast } from "../../../components";
import { duplicateLineItem, saveLineItemToLibrary } from "../../../services/editor/lineItems";
import { setOptionAccepted } from "../../../services/estimates/setOptionAccepted";
import { formatCount } from "../../../utils/text";
import { useEstimateEditing } from "../useEstimateEditing";

/** Returns `runRowAction(actionName, rowKey)`, which keeps its identity so that memoized rows do not render again. */
export function useLineRowActions({ record, rows, moveRowToIndex }) {
  const navigation = useNavigation();
  const estimateId = record.estimate.id;
  const { runEdit, deleteWithUndo } = useEstimateEditing(estimateId);

  function createRowActions(rowKey) {
    const index = rows.findIndex(({ key }) => key === rowKey);
    const { type, title, lineItemIds, optionGroupId, isAccepted } = rows[index];
    const [lineItemId] = lineItemIds;
    const isLine = type === "line";
    const isCustomLine = isLine && record.lineItems.find(({ id }) => id === lineItemId).libraryItemId === null;
    // Row 0 is a section header, above which no line can move.
    const hasRowAbove = index > 1;
    const hasRowBelow = index < rows.length - 1;

    const actions = {
      open: () =>
        isLine
          ? navigation.navigate("LineItemForm", { estimateId, lineItemId })
          : navigation.navigate("OptionGroup", { estimateId, optionGroupId }),
      moveUp: () => hasRowAbove && moveRowToIndex(index, index - 1),
      moveDown: () => hasRowBelow && moveRowToIndex(index, index + 1),
      delete: () => deleteWithUndo({ lineItemIds }, `${formatCount(lineItemIds.length, "line")} deleted`),
      openMenu: () => showActionMenu({ title, actions: listMenuActions() }),
    };

    async function saveToLibrary() {
      await runEdit(saveLineItemToLibrary, { lineItemId });
      showToast({ message: "Saved to your price library" });
    }

    function listMenuActions() {
      return [
        hasRowAbove && { title: "Move up", icon: "arrow-up", onPress: actions.moveUp },
        hasRowBelow && { title: "Move down", icon: "arrow-down", onPress: actions.moveDown },
        optionGroupId !== null && {
          title: isAccepted ? "Untick option" : "Tick option",
          icon: isAccepted ? "square-outline" : "checkbox-outline",
          onPress: () => runEdit(setOptionAccepted, { optionGroupId, isAccepted: !isAccepted }),
        },
        isLine && {
          title: "Duplicate",
          icon: "copy-outline",
          onPress: () => runEdit(duplicateLineItem, { lineItemId }),
        },
        isCustomLine && { title: "Save to library", icon: "pricetags-outline", onPress: saveToLibrary },
        { title: "Delete", icon: "trash-outline", isDestructive: true, onPress: actions.delete },
      ];
    }

    return actions;
  }

  const createRowActionsRef = useRef(createRowActions);
  useEffect(() => {
    createRowActionsRef.current = createRowActions;
  });
  return useCallback((actionName, rowKey) => createRowActionsRef.current(rowKey)[actionName](), []);
}
