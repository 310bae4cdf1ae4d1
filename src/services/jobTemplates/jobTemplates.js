import { findJobTemplates } from "../../database/repositories/jobTemplateRepository";
import { findEquivalentLibraryItem, findLibraryItemsByIds } from "../../database/repositories/libraryRepository";
import { jobTemplatesTable } from "../../database/tables";
import { createLineForItem } from "../../domain/jobTemplates/quantityMethods";
import { removePrices } from "../../domain/jobTemplates/templateLines";
import { loadEstimate } from "../estimates/getEstimateRecord";
import { getLibraryItem } from "../library/libraryItems";

// The owner's templates are listed before the seeded ones, whose indexes start at 0.
const OWN_TEMPLATE_SORT_INDEX = -1;

/** Finds the library's item, or null, for each of `items`: by id, then by name. One in another unit does not count. */
export async function findCurrentLibraryItems(handle, items) {
  const itemIds = items.map(({ id }) => id);
  const itemsById = new Map((await findLibraryItemsByIds(handle, itemIds)).map((item) => [item.id, item]));
  const currentItems = [];
  for (const item of items) {
    const itemWithId = itemsById.get(item.id);
    currentItems.push(itemWithId?.unit === item.unit ? itemWithId : await findEquivalentLibraryItem(handle, item));
  }
  return currentItems;
}

export function listJobTemplates(context, { unitSystem }) {
  return context.database.runQuery((handle) => findJobTemplates(handle, unitSystem));
}

/** Lists the templates that have lines and are in the estimate's unit system. */
export function listTemplatesForEstimate(context, { estimateId }) {
  return context.database.runQuery(async (handle) => {
    const { unitSystem } = await loadEstimate(handle, estimateId);
    return (await findJobTemplates(handle, unitSystem)).filter((template) => template.lines.length > 0);
  });
}

/** Returns the template with the library's current names and prices on its lines, or null. */
export function getJobTemplate(context, { jobTemplateId }) {
  return context.database.runQuery(async (handle) => {
    const template = await jobTemplatesTable.findById(handle, jobTemplateId);
    if (!template) return null;
    const savedItems = template.lines.map(({ libraryItem }) => libraryItem);
    const currentItems = await findCurrentLibraryItems(handle, savedItems);
    const lines = template.lines.map((line, index) => ({
      ...line,
      libraryItem: currentItems[index] ?? line.libraryItem,
    }));
    return { ...template, lines };
  });
}

/**
 * Returns `{ template, line }` for the line at `lineIndex` or a new line, with `libraryItemId` as its item if given.
 */
export async function getTemplateLineDraft(context, { jobTemplateId, lineIndex, libraryItemId }) {
  const template = await getJobTemplate(context, { jobTemplateId });
  const storedLine = template?.lines[lineIndex];
  const libraryItem = libraryItemId ? await getLibraryItem(context, { libraryItemId }) : storedLine?.libraryItem;
  if (!template || !libraryItem) return null;
  return { template, line: createLineForItem(libraryItem, storedLine, template.unitSystem) };
}

/** Inserts the template, or updates the one with that `id`. Returns the id. */
export async function storeJobTemplate(handle, context, { id = context.device.ids.createId(), lines, ...fields }) {
  const template = { ...fields, lines: lines.map(removePrices) };
  if (await jobTemplatesTable.findById(handle, id)) await jobTemplatesTable.update(handle, id, template);
  else await jobTemplatesTable.insert(handle, { sortIndex: OWN_TEMPLATE_SORT_INDEX, ...template, id });
  return id;
}

export function saveJobTemplate(context, template) {
  return context.database.runTransaction((handle) => storeJobTemplate(handle, context, template));
}

/** It runs for each typed key, so the screen reloads only when typing pauses. */
export function renameJobTemplate(context, { jobTemplateId, name }) {
  const saveName = (handle) => jobTemplatesTable.update(handle, jobTemplateId, { name });
  return context.database.runTransaction(saveName, { notification: "debounced" });
}

export function deleteJobTemplate(context, { jobTemplateId }) {
  return context.database.runTransaction((handle) => jobTemplatesTable.remove(handle, jobTemplateId));
}
