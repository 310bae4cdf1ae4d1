import { createListenerSet } from "./listenerSet";

const IOS_MAX_PENDING_COUNT = 64;

export function createFakeNotifications({ clock, permissions }) {
  const notificationsById = new Map();
  const tapListeners = createListenerSet();
  let coldStartTapData = null;

  const listPending = () => [...notificationsById.values()].filter(({ fireAt }) => fireAt > clock.now());

  return {
    adapter: {
      getPermission: async () => permissions.getPermission("notifications"),
      requestPermission: async () => permissions.requestPermission("notifications"),
      async schedule(notification) {
        if (!(notification.fireAt instanceof Date && notification.fireAt > clock.now())) {
          throw new Error(`fireAt must be a future Date, received ${notification.fireAt}`);
        }
        if (listPending().filter(({ id }) => id !== notification.id).length >= IOS_MAX_PENDING_COUNT) {
          throw new Error(`iOS keeps at most ${IOS_MAX_PENDING_COUNT} pending notifications`);
        }
        notificationsById.set(notification.id, notification);
      },
      async cancel(id) {
        notificationsById.delete(id);
      },
      listScheduledIds: async () => listPending().map(({ id }) => id),
      subscribeToTaps(listener) {
        if (coldStartTapData) listener(coldStartTapData);
        coldStartTapData = null;
        return tapListeners.subscribe(listener);
      },
    },
    controls: {
      getScheduledNotifications: listPending,
      tapNotification(data) {
        if (tapListeners.getCount() === 0) coldStartTapData = data;
        tapListeners.emit(data);
      },
    },
  };
}
