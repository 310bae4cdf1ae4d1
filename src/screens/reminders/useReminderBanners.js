import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";

import { showError } from "../../components";
import { requestNotificationPermissionIfUseful } from "../../services/reminders/notificationPermission";
import { listReminderBanners } from "../../services/reminders/reminders";
import { useServiceRunner } from "../../state/ServiceProvider";
import { useServiceQuery } from "../../state/useServiceQuery";

/**
 * Returns the reminders to show as banners. It also asks for the notification permission when the screen gains focus
 * with a reminder to deliver, so that the prompt never interrupts measuring or a customer's signature.
 */
export function useReminderBanners() {
  const runService = useServiceRunner();
  useFocusEffect(
    useCallback(() => {
      runService(requestNotificationPermissionIfUseful).catch(showError);
    }, [runService]),
  );
  return useServiceQuery(listReminderBanners).data ?? [];
}
