import { extraFeesTable, lineItemsTable, optionGroupsTable } from "../tables";

const BY_ESTIMATE = "WHERE estimateId = ? ORDER BY sortIndex, rowid";

async function findContent(handle, estimateId, lineItemColumns) {
  const lineItems = await handle.getAll(`SELECT ${lineItemColumns} FROM lineItems ${BY_ESTIMATE}`, [estimateId]);
  return {
    lineItems: lineItems.map(lineItemsTable.parseRow),
    optionGroups: await optionGroupsTable.findAll(handle, BY_ESTIMATE, [estimateId]),
    extraFees: await extraFeesTable.findAll(handle, BY_ESTIMATE, [estimateId]),
  };
}

/** Returns the `{ lineItems, optionGroups, extraFees }` of an estimate. */
export function findPricedContent(handle, estimateId) {
  return findContent(handle, estimateId, "*");
}

/** Like `findPricedContent`, with only the columns of a line that its estimate's totals depend on. */
export function findTotalsContent(handle, estimateId) {
  return findContent(handle, estimateId, "quantity, unitPriceCents, costClass, isTaxExempt, optionGroupId");
}

export async function deleteEmptyOptionGroups(handle, estimateId) {
  await handle.run(
    `DELETE FROM optionGroups WHERE estimateId = ?
       AND NOT EXISTS (SELECT 1 FROM lineItems WHERE optionGroupId = optionGroups.id)
       AND NOT EXISTS (SELECT 1 FROM extraFees WHERE optionGroupId = optionGroups.id)`,
    [estimateId],
  );
}
