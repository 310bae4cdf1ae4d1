import { buildReminders } from "../../domain/reminders/buildReminders";
import { planNotifications } from "../../domain/reminders/planNotifications";
import { getCurrentDate } from "../clock";
import { getReminderInputs } from "./reminders";

/** Cancels the pending notifications that are not `planned`, and schedules those that `previous` did not hold. */
async function applyPlan(notifications, planned, previous) {
  const plannedIds = new Set(planned.map(({ id }) => id));
  for (const id of await notifications.listScheduledIds()) if (!plannedIds.has(id)) await notifications.cancel(id);

  const previousKeys = new Set(previous.map((notification) => JSON.stringify(notification)));
  for (const notification of planned) {
    if (!previousKeys.has(JSON.stringify(notification))) await notifications.schedule(notification);
  }
}

const INITIAL_STATE = { inputKey: null, planned: [] };

/** Makes the system's pending notifications match the records, and returns the state for the next call. */
async function syncNotifications(context, state) {
  const { notifications, clock } = context.device;
  const { status } = await notifications.getPermission();
  const inputs = await getReminderInputs(context);
  // Most commits, such as each saved edit of a draft, change no input.
  const inputKey = JSON.stringify([status, getCurrentDate(context), inputs]);
  if (inputKey === state.inputKey) return state;

  const planned = status === "granted" ? planNotifications(buildReminders(inputs), clock.now()) : [];
  await applyPlan(notifications, planned, state.planned);
  return { inputKey, planned };
}

/**
 * Syncs the notifications now, after each commit, and on each change of app state. Requests made during a run are
 * merged into one further run. Returns `{ stop, waitUntilIdle }`.
 */
export function startNotificationSync(context) {
  let lastRun = Promise.resolve(INITIAL_STATE);
  let isQueued = false;

  function requestSync() {
    if (isQueued) return;
    isQueued = true;
    lastRun = lastRun
      .then((state) => {
        isQueued = false;
        return syncNotifications(context, state);
      })
      // The records are unaffected by a failure, and the next request schedules everything again.
      .catch(() => INITIAL_STATE);
  }

  const unsubscribers = [context.database.subscribe(requestSync), context.device.appState.subscribe(requestSync)];
  requestSync();
  return { stop: () => unsubscribers.forEach((unsubscribe) => unsubscribe()), waitUntilIdle: () => lastRun };
}
