import { getSeedItem } from "../../src/domain/library/seeds/seedItems";
import { TRADES } from "../../src/domain/library/trades";
import { getLibraryItem, listLibraryItems } from "../../src/services/library/libraryItems";
import { addTrades } from "../../src/services/library/seedLibrary";
import { priceSampleLibrary } from "../sampleData/library";
import { createTestContext } from "./createTestContext";

export async function createLibraryContext({ trades = TRADES, unitSystem = "imperial", isPriced = true } = {}) {
  const context = await createTestContext({ profile: { unitSystem } });
  await addTrades(context, { trades });
  if (isPriced) await priceSampleLibrary(context);
  return context;
}

export function listAllLibraryItems(context, filter = {}) {
  return listLibraryItems(context, { ...filter, limit: 1000 });
}

export function getSeededItem(context, key) {
  return getLibraryItem(context, { libraryItemId: getSeedItem(key, "imperial").id });
}
