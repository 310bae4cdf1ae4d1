import { defineTable } from "../defineTable";

export const estimatesTable = defineTable("estimates", {
  booleanColumns: ["isScopeEdited"],
  jsonColumns: ["taxes", "discount", "fuel", "deposit"],
});
export const optionGroupsTable = defineTable("optionGroups", { booleanColumns: ["isAccepted"] });
export const lineItemsTable = defineTable("lineItems", {
  booleanColumns: ["isTaxExempt"],
  jsonColumns: ["quantityRule"],
});
export const extraFeesTable = defineTable("extraFees");
