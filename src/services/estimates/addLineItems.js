import { lineItemsTable, optionGroupsTable } from "../../database/tables";
import { LINE_ITEM_DEFAULTS } from "../../domain/lineItems/lineItem";
import { editEstimate } from "./editEstimate";

export function getNextSortIndex(rows) {
  return rows.reduce((nextIndex, row) => Math.max(nextIndex, row.sortIndex + 1), 0);
}

/** Returns the id of the new option group. */
export async function insertOptionGroup(handle, context, record, { name, isAccepted = true }) {
  const id = context.device.ids.createId();
  const sortIndex = getNextSortIndex(record.optionGroups);
  await optionGroupsTable.insert(handle, { id, estimateId: record.estimate.id, name, isAccepted, sortIndex });
  return id;
}

/**
 * Appends lines inside `editEstimate` and returns their ids. A line needs `section` and `description`. A string
 * `optionGroupName` makes the lines one new option.
 */
export async function insertLineItems(handle, context, record, { lineItems, optionGroupName = null }) {
  const groupFields =
    optionGroupName === null
      ? {}
      : { optionGroupId: await insertOptionGroup(handle, context, record, { name: optionGroupName }) };
  const firstSortIndex = getNextSortIndex(record.lineItems);
  const rows = lineItems.map((lineItem, index) => ({
    ...LINE_ITEM_DEFAULTS,
    ...lineItem,
    ...groupFields,
    id: context.device.ids.createId(),
    estimateId: record.estimate.id,
    sortIndex: firstSortIndex + index,
  }));
  await lineItemsTable.insertMany(handle, rows);
  return rows.map((row) => row.id);
}

export function addLineItems(context, { estimateId, ...addition }) {
  return editEstimate(context, estimateId, (handle, record) => insertLineItems(handle, context, record, addition));
}
