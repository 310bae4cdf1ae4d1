import { defineTable } from "../defineTable";

export const libraryItemsTable = defineTable("libraryItems");
