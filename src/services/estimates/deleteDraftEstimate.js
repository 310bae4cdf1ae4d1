import { findJobEstimates } from "../../database/repositories/estimateRepository";
import { estimatesTable, measurementSetsTable } from "../../database/tables";
import { assertActionAllowed } from "../../domain/estimates/estimateStatus";
import { removeTierLabel } from "../../domain/estimates/variants";
import { loadEstimate } from "./getEstimateRecord";

/** Deletes a draft, and its measurements unless a variant shares them. Its quote number is not reused. */
export function deleteDraftEstimate({ database }, { estimateId }) {
  return database.runTransaction(async (handle) => {
    const estimate = await loadEstimate(handle, estimateId);
    assertActionAllowed(estimate, "delete");
    await estimatesTable.remove(handle, estimateId);
    const variants = await findJobEstimates(handle, estimate.measurementSetId);
    if (variants.length === 0) await measurementSetsTable.remove(handle, estimate.measurementSetId);
    if (variants.length === 1 && variants[0].status === "draft") {
      await estimatesTable.update(handle, variants[0].id, { variantLabel: removeTierLabel(variants[0].variantLabel) });
    }
  });
}
