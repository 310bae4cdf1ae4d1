import { planNotifications } from "../../domain/reminders/planNotifications";
import { listReminders } from "./reminders";

/** Makes the system's pending notifications match the records. `scheduledById` caches what was already scheduled. */
async function syncNotifications(context, scheduledById) {
  const { notifications, clock } = context.device;
  const { status } = await notifications.getPermission();
  const planned = status === "granted" ? planNotifications(await listReminders(context), clock.now()) : [];
  const plannedIds = new Set(planned.map(({ id }) => id));
  const pendingIds = new Set(await notifications.listScheduledIds());

  for (const id of pendingIds) if (!plannedIds.has(id)) await notifications.cancel(id);
  for (const notification of planned) {
    const serialized = JSON.stringify(notification);
    if (pendingIds.has(notification.id) && scheduledById.get(notification.id) === serialized) continue;
    await notifications.schedule(notification);
    scheduledById.set(notification.id, serialized);
  }
}

/**
 * Syncs the notifications now, after each commit, and on each change of app state. Requests made during a run are
 * merged into one further run. Returns `{ stop, waitUntilIdle }`.
 */
export function startNotificationSync(context) {
  const scheduledById = new Map();
  let lastRun = Promise.resolve();
  let isQueued = false;

  function requestSync() {
    if (isQueued) return;
    isQueued = true;
    lastRun = lastRun
      .then(() => {
        isQueued = false;
        return syncNotifications(context, scheduledById);
      })
      // The records are unaffected by a failure, and the next request schedules everything again.
      .catch(() => scheduledById.clear());
  }

  const unsubscribers = [context.database.subscribe(requestSync), context.device.appState.subscribe(requestSync)];
  requestSync();
  return { stop: () => unsubscribers.forEach((unsubscribe) => unsubscribe()), waitUntilIdle: () => lastRun };
}
