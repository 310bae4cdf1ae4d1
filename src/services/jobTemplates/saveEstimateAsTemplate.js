import { upsertLibraryItems } from "../../database/repositories/libraryRepository";
import { createTemplateLine } from "../../domain/jobTemplates/templateLines";
import { loadEstimateRecord } from "../estimates/getEstimateRecord";
import { createLibraryCopy } from "../library/lineItemCopies";
import { findCurrentLibraryItem, storeJobTemplate } from "./jobTemplates";

/** A line that was renamed on the estimate, or typed there, becomes a library item of its own. */
async function findOrCreateLibraryItem(handle, context, lineItem) {
  const newItem = createLibraryCopy(context, lineItem);
  const storedItem = await findCurrentLibraryItem(handle, { ...newItem, id: lineItem.libraryItemId });
  if (storedItem?.name === newItem.name) return storedItem;

  const equivalentItem = await findCurrentLibraryItem(handle, newItem);
  if (equivalentItem) return equivalentItem;
  await upsertLibraryItems(handle, [newItem]);
  return newItem;
}

/** Saves the chosen lines of an estimate as a new template, and returns its id. */
export function saveEstimateAsTemplate(context, { estimateId, name, lineItemIds }) {
  return context.database.runTransaction(async (handle) => {
    const { estimate, lineItems } = await loadEstimateRecord(handle, estimateId);
    const lines = [];
    for (const lineItem of lineItems.filter(({ id }) => lineItemIds.includes(id))) {
      lines.push(createTemplateLine(await findOrCreateLibraryItem(handle, context, lineItem), lineItem));
    }
    return storeJobTemplate(handle, context, { name, unitSystem: estimate.unitSystem, lines });
  });
}
