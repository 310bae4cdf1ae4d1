import { ReminderSettingsScreen } from "../../screens/reminders/ReminderSettingsScreen";
import { ReminderSync } from "../../screens/reminders/ReminderSync";

export const reminderRoutes = {
  screens: [{ name: "ReminderSettings", getComponent: () => ReminderSettingsScreen }],
  Listener: ReminderSync,
};
