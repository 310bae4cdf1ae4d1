import { snapshotFilesTable, snapshotsTable } from "../../database/tables";
import { getTimestamp } from "../clock";

/** Stores an immutable copy of `content`, retains the files in `fileIds` (nulls are skipped), and returns its id. */
export async function insertSnapshot(handle, context, { content, fileIds }) {
  const snapshotId = context.device.ids.createId();
  await snapshotsTable.insert(handle, { id: snapshotId, content, createdAt: getTimestamp(context) });
  const references = [...new Set(fileIds.filter(Boolean))].map((fileId) => ({ snapshotId, fileId }));
  await snapshotFilesTable.insertMany(handle, references);
  return snapshotId;
}
