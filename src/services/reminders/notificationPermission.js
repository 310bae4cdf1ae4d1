import { getSetting, putSetting } from "../../database/repositories/settingRepository";
import { listReminders } from "./reminders";

const HAS_REQUESTED_KEY = "hasRequestedNotifications";

export function getNotificationPermission({ device }) {
  return device.notifications.getPermission();
}

export async function requestNotificationPermission({ device, database }) {
  await device.notifications.requestPermission();
  await database.runTransaction((handle) => putSetting(handle, HAS_REQUESTED_KEY, true));
  // The schedule and the banners depend on the permission, so they are derived again even if no row changed.
  database.notifyListeners();
}

/** Android 13 and later report "denied" with `canAskAgain` both before the first prompt and after one refusal. */
async function isFirstRequest(context) {
  const { status, canAskAgain } = await getNotificationPermission(context);
  if (status !== "denied") return status === "undetermined";
  return canAskAgain && !(await context.database.runQuery((handle) => getSetting(handle, HAS_REQUESTED_KEY, false)));
}

/** Shows the system prompt if it has never been shown and there is a reminder to deliver. */
export async function requestNotificationPermissionIfUseful(context) {
  if ((await isFirstRequest(context)) && (await listReminders(context)).length > 0) {
    await requestNotificationPermission(context);
  }
}
