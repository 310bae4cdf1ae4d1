import { Badge, CardList } from "../../components";
import { getBackupStatus } from "../../services/backup/backupStatus";
import { useServiceQuery } from "../../state/useServiceQuery";
import { LinkRow } from "./LinkRow";

export function DataLinks() {
  const { data: backupStatus } = useServiceQuery(getBackupStatus);

  return (
    <CardList>
      <LinkRow
        routeName="ReminderSettings"
        title="Reminders"
        subtitle="Quiet quotes, expiry and backup"
        icon="notifications-outline"
        iconColor="amber"
      />
      <LinkRow
        routeName="Backup"
        title="Backup"
        subtitle={backupStatus?.description}
        right={backupStatus?.isOverdue ? <Badge label="Due" tone="amber" /> : null}
        icon="archive-outline"
      />
      <LinkRow routeName="Restore" title="Restore" subtitle="Bring back a saved backup" icon="refresh-outline" />
    </CardList>
  );
}
