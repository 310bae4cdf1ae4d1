import { defineTable } from "../defineTable";

export const businessProfileTable = defineTable("businessProfile", {
  jsonColumns: ["taxes", "materialDefaults", "trades"],
});
export const customersTable = defineTable("customers", { booleanColumns: ["isArchived"] });
