import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { IconButton, Notice } from "../../components";
import { dismissReminderBanner } from "../../services/reminders/reminders";
import { useServiceRunner } from "../../state/ServiceProvider";
import { sizes, tones } from "../../theme";
import { openReminderSubject } from "./openReminderSubject";

const ICONS = { quiet: "chatbubble-ellipses", expiring: "hourglass", backup: "shield-checkmark" };

/** Shows the first of `reminders`; dismissing it reveals the next. */
export function ReminderBanner({ reminders }) {
  const navigation = useNavigation();
  const runService = useServiceRunner();
  const [reminder] = reminders;
  const counter = reminders.length > 1 ? ` (1 of ${reminders.length})` : "";
  return (
    <View>
      <Notice
        tone="amber"
        icon={ICONS[reminder.kind]}
        title={reminder.title}
        message={reminder.body + counter}
        action={{
          title: reminder.kind === "backup" ? "Back up now" : "Open estimate",
          onPress: () => openReminderSubject(navigation, reminder),
        }}
        style={styles.notice}
      />
      <IconButton
        icon="close"
        variant="plain"
        color={tones.amber.text}
        label="Dismiss reminder"
        onPress={() => runService(dismissReminderBanner, { reminderId: reminder.id })}
        style={styles.dismissButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingRight: sizes.touchTarget },
  dismissButton: { position: "absolute", top: 0, right: 0 },
});
