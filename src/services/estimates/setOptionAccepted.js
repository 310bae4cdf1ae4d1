import { findTotalsContent } from "../../database/repositories/estimateContentRepository";
import { optionGroupsTable } from "../../database/tables/estimateTables";
import { assertUnlocked, storeTotals } from "./editEstimate";
import { loadEstimate } from "./getEstimateRecord";

/** A tick changes no line and no scope text, so it skips the loading and the checks of `editEstimate`. */
export function setOptionAccepted(context, { estimateId, optionGroupId, isAccepted }) {
  return context.database.runTransaction(async (handle) => {
    const estimate = await loadEstimate(handle, estimateId);
    assertUnlocked(estimate);
    await optionGroupsTable.update(handle, optionGroupId, { isAccepted });
    await storeTotals(handle, context, { estimate, content: await findTotalsContent(handle, estimateId) });
  });
}
