import { useMemo } from "react";

import { showToast } from "../../components";
import { deleteEstimateRows, restoreEstimateRows } from "../../services/editor/deleteEstimateRows";
import { updateEstimateDetails } from "../../services/editor/estimateDetails";
import { useServiceRunner } from "../../state/ServiceProvider";

/** Runs services on one estimate. The returned functions keep their identity between renders. */
export function useEstimateEditing(estimateId) {
  const runService = useServiceRunner();

  return useMemo(() => {
    const runEdit = (service, params) => runService(service, { estimateId, ...params });
    const updateDetails = (changes) => runEdit(updateEstimateDetails, { changes });

    /** `rowIds` is `{ lineItemIds, extraFeeIds }`. */
    async function deleteWithUndo(rowIds, message) {
      const deletion = await runEdit(deleteEstimateRows, rowIds);
      showToast({ message, onUndo: () => runEdit(restoreEstimateRows, { deletion }) });
    }

    return { runEdit, updateDetails, deleteWithUndo };
  }, [runService, estimateId]);
}
