import { CardList } from "../../components";
import { getLastBackupDate } from "../../services/business/getLastBackupDate";
import { useBusinessProfile } from "../../state/useBusinessProfile";
import { useServiceQuery } from "../../state/useServiceQuery";
import { formatDate } from "../../utils/dates";
import { LinkRow } from "./LinkRow";

export function DataLinks() {
  const { currency } = useBusinessProfile();
  const { data: backupDate, isSuccess } = useServiceQuery(getLastBackupDate);
  const backupStatus = backupDate ? `Last saved ${formatDate(backupDate, currency)}` : "Not backed up yet";

  return (
    <CardList>
      <LinkRow
        routeName="ReminderSettings"
        title="Reminders"
        subtitle="Quiet quotes, expiry and backup"
        icon="notifications-outline"
        iconColor="amber"
      />
      <LinkRow routeName="Backup" title="Backup" subtitle={isSuccess ? backupStatus : " "} icon="archive-outline" />
      <LinkRow routeName="Restore" title="Restore" subtitle="Bring back a saved backup" icon="refresh-outline" />
    </CardList>
  );
}
