import { upsertLibraryItems } from "../../database/repositories/libraryRepository";
import { estimatesTable } from "../../database/tables/estimateTables";
import { buildTemplateLineItem } from "../../domain/jobTemplates/templateLines";
import { RuleError } from "../../utils/RuleError";
import { insertLineItems } from "../estimates/addLineItems";
import { editEstimate } from "../estimates/editEstimate";
import { findCurrentLibraryItem } from "./jobTemplates";

/** Stores a price that the library lacks, adding the item again if it was deleted. Returns the library's item. */
async function saveMissingPrice(handle, context, item) {
  const storedItem = await findCurrentLibraryItem(handle, item);
  if (item.priceCents === null || (storedItem && storedItem.priceCents !== null)) return storedItem ?? item;

  const pricedItem = { ...(storedItem ?? { ...item, id: context.device.ids.createId() }), priceCents: item.priceCents };
  await upsertLibraryItems(handle, [pricedItem]);
  return pricedItem;
}

/**
 * Adds a template's `lines`, as previewed, for the chosen measurements. A line that is excluded, or whose quantity is
 * zero, is left out, but its price is still saved. The first work on an untitled estimate gives it its title.
 */
export function applyJobTemplate(context, params) {
  const { estimateId, name, lines, measurementIds, excludedIndexes = [], isOptional = false } = params;
  return editEstimate(context, estimateId, async (handle, record) => {
    const lineItems = [];
    for (const [index, line] of lines.entries()) {
      const libraryItem = await saveMissingPrice(handle, context, line.libraryItem);
      const lineItem = buildTemplateLineItem({ ...line, libraryItem }, record, measurementIds);
      if (lineItem && !excludedIndexes.includes(index)) lineItems.push(lineItem);
    }
    if (lineItems.length === 0) {
      throw new RuleError(`measurementIds [${measurementIds}] give no line a quantity`, {
        userMessage: "None of these lines has a quantity yet. Choose a measurement first.",
      });
    }
    if (record.estimate.title === "" && record.lineItems.length === 0) {
      await estimatesTable.update(handle, estimateId, { title: name });
    }
    return insertLineItems(handle, context, record, { lineItems, optionGroupName: isOptional ? name : null });
  });
}
