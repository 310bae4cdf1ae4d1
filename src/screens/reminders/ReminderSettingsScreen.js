import { CardList, Notice, QueryView, Screen, SwitchRow, Text } from "../../components";
import { BACKUP_DAY_COUNT, EXPIRING_DAY_COUNT, QUIET_DAY_COUNT } from "../../domain/reminders/reminderKinds";
import {
  getNotificationPermission,
  requestNotificationPermission,
} from "../../services/reminders/notificationPermission";
import { getReminderSwitches, setReminderSwitch } from "../../services/reminders/reminders";
import { useDevice } from "../../state/DeviceProvider";
import { useServiceRunner } from "../../state/ServiceProvider";
import { useServiceQuery } from "../../state/useServiceQuery";

const SWITCHES = [
  {
    kind: "quiet",
    icon: "chatbubble-ellipses-outline",
    iconColor: "blue",
    title: "Quiet quote",
    subtitle: `A sent estimate has had no activity for ${QUIET_DAY_COUNT} days`,
  },
  {
    kind: "expiring",
    icon: "hourglass-outline",
    iconColor: "amber",
    title: "Expiring quote",
    subtitle: `${EXPIRING_DAY_COUNT} days before its valid-until date`,
  },
  {
    kind: "backup",
    icon: "archive-outline",
    iconColor: "green",
    title: "Weekly backup",
    subtitle: `There has been no backup for ${BACKUP_DAY_COUNT} days`,
  },
];

function PermissionNotice() {
  const { links } = useDevice();
  const runService = useServiceRunner();
  const { data: permission } = useServiceQuery(getNotificationPermission);
  if (!permission || permission.status === "granted") return null;

  const action = permission.canAskAgain
    ? { title: "Allow notifications", onPress: () => runService(requestNotificationPermission) }
    : { title: "Open Settings", onPress: () => links.openSettings() };
  if (permission.status === "undetermined") {
    return (
      <Notice
        icon="notifications"
        message="Allow notifications to be reminded while Spadework is closed."
        action={action}
      />
    );
  }
  return (
    <Notice
      tone="amber"
      icon="notifications-off"
      title="Notifications are off"
      message="Reminders appear at the top of your Estimates list instead."
      action={action}
    />
  );
}

export function ReminderSettingsScreen() {
  const runService = useServiceRunner();
  const query = useServiceQuery(getReminderSwitches);
  return (
    <Screen title="Reminders">
      <PermissionNotice />
      <QueryView query={query}>
        {(switches) => (
          <CardList>
            {SWITCHES.map(({ kind, ...rowProps }) => (
              <SwitchRow
                key={kind}
                {...rowProps}
                value={switches[kind]}
                onChange={(isEnabled) => runService(setReminderSwitch, { kind, isEnabled })}
              />
            ))}
          </CardList>
        )}
      </QueryView>
      <Text variant="caption" align="center">
        Reminders arrive at 9 in the morning and need no signal. Spadework sends you nothing else.
      </Text>
    </Screen>
  );
}
