import { findEquivalentLibraryItem, upsertLibraryItems } from "../../database/repositories/libraryRepository";
import { createTemplateLine } from "../../domain/jobTemplates/templateLines";
import { loadEstimateRecord } from "../estimates/getEstimateRecord";
import { createLibraryCopy } from "../library/lineItemCopies";
import { findCurrentLibraryItems, storeJobTemplate } from "./jobTemplates";

/** A line that was renamed on the estimate, or typed there, becomes a library item of its own. */
async function findOrCreateLibraryItem(handle, newItem, storedItem) {
  if (storedItem?.name === newItem.name) return storedItem;

  const equivalentItem = await findEquivalentLibraryItem(handle, newItem);
  if (equivalentItem) return equivalentItem;
  await upsertLibraryItems(handle, [newItem]);
  return newItem;
}

/** Saves the chosen lines of an estimate as a new template, and returns its id. */
export function saveEstimateAsTemplate(context, { estimateId, name, lineItemIds }) {
  return context.database.runTransaction(async (handle) => {
    const { estimate, lineItems } = await loadEstimateRecord(handle, estimateId);
    const keptLines = lineItems.filter(({ id }) => lineItemIds.includes(id));
    const newItems = keptLines.map((lineItem) => createLibraryCopy(context, lineItem));
    const linkedItems = newItems.map((item, index) => ({ ...item, id: keptLines[index].libraryItemId }));
    const storedItems = await findCurrentLibraryItems(handle, linkedItems);
    const lines = [];
    for (const [index, lineItem] of keptLines.entries()) {
      const libraryItem = await findOrCreateLibraryItem(handle, newItems[index], storedItems[index]);
      lines.push(createTemplateLine(libraryItem, lineItem));
    }
    return storeJobTemplate(handle, context, { name, unitSystem: estimate.unitSystem, lines });
  });
}
