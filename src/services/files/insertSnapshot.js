import { snapshotFilesTable, snapshotsTable } from "../../database/tables";
import { getTimestamp } from "../clock";

/** Stores an immutable copy of each of `contents`, and returns their ids. Each retains `fileIds`; nulls are skipped. */
export async function insertSnapshots(handle, context, { contents, fileIds }) {
  const createdAt = getTimestamp(context);
  const snapshots = contents.map((content) => ({ id: context.device.ids.createId(), content, createdAt }));
  await snapshotsTable.insertMany(handle, snapshots);
  const distinctFileIds = [...new Set(fileIds.filter(Boolean))];
  const references = snapshots.flatMap(({ id }) => distinctFileIds.map((fileId) => ({ snapshotId: id, fileId })));
  await snapshotFilesTable.insertMany(handle, references);
  return snapshots.map(({ id }) => id);
}

export async function insertSnapshot(handle, context, { content, fileIds }) {
  const [snapshotId] = await insertSnapshots(handle, context, { contents: [content], fileIds });
  return snapshotId;
}
