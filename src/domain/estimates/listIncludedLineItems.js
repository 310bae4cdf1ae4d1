/** Returns the lines of a record that are required or belong to a ticked option. */
export function listIncludedLineItems({ lineItems, optionGroups }) {
  const isDeclined = (line) => optionGroups.some((group) => group.id === line.optionGroupId && !group.isAccepted);
  return lineItems.filter((line) => !isDeclined(line));
}
