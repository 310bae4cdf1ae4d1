import { countRecords, getStorageUsage } from "../../database/repositories/backupRepository";
import { findBusinessProfile } from "../../database/repositories/businessProfileRepository";
import { getSetting, putSetting } from "../../database/repositories/settingRepository";
import { BACKUP_DAY_COUNT } from "../../domain/reminders/reminderKinds";
import { countDaysBetween, formatDate, toDateString } from "../../utils/dates";
import { getCurrentDate } from "../clock";

export const LAST_BACKUP_KEY = "lastBackupAt";

/** `lastBackupAt` and `ageDays` are null when there has been no backup. */
export function getBackupStatus(context) {
  return context.database.runQuery(async (handle) => {
    const lastBackupAt = await getSetting(handle, LAST_BACKUP_KEY);
    if (!lastBackupAt) return { lastBackupAt, ageDays: null, isOverdue: true, description: "Not backed up yet" };

    const date = toDateString(lastBackupAt);
    const ageDays = Math.max(0, countDaysBetween(date, getCurrentDate(context)));
    const { currency } = await findBusinessProfile(handle);
    const description = `Last backup: ${formatDate(date, currency)}`;
    return { lastBackupAt, ageDays, isOverdue: ageDays >= BACKUP_DAY_COUNT, description };
  });
}

/** Returns `{ businessName, currency, counts, byteCount }`, or null before Setup. */
export async function loadDataSummary(handle) {
  const profile = await findBusinessProfile(handle);
  if (!profile) return null;
  const { databaseByteCount, fileByteCount } = await getStorageUsage(handle);
  return {
    businessName: profile.name,
    currency: profile.currency,
    counts: await countRecords(handle),
    byteCount: databaseByteCount + fileByteCount,
  };
}

export function getDataSummary({ database }) {
  return database.runQuery(loadDataSummary);
}

/** Call this only once the copy is verified, or the owner has confirmed that it was saved. */
export function recordBackup({ database }, { backup }) {
  return database.runTransaction((handle) => putSetting(handle, LAST_BACKUP_KEY, backup.createdAt));
}
