import { findUndoablePercent } from "./priceAdjustment";
import { findSeededTrades } from "./seedLibrary";

export function getLibrarySummary(context) {
  return context.database.runQuery(async (handle) => ({
    undoablePercent: await findUndoablePercent(handle),
    trades: await findSeededTrades(handle),
  }));
}
