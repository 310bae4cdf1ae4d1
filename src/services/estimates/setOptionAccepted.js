import { optionGroupsTable } from "../../database/tables/estimateTables";
import { editEstimate } from "./editEstimate";

export function setOptionAccepted(context, { estimateId, optionGroupId, isAccepted }) {
  const applyTick = (handle) => optionGroupsTable.update(handle, optionGroupId, { isAccepted });
  return editEstimate(context, estimateId, applyTick, { keepsScope: true });
}
