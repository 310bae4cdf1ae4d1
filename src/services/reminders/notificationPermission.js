import { listReminders } from "./reminders";

export function getNotificationPermission({ device }) {
  return device.notifications.getPermission();
}

export async function requestNotificationPermission({ device, database }) {
  await device.notifications.requestPermission();
  // The schedule and the banners depend on the permission, and both are derived again by database listeners.
  database.notifyListeners();
}

/** Shows the system prompt if it has never been answered and there is a reminder to deliver. */
export async function requestNotificationPermissionIfUseful(context) {
  const { status } = await getNotificationPermission(context);
  if (status !== "undetermined" || (await listReminders(context)).length === 0) return;
  await requestNotificationPermission(context);
}
