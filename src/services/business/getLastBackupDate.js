import { getSetting } from "../../database/repositories/settingRepository";
import { toDateString } from "../../utils/dates";

/** Returns null before the first backup. */
export async function getLastBackupDate({ database }) {
  const timestamp = await database.runQuery((handle) => getSetting(handle, "lastBackupAt"));
  return timestamp && toDateString(new Date(timestamp));
}
