import { lineItemsTable } from "../../database/tables";
import { LINE_ITEM_DEFAULTS } from "../../domain/lineItems/lineItem";
import { applyRuleSetting, listLinkedLineItems } from "../../domain/lineItems/ruleSetting";
import { toBig } from "../../utils/decimal";
import { insertLineItems, insertOptionGroup } from "../estimates/addLineItems";
import { editEstimate } from "../estimates/editEstimate";
import { fillMissingLibraryPrices, insertLibraryCopy } from "../library/lineItemCopies";
import { getEstimateRow } from "./getEstimateRow";
import { saveMemberOption } from "./optionGroups";

/** Stores `settingValue` on the lines linked to `lineItem`, and returns `lineItem` recalculated with it. */
async function changeRuleSetting(handle, record, lineItem, settingValue) {
  for (const linkedLine of listLinkedLineItems(lineItem, record)) {
    await lineItemsTable.update(handle, linkedLine.id, applyRuleSetting(linkedLine, settingValue, record));
  }
  return applyRuleSetting(lineItem, settingValue, record);
}

/** A typed quantity, or another unit, no longer follows the measurements. */
function getRuleChanges(storedLine, { quantity, unit }) {
  const isRuleKept = toBig(quantity).eq(storedLine.quantity) && unit === storedLine.unit;
  return isRuleKept ? {} : { quantityRule: null, formulaNote: null };
}

/**
 * Adds a line, or with `lineItemId` changes one, and returns its id. `option` is `{ id, name, isAccepted }`, with a
 * null `id` for a new option, or null for a line that is always included. `settingValue` changes the setting of a
 * calculated line.
 */
export function saveLineItem(context, params) {
  const { estimateId, lineItemId, fields, option = null, settingValue = null, isSavedToLibrary = false } = params;
  return editEstimate(context, estimateId, async (handle, record) => {
    let storedLine = lineItemId ? getEstimateRow(record.lineItems, lineItemId) : null;
    if (settingValue !== null) storedLine = await changeRuleSetting(handle, record, storedLine, settingValue);
    const optionGroupId = await saveMemberOption(handle, context, record, { option, memberId: lineItemId });
    const lineItem = { ...LINE_ITEM_DEFAULTS, ...storedLine, ...fields, optionGroupId };
    if (isSavedToLibrary) lineItem.libraryItemId = await insertLibraryCopy(handle, context, lineItem);
    else await fillMissingLibraryPrices(handle, lineItem);

    if (!storedLine) return (await insertLineItems(handle, context, record, { lineItems: [lineItem] }))[0];
    await lineItemsTable.update(handle, lineItemId, { ...lineItem, ...getRuleChanges(storedLine, lineItem) });
    return lineItemId;
  });
}

export function saveLineItemToLibrary(context, { estimateId, lineItemId }) {
  return editEstimate(context, estimateId, async (handle, record) => {
    const libraryItemId = await insertLibraryCopy(handle, context, getEstimateRow(record.lineItems, lineItemId));
    await lineItemsTable.update(handle, lineItemId, { libraryItemId });
  });
}

/** Puts a copy right below a line and returns its id. The copy of a lone optional line is an option of its own. */
export function duplicateLineItem(context, { estimateId, lineItemId }) {
  return editEstimate(context, estimateId, async (handle, record) => {
    const lineItem = getEstimateRow(record.lineItems, lineItemId);
    const optionGroup = record.optionGroups.find(({ id }) => id === lineItem.optionGroupId);
    const optionGroupId =
      optionGroup?.name === "" ? await insertOptionGroup(handle, context, record, optionGroup) : lineItem.optionGroupId;
    for (const { id, sortIndex } of record.lineItems.filter((line) => line.sortIndex > lineItem.sortIndex)) {
      await lineItemsTable.update(handle, id, { sortIndex: sortIndex + 1 });
    }
    const copy = { ...lineItem, id: context.device.ids.createId(), optionGroupId, sortIndex: lineItem.sortIndex + 1 };
    await lineItemsTable.insert(handle, copy);
    return copy.id;
  });
}

/** Orders the lines in `positions` (`[{ id, section }]`) among themselves. Every other line stays where it is. */
export function reorderLineItems(context, { estimateId, positions }) {
  return editEstimate(context, estimateId, async (handle, record) => {
    const linesById = new Map(record.lineItems.map((line) => [line.id, line]));
    const pendingPositions = positions.filter(({ id }) => linesById.has(id));
    const movedIds = new Set(pendingPositions.map(({ id }) => id));
    for (const [sortIndex, line] of record.lineItems.entries()) {
      const { id, section } = movedIds.has(line.id) ? pendingPositions.shift() : line;
      const storedLine = linesById.get(id);
      const isChanged = storedLine.sortIndex !== sortIndex || storedLine.section !== section;
      if (isChanged) await lineItemsTable.update(handle, id, { section, sortIndex });
    }
  });
}
