import { defineTable } from "./defineTable";

export const filesTable = defineTable("files");
export const snapshotsTable = defineTable("snapshots", { jsonColumns: ["content"] });
export const snapshotFilesTable = defineTable("snapshotFiles");

export const businessProfileTable = defineTable("businessProfile", {
  jsonColumns: ["taxes", "materialDefaults", "trades"],
});
export const customersTable = defineTable("customers", { booleanColumns: ["isArchived"] });

export const libraryItemsTable = defineTable("libraryItems");
export const seededTradesTable = defineTable("seededTrades");
export const jobTemplatesTable = defineTable("jobTemplates", { jsonColumns: ["lines"] });

export const measurementSetsTable = defineTable("measurementSets");
export const measurementsTable = defineTable("measurements", { jsonColumns: ["outline"] });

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

export const photosTable = defineTable("photos", { jsonColumns: ["drawing"] });

export const contractsTable = defineTable("contracts", {
  booleanColumns: ["isActive"],
  jsonColumns: ["lineItems", "taxes", "schedule", "pausedMonths", "waivedMonths"],
});
export const visitsTable = defineTable("visits", { booleanColumns: ["isBilled"], jsonColumns: ["lineItems"] });

export const invoicesTable = defineTable("invoices", { booleanColumns: ["isAutomatic"], jsonColumns: ["taxAmounts"] });
export const paymentsTable = defineTable("payments");
