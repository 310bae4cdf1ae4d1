import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

const CHANNEL_ID = "reminders";

const toPermission = ({ status, canAskAgain }) => ({ status, canAskAgain });

async function ensureChannel() {
  if (Platform.OS !== "android") return;
  const channel = { name: "Reminders", importance: Notifications.AndroidImportance.DEFAULT };
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, channel);
}

export const notifications = {
  getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
  async requestPermission() {
    // Android 13 shows the permission prompt only once a channel exists.
    await ensureChannel();
    return toPermission(await Notifications.requestPermissionsAsync());
  },
  async schedule({ id, title, body, fireAt, data }) {
    // Android 12 and earlier grant the permission without a request.
    await ensureChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: fireAt, channelId: CHANNEL_ID },
    });
  },
  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
  async listScheduledIds() {
    return (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier);
  },
  subscribeToTaps(listener) {
    function handleResponse(response) {
      // Otherwise the next subscriber would receive the same tap.
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data);
    }
    const coldStartResponse = Notifications.getLastNotificationResponse();
    if (coldStartResponse) handleResponse(coldStartResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
