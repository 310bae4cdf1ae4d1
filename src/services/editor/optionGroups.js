import { estimatesTable, optionGroupsTable } from "../../database/tables";
import { getOptionName, listOptionMembers } from "../../domain/lineItems/options";
import { insertOptionGroup } from "../estimates/addLineItems";
import { editEstimate } from "../estimates/editEstimate";
import { getEstimateRow } from "./getEstimateRow";

function listMemberIds(record, optionGroupId) {
  const { lineItems, extraFees } = listOptionMembers(record, optionGroupId);
  return [...lineItems, ...extraFees].map(({ id }) => id);
}

/** When the only member of the discount's option stops being optional, the discount stays and always applies. */
async function releaseDiscount(handle, record, memberId) {
  const { id, discountOptionGroupId } = record.estimate;
  if (discountOptionGroupId === null) return;
  const isOnlyMember = listMemberIds(record, discountOptionGroupId).every((otherId) => otherId === memberId);
  if (isOnlyMember) await estimatesTable.update(handle, id, { discountOptionGroupId: null });
}

/** Only an option of one line or fee can go without a name. `memberId` is the row that is joining or staying. */
function chooseOptionName(record, optionGroup, name, memberId) {
  const hasSeveralMembers = listMemberIds(record, optionGroup.id).some((id) => id !== memberId);
  return name === "" && hasSeveralMembers ? getOptionName(record, optionGroup) : name;
}

/** Creates or updates the option `{ id, name, isAccepted }` of a line or fee, and returns its id. Null gives null. */
export async function saveMemberOption(handle, context, record, { option, memberId }) {
  if (option === null) {
    await releaseDiscount(handle, record, memberId);
    return null;
  }
  if (option.id === null) return insertOptionGroup(handle, context, record, option);
  const optionGroup = getEstimateRow(record.optionGroups, option.id);
  const name = chooseOptionName(record, optionGroup, option.name, memberId);
  await optionGroupsTable.update(handle, option.id, { name, isAccepted: option.isAccepted });
  return option.id;
}

export function renameOption(context, { estimateId, optionGroupId, name }) {
  return editEstimate(context, estimateId, (handle, record) =>
    optionGroupsTable.update(handle, getEstimateRow(record.optionGroups, optionGroupId).id, { name }),
  );
}

/** Makes the lines and fees of an option part of the job. A discount that went with it then always applies. */
export function makeOptionRequired(context, { estimateId, optionGroupId }) {
  return editEstimate(context, estimateId, async (handle, record) => {
    await optionGroupsTable.remove(handle, getEstimateRow(record.optionGroups, optionGroupId).id);
    if (record.estimate.discountOptionGroupId === optionGroupId) {
      await estimatesTable.update(handle, estimateId, { discountOptionGroupId: null });
    }
  });
}
