import { findBusinessProfile } from "../../database/repositories/businessProfileRepository";
import { findUnofferedDraftIds } from "../../database/repositories/draftRepository";
import { estimatesTable } from "../../database/tables/estimateTables";
import { reconcileEstimate } from "./editEstimate";

export function countDraftsInPreviousCurrency({ database }, { previousCurrency }) {
  return database.runQuery(async (handle) => {
    const { currency } = await findBusinessProfile(handle);
    return currency === previousCurrency ? 0 : (await findUnofferedDraftIds(handle, previousCurrency)).length;
  });
}

/** Gives the profile's currency to the drafts in `previousCurrency`. No amount is converted. */
export function updateDraftCurrency(context, { previousCurrency }) {
  return context.database.runTransaction(async (handle) => {
    const { currency } = await findBusinessProfile(handle);
    for (const estimateId of await findUnofferedDraftIds(handle, previousCurrency)) {
      await estimatesTable.update(handle, estimateId, { currency });
      await reconcileEstimate(handle, context, estimateId);
    }
  });
}
