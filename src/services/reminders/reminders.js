import { findFirstCustomerTimestamp, findValidSentEstimates } from "../../database/repositories/reminderRepository";
import { getSetting, putSetting } from "../../database/repositories/settingRepository";
import { buildReminders } from "../../domain/reminders/buildReminders";
import { BACKUP_DAY_COUNT, DEFAULT_REMINDER_SWITCHES } from "../../domain/reminders/reminderKinds";
import { countDaysBetween } from "../../utils/dates";
import { LAST_BACKUP_KEY } from "../backup/backupStatus";
import { getCurrentDate } from "../clock";

const SWITCHES_KEY = "reminderSwitches";
const DISMISSALS_KEY = "reminderDismissalDates";

const loadSwitches = (handle) => getSetting(handle, SWITCHES_KEY, DEFAULT_REMINDER_SWITCHES);

export function getReminderSwitches({ database }) {
  return database.runQuery(loadSwitches);
}

export function setReminderSwitch({ database }, { kind, isEnabled }) {
  return database.runTransaction(async (handle) =>
    putSetting(handle, SWITCHES_KEY, { ...(await loadSwitches(handle)), [kind]: isEnabled }),
  );
}

/** Returns the argument of `buildReminders`. Reminders are derived from the records; none is stored. */
export function getReminderInputs(context) {
  return context.database.runQuery(async (handle) => ({
    sentEstimates: await findValidSentEstimates(handle, getCurrentDate(context)),
    lastBackupAt: await getSetting(handle, LAST_BACKUP_KEY),
    firstCustomerAt: await findFirstCustomerTimestamp(handle),
    switches: await loadSwitches(handle),
  }));
}

export async function listReminders(context) {
  return buildReminders(await getReminderInputs(context));
}

/** A dismissal holds until the reminder gets a later due date; that of a backup reminder holds for a week. */
function isDismissed(reminder, dismissalDate, currentDate) {
  if (dismissalDate === undefined || dismissalDate < reminder.dueDate) return false;
  return reminder.kind !== "backup" || countDaysBetween(dismissalDate, currentDate) < BACKUP_DAY_COUNT;
}

/** Returns the due reminders to show in the app, latest first. There are none unless notifications are denied. */
export async function listReminderBanners(context) {
  const { status } = await context.device.notifications.getPermission();
  if (status !== "denied") return [];
  const currentDate = getCurrentDate(context);
  const dismissalDates = await context.database.runQuery((handle) => getSetting(handle, DISMISSALS_KEY, {}));
  return (await listReminders(context))
    .filter((reminder) => reminder.dueDate <= currentDate)
    .filter((reminder) => !isDismissed(reminder, dismissalDates[reminder.id], currentDate))
    .reverse();
}

export async function dismissReminderBanner(context, { reminderId }) {
  const currentIds = new Set((await listReminders(context)).map(({ id }) => id));
  await context.database.runTransaction(async (handle) => {
    const dismissalDates = await getSetting(handle, DISMISSALS_KEY, {});
    const currentEntries = Object.entries(dismissalDates).filter(([id]) => currentIds.has(id));
    await putSetting(handle, DISMISSALS_KEY, {
      ...Object.fromEntries(currentEntries),
      [reminderId]: getCurrentDate(context),
    });
  });
}
