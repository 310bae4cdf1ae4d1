import { defineTable } from "../defineTable";

export const measurementSetsTable = defineTable("measurementSets");
export const measurementsTable = defineTable("measurements", { jsonColumns: ["outline"] });
