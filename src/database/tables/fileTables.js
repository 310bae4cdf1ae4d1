import { defineTable } from "../defineTable";

export const filesTable = defineTable("files");
export const snapshotsTable = defineTable("snapshots", { jsonColumns: ["content"] });
export const snapshotFilesTable = defineTable("snapshotFiles");
