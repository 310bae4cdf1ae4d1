import { countLibraryItems } from "../../database/repositories/libraryRepository";
import { findLastAdjustmentPercent } from "./priceAdjustment";
import { findSeededTrades } from "./seedLibrary";

/** `undoablePercent` is the last price adjustment while any of it can still be undone, otherwise null. */
export function getLibrarySummary(context) {
  return context.database.runQuery(async (handle) => {
    const { pricedCount, undoableCount } = await countLibraryItems(handle);
    return {
      pricedCount,
      undoablePercent: undoableCount > 0 ? await findLastAdjustmentPercent(handle) : null,
      trades: await findSeededTrades(handle),
    };
  });
}
