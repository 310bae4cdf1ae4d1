import { findJobTemplates } from "../../database/repositories/jobTemplateRepository";
import { upsertLibraryItems } from "../../database/repositories/libraryRepository";
import { estimatesTable } from "../../database/tables";
import { buildTemplateLineItem } from "../../domain/jobTemplates/templateLines";
import { RuleError } from "../../utils/RuleError";
import { insertLineItems } from "../estimates/addLineItems";
import { editEstimate } from "../estimates/editEstimate";
import { findCurrentLibraryItems } from "./jobTemplates";

const TITLE_SEPARATOR = " + ";

/** Stores a price that the library lacks, adding the item again if it was deleted. Returns the library's item. */
async function saveMissingPrice(handle, context, item) {
  const [storedItem] = await findCurrentLibraryItems(handle, [item]);
  if (item.priceCents === null || (storedItem && storedItem.priceCents !== null)) return storedItem ?? item;

  const pricedItem = { ...(storedItem ?? { ...item, id: context.device.ids.createId() }), priceCents: item.priceCents };
  await upsertLibraryItems(handle, [pricedItem]);
  return pricedItem;
}

/** The first work names an untitled estimate. Required work extends a title that so far only names templates. */
async function getJobTitle(handle, { estimate, lineItems }, { name, isOptional }) {
  if (estimate.title === "") return lineItems.length === 0 ? name : "";
  const titleParts = estimate.title.split(TITLE_SEPARATOR);
  if (isOptional || titleParts.includes(name)) return estimate.title;
  const templateNames = (await findJobTemplates(handle, estimate.unitSystem)).map((template) => template.name);
  const isGenerated = titleParts.every((part) => templateNames.includes(part));
  return isGenerated ? [...titleParts, name].join(TITLE_SEPARATOR) : estimate.title;
}

/**
 * Adds a template's `lines`, as previewed, for the chosen measurements. A line that is excluded, or whose quantity is
 * zero, is left out, but its price is still saved.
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
    await estimatesTable.update(handle, estimateId, { title: await getJobTitle(handle, record, { name, isOptional }) });
    return insertLineItems(handle, context, record, { lineItems, optionGroupName: isOptional ? name : null });
  });
}
