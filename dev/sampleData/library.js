import { findAllLibraryItems, upsertLibraryItems } from "../../src/database/repositories/libraryRepository";
import { createLineItemFromLibraryItem } from "../../src/domain/library/libraryItem";
import { getSeedItem } from "../../src/domain/library/seeds/seedItems";
import { SAMPLE_LIBRARY_PRICES } from "./libraryPrices";

const IMPERIAL_UNITS_PER_METRIC_UNIT = { "m²": 10.76, "m³": 1.31, m: 3.28, kg: 2.2 };

function getSampleItem(key, unitSystem) {
  const item = getSeedItem(key, unitSystem);
  const factor = IMPERIAL_UNITS_PER_METRIC_UNIT[item.unit] ?? 1;
  const [priceCents, costCents] = SAMPLE_LIBRARY_PRICES[key].map((cents) => Math.round(cents * factor));
  return { ...item, priceCents, costCents };
}

export function createSampleLineItem(key, quantity) {
  return createLineItemFromLibraryItem(getSampleItem(key, "imperial"), quantity);
}

/** Gives a price and a cost to every seeded item in the library. */
export function priceSampleLibrary(context) {
  const sampleItems = Object.keys(SAMPLE_LIBRARY_PRICES).flatMap((key) => [
    getSampleItem(key, "imperial"),
    getSampleItem(key, "metric"),
  ]);
  return context.database.runTransaction(async (handle) => {
    const storedIds = new Set((await findAllLibraryItems(handle)).map((item) => item.id));
    await upsertLibraryItems(
      handle,
      sampleItems.filter((item) => storedIds.has(item.id)),
    );
  });
}
