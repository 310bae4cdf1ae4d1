import { setHours } from "date-fns/setHours";

import { addDaysToDate, countDaysBetween, parseDateString, toDateString } from "../../utils/dates";
import { BACKUP_DAY_COUNT } from "./reminderKinds";

const NOTIFICATION_HOUR = 9;
// iOS keeps at most 64 pending notifications.
const MAX_NOTIFICATION_COUNT = 60;
// Repeats are scheduled in advance so that they fire while the app stays closed.
const BACKUP_REPEAT_COUNT = 8;

function listBackupRepeats(reminder, now) {
  const overdueDayCount = Math.max(0, countDaysBetween(reminder.dueDate, toDateString(now)));
  const firstIndex = Math.ceil(overdueDayCount / BACKUP_DAY_COUNT);
  return Array.from({ length: BACKUP_REPEAT_COUNT }, (_, index) => ({
    ...reminder,
    id: `${reminder.id}:${index}`,
    dueDate: addDaysToDate(reminder.dueDate, (firstIndex + index) * BACKUP_DAY_COUNT),
  }));
}

function toNotification({ id, kind, estimateId, dueDate, title, body }) {
  return { id, title, body, fireAt: setHours(parseDateString(dueDate), NOTIFICATION_HOUR), data: { kind, estimateId } };
}

/** Returns the soonest notifications after `now`, in the shape that `device.notifications.schedule` takes. */
export function planNotifications(reminders, now) {
  return reminders
    .flatMap((reminder) => (reminder.kind === "backup" ? listBackupRepeats(reminder, now) : [reminder]))
    .map(toNotification)
    .filter((notification) => notification.fireAt > now)
    .sort((first, second) => first.fireAt - second.fireAt)
    .slice(0, MAX_NOTIFICATION_COUNT);
}
