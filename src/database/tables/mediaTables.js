import { defineTable } from "../defineTable";

export const photosTable = defineTable("photos", { jsonColumns: ["drawing"] });
