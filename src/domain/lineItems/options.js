import { z } from "zod";

import { createTextField } from "../fields";
import { formatFeeName } from "./extraFee";
import { formatLineName } from "./lineItem";

export const NEW_OPTION_ID = "new";
const MAX_OPTION_NAME_LENGTH = 200;

export const optionNameField = createTextField({ maxLength: MAX_OPTION_NAME_LENGTH });

/** The form fields that make a line or a fee optional. */
export const OPTION_SHAPE = {
  isOptional: z.boolean(),
  optionGroupId: z.string(),
  optionName: optionNameField,
  isOptionAccepted: z.boolean(),
};

export function listOptionMembers({ lineItems, extraFees }, optionGroupId) {
  const isMember = (row) => row.optionGroupId === optionGroupId;
  return { lineItems: lineItems.filter(isMember), extraFees: extraFees.filter(isMember) };
}

/** An option without a name goes by its first line or fee. */
export function getOptionName(record, optionGroup) {
  if (optionGroup.name) return optionGroup.name;
  const { lineItems, extraFees } = listOptionMembers(record, optionGroup.id);
  const name =
    lineItems.length > 0 ? formatLineName(lineItems[0]) : formatFeeName(extraFees[0], record.estimate.currency);
  return name.slice(0, MAX_OPTION_NAME_LENGTH);
}

export function toOptionFormValues(optionGroups, optionGroupId) {
  const optionGroup = optionGroups.find(({ id }) => id === optionGroupId);
  return {
    isOptional: optionGroup !== undefined,
    optionGroupId: optionGroup?.id ?? NEW_OPTION_ID,
    optionName: optionGroup?.name ?? "",
    isOptionAccepted: optionGroup?.isAccepted ?? true,
  };
}

/**
 * Splits parsed form values into the `fields` of a line or fee and its `option`, which is null unless it is optional.
 */
export function splitOptionValues({ isOptional, optionGroupId, optionName, isOptionAccepted, ...fields }) {
  const id = optionGroupId === NEW_OPTION_ID ? null : optionGroupId;
  return { fields, option: isOptional ? { id, name: optionName, isAccepted: isOptionAccepted } : null };
}

/** Returns the lines of a record that are required or belong to a ticked option. */
export function listIncludedLineItems({ lineItems, optionGroups }) {
  const isDeclined = (line) => optionGroups.some((group) => group.id === line.optionGroupId && !group.isAccepted);
  return lineItems.filter((line) => !isDeclined(line));
}
