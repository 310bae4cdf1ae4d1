import { optionGroupsTable } from "../../database/tables/estimateTables";
import { editEstimate } from "./editEstimate";

export function setOptionAccepted(context, { estimateId, optionGroupId, isAccepted }) {
  return editEstimate(context, estimateId, (handle) => optionGroupsTable.update(handle, optionGroupId, { isAccepted }));
}
