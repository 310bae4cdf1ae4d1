import { findDraftEstimateIds } from "../../database/repositories/estimateRepository";
import { lineItemsTable } from "../../database/tables";
import { listOutdatedLineItems } from "../../domain/materials/quantityRules";
import { editEstimate, reconcileEstimate } from "../estimates/editEstimate";
import { loadEstimateRecord } from "../estimates/getEstimateRecord";

/** Returns the number of lines updated. */
async function updateOutdatedLineItems(handle, record) {
  const updates = listOutdatedLineItems(record);
  for (const { lineItem, quantity, formulaNote } of updates) {
    await lineItemsTable.update(handle, lineItem.id, { quantity, formulaNote });
  }
  return updates.length;
}

export async function updateEstimateFromMeasurements(handle, context, estimateId) {
  await updateOutdatedLineItems(handle, await loadEstimateRecord(handle, estimateId));
  await reconcileEstimate(handle, context, estimateId);
}

/** Brings every draft that shares the measurement set up to date with it. */
export async function updateDraftsFromMeasurements(handle, context, measurementSetId) {
  for (const estimateId of await findDraftEstimateIds(handle, measurementSetId)) {
    await updateEstimateFromMeasurements(handle, context, estimateId);
  }
}

/** Updates the lines of an estimate that is no longer a draft, which happens only on request. */
export function applyMeasurementChanges(context, { estimateId }) {
  return editEstimate(context, estimateId, updateOutdatedLineItems);
}
