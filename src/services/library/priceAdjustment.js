import {
  clearPriceUndoPoint,
  countPricedLibraryItems,
  findLibraryPrices,
  findPricedItemPerSection,
  hasPriceUndoPoint,
  replaceLibraryPrices,
  restorePreviousPrices,
} from "../../database/repositories/libraryRepository";
import { getSetting, putSetting } from "../../database/repositories/settingRepository";
import { adjustPriceCents } from "../../domain/library/priceAdjustment";
import { MAX_AMOUNT_CENTS } from "../../domain/limits";
import { formatMoney } from "../../utils/money";
import { RuleError } from "../../utils/RuleError";

const LAST_PERCENT_KEY = "lastPriceAdjustmentPercent";

/** Returns the last adjustment's percent while any of it can still be undone, otherwise null. */
export async function findUndoablePercent(handle) {
  return (await hasPriceUndoPoint(handle)) ? getSetting(handle, LAST_PERCENT_KEY) : null;
}

export function getAdjustmentSummary(context) {
  return context.database.runQuery(async (handle) => ({
    pricedCount: await countPricedLibraryItems(handle),
    undoablePercent: await findUndoablePercent(handle),
  }));
}

export function listAdjustmentExamples(context) {
  return context.database.runQuery(findPricedItemPerSection);
}

/** `percent` is a signed decimal string. The prices before it replace any earlier undo point. */
export function adjustLibraryPrices(context, { percent }) {
  return context.database.runTransaction(async (handle) => {
    const prices = (await findLibraryPrices(handle)).map(({ id, priceCents }) => ({
      id,
      priceCents: adjustPriceCents(priceCents, percent),
    }));
    if (prices.some(({ priceCents }) => priceCents > MAX_AMOUNT_CENTS)) {
      throw new RuleError(`percent ${percent} takes a price above ${MAX_AMOUNT_CENTS} cents`, {
        userMessage: `That would take a price above ${formatMoney(MAX_AMOUNT_CENTS)}. No prices were changed.`,
      });
    }
    await replaceLibraryPrices(handle, prices);
    await putSetting(handle, LAST_PERCENT_KEY, percent);
  });
}

export function undoPriceAdjustment(context) {
  return context.database.runTransaction(restorePreviousPrices);
}

export function keepPriceAdjustment(context) {
  return context.database.runTransaction(clearPriceUndoPoint);
}
