import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { startNotificationSync } from "../../services/reminders/notificationSync";
import { useServiceContext } from "../../state/ServiceProvider";
import { openReminderSubject } from "./openReminderSubject";

/** Keeps the scheduled notifications current, and opens the subject of a tapped one. */
export function ReminderSync() {
  const context = useServiceContext();
  // Outside a navigator this is the container's ref, which has `isReady` and the "ready" event.
  const navigation = useNavigation();

  useEffect(() => startNotificationSync(context).stop, [context]);

  useEffect(() => {
    let unsubscribeFromTaps;
    // The tap that launched the app is delivered on subscription, so the navigator must be ready by then.
    function subscribeToTaps() {
      unsubscribeFromTaps ??= context.device.notifications.subscribeToTaps((data) =>
        openReminderSubject(navigation, data),
      );
    }
    if (navigation.isReady()) subscribeToTaps();
    const unsubscribeFromReady = navigation.addListener("ready", subscribeToTaps);
    return () => {
      unsubscribeFromReady();
      unsubscribeFromTaps?.();
    };
  }, [context, navigation]);

  return null;
}
