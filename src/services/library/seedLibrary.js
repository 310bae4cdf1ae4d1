import { BUSINESS_PROFILE_ID, findBusinessProfile } from "../../database/repositories/businessProfileRepository";
import {
  findLibraryItemsByIds,
  deleteUnpricedLibraryItems,
  upsertLibraryItems,
} from "../../database/repositories/libraryRepository";
import { businessProfileTable, jobTemplatesTable, seededTradesTable } from "../../database/tables";
import { listSeedTemplates } from "../../domain/jobTemplates/seedTemplates";
import { listSeedItems } from "../../domain/library/seeds/seedItems";

/** After a change of units, the seeded items that the owner never touched would only double the list. */
async function removeUnusedSeedItems(handle, trade, previousUnitSystem, keptIds) {
  const namesById = new Map(listSeedItems(trade, previousUnitSystem).map((item) => [item.id, item.name]));
  const storedItems = await findLibraryItemsByIds(handle, [...namesById.keys()]);
  const unusedItems = storedItems.filter((item) => !keptIds.includes(item.id) && item.name === namesById.get(item.id));
  await deleteUnpricedLibraryItems(
    handle,
    unusedItems.map((item) => item.id),
  );
}

async function seedTrade(handle, trade, unitSystem) {
  const seededTrade = await seededTradesTable.findById(handle, trade);
  if (seededTrade?.unitSystem === unitSystem) return;

  const seedItems = listSeedItems(trade, unitSystem);
  const seedIds = seedItems.map((item) => item.id);
  if (seededTrade) {
    await removeUnusedSeedItems(handle, trade, seededTrade.unitSystem, seedIds);
    await seededTradesTable.update(handle, trade, { unitSystem });
  } else {
    await seededTradesTable.insert(handle, { id: trade, unitSystem });
  }

  const storedIds = new Set((await findLibraryItemsByIds(handle, seedIds)).map((item) => item.id));
  await upsertLibraryItems(
    handle,
    seedItems.filter((item) => !storedIds.has(item.id)),
  );
  for (const template of listSeedTemplates(trade, unitSystem)) {
    if (!(await jobTemplatesTable.findById(handle, template.id))) await jobTemplatesTable.insert(handle, template);
  }
}

export async function findSeededTrades(handle) {
  return (await seededTradesTable.findAll(handle)).map((seededTrade) => seededTrade.id);
}

/**
 * Adds the unpriced items and the job templates of `trades`, and brings the trades added earlier to `unitSystem`.
 * It never changes a stored item, and a trade already seeded in `unitSystem` is skipped.
 */
export async function seedLibrary(handle, { trades = [], unitSystem }) {
  for (const trade of new Set([...(await findSeededTrades(handle)), ...trades])) {
    await seedTrade(handle, trade, unitSystem);
  }
}

export function addTrades(context, { trades }) {
  return context.database.runTransaction(async (handle) => {
    const { unitSystem } = await findBusinessProfile(handle);
    await seedLibrary(handle, { trades, unitSystem });
    await businessProfileTable.update(handle, BUSINESS_PROFILE_ID, { trades: await findSeededTrades(handle) });
  });
}
