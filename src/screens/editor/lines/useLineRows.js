import { useMemo, useState } from "react";

import { buildLineRows, listLinePositions, moveRow } from "../../../domain/lineItems/lineRows";
import { reorderLineItems } from "../../../services/editor/lineItems";
import { useEstimateEditing } from "../useEstimateEditing";

/** The list needs a dropped row in its new position at once, so a move shows until the record catches up with it. */
export function useLineRows(record, optionGroupId) {
  const { runEdit } = useEstimateEditing(record.estimate.id);
  const { lineItems, optionGroups, extraFees, measurements } = record;
  const { currency } = record.estimate;
  const storedRows = useMemo(
    () => buildLineRows({ estimate: { currency }, lineItems, optionGroups, extraFees, measurements }, optionGroupId),
    [currency, lineItems, optionGroups, extraFees, measurements, optionGroupId],
  );
  const [pendingMove, setPendingMove] = useState(null);
  const rows = pendingMove?.storedRows === storedRows ? pendingMove.rows : storedRows;

  async function moveRowToIndex(fromIndex, toIndex) {
    const movedRows = moveRow(rows, fromIndex, toIndex);
    setPendingMove({ storedRows, rows: movedRows });
    try {
      await runEdit(reorderLineItems, { positions: listLinePositions(movedRows) });
    } catch (error) {
      setPendingMove(null);
      throw error;
    }
  }

  return { rows, moveRowToIndex };
}
