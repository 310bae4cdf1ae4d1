import { defineTable } from "../defineTable";

export const libraryItemsTable = defineTable("libraryItems");
export const seededTradesTable = defineTable("seededTrades");
export const jobTemplatesTable = defineTable("jobTemplates", { jsonColumns: ["lines"] });
