import { defineTable } from "../defineTable";

export const contractsTable = defineTable("contracts", {
  booleanColumns: ["isActive"],
  jsonColumns: ["lineItems", "taxes", "schedule", "pausedMonths", "waivedMonths"],
});
export const visitsTable = defineTable("visits", { booleanColumns: ["isBilled"], jsonColumns: ["lineItems"] });
