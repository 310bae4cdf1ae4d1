import { businessProfileTable } from "../tables";

export const BUSINESS_PROFILE_ID = 1;

/** Returns the profile with its `logoPath`, or null before Setup. */
export async function findBusinessProfile(handle) {
  const row = await handle.getFirst(
    `SELECT businessProfile.*, files.relativePath AS logoPath
     FROM businessProfile LEFT JOIN files ON files.id = businessProfile.logoFileId`,
  );
  return row && businessProfileTable.parseRow(row);
}
