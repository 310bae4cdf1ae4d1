import { estimatesTable, extraFeesTable, lineItemsTable, optionGroupsTable } from "../../database/tables";
import { editEstimate } from "../estimates/editEstimate";

/** Deletes lines and fees. Returns the `deletion` that `restoreEstimateRows` takes. */
export function deleteEstimateRows(context, { estimateId, lineItemIds = [], extraFeeIds = [] }) {
  return editEstimate(context, estimateId, async (handle, record) => {
    const lineItems = record.lineItems.filter(({ id }) => lineItemIds.includes(id));
    const extraFees = record.extraFees.filter(({ id }) => extraFeeIds.includes(id));
    for (const { id } of lineItems) await lineItemsTable.remove(handle, id);
    for (const { id } of extraFees) await extraFeesTable.remove(handle, id);

    const optionGroupIds = [...lineItems, ...extraFees].map((row) => row.optionGroupId);
    const optionGroups = record.optionGroups.filter(({ id }) => optionGroupIds.includes(id));
    const { discount, discountOptionGroupId } = record.estimate;
    return { lineItems, extraFees, optionGroups, discount, discountOptionGroupId };
  });
}

/** Undoes a deletion, with any option and option discount that went when their last line did. */
export function restoreEstimateRows(context, { estimateId, deletion }) {
  return editEstimate(context, estimateId, async (handle, record) => {
    const listMissing = (rows, storedRows) => rows.filter((row) => !storedRows.some(({ id }) => id === row.id));
    const optionGroups = listMissing(deletion.optionGroups, record.optionGroups);
    await optionGroupsTable.insertMany(handle, optionGroups);
    await lineItemsTable.insertMany(handle, listMissing(deletion.lineItems, record.lineItems));
    await extraFeesTable.insertMany(handle, listMissing(deletion.extraFees, record.extraFees));

    const { discount, discountOptionGroupId } = deletion;
    if (record.estimate.discount.mode === "none" && optionGroups.some(({ id }) => id === discountOptionGroupId)) {
      await estimatesTable.update(handle, estimateId, { discount, discountOptionGroupId });
    }
  });
}
