import { extraFeesTable } from "../../database/tables";
import { getNextSortIndex } from "../estimates/addLineItems";
import { editEstimate } from "../estimates/editEstimate";
import { getEstimateRow } from "./getEstimateRow";
import { saveMemberOption } from "./optionGroups";

/** Adds a fee, or with `extraFeeId` changes one, and returns its id. `option` is as for `saveLineItem`. */
export function saveExtraFee(context, { estimateId, extraFeeId, fields, option = null }) {
  return editEstimate(context, estimateId, async (handle, record) => {
    const optionGroupId = await saveMemberOption(handle, context, record, { option, memberId: extraFeeId });
    if (extraFeeId) {
      const { id } = getEstimateRow(record.extraFees, extraFeeId);
      await extraFeesTable.update(handle, id, { ...fields, optionGroupId });
      return id;
    }
    const id = context.device.ids.createId();
    const sortIndex = getNextSortIndex(record.extraFees);
    await extraFeesTable.insert(handle, { ...fields, id, estimateId, optionGroupId, sortIndex });
    return id;
  });
}
