import { subDays } from "date-fns/subDays";

import { findUnreferencedFiles } from "../../database/repositories/fileRepository";
import { filesTable } from "../../database/tables/fileTables";

/**
 * Frees the storage of deleted photos, replaced logos and earlier versions of sketches. A file from the last day is
 * kept, since an open form may be about to reference it.
 */
export async function removeUnusedFiles({ database, device }) {
  const createdBefore = subDays(device.clock.now(), 1).toISOString();
  const unusedFiles = await database.runTransaction(async (handle) => {
    const files = await findUnreferencedFiles(handle, createdBefore);
    for (const { id } of files) await filesTable.remove(handle, id);
    return files;
  });
  for (const { relativePath } of unusedFiles) await device.files.remove(device.files.getDocumentUri(relativePath));
}
