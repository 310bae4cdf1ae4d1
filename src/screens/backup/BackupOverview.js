import { StyleSheet, View } from "react-native";

import {
  Button,
  Card,
  CardList,
  IconTile,
  ListRow,
  QueryView,
  Row,
  Screen,
  SectionHeader,
  Text,
} from "../../components";
import { getBackupStatus, getDataSummary } from "../../services/backup/backupStatus";
import { useServiceQuery } from "../../state/useServiceQuery";
import { formatByteCount } from "../../utils/byteCount";
import { formatCount } from "../../utils/text";
import { RecordCountTable } from "./RecordCountTable";

function describeAge(ageDays) {
  if (ageDays === null) return "Not backed up yet";
  if (ageDays > 1) return `Backed up ${formatCount(ageDays, "day")} ago`;
  return ageDays === 0 ? "Backed up today" : "Backed up yesterday";
}

function StatusCard({ status }) {
  return (
    <Card>
      <Row>
        <IconTile
          icon={status.isOverdue ? "warning" : "shield-checkmark"}
          color={status.isOverdue ? "amber" : "green"}
        />
        <View style={styles.statusTexts}>
          <Text role="heading" variant="heading">
            {describeAge(status.ageDays)}
          </Text>
          {status.lastBackupAt ? <Text variant="caption">{status.description}</Text> : null}
        </View>
      </Row>
      <Text variant="subhead" color="textSecondary">
        Your records are only on this phone, so keep a backup somewhere else.
      </Text>
    </Card>
  );
}

export function BackupOverview({ onBackUp, onRestore }) {
  const statusQuery = useServiceQuery(getBackupStatus);
  const summaryQuery = useServiceQuery(getDataSummary);

  return (
    <Screen title="Backup" bottomBar={<Button title="Back up now" icon="archive-outline" onPress={onBackUp} />}>
      {statusQuery.data ? <StatusCard status={statusQuery.data} /> : null}
      <QueryView query={summaryQuery}>
        {(summary) => (
          <>
            <SectionHeader title="What goes in it" value={`About ${formatByteCount(summary.byteCount)}`} />
            <RecordCountTable columns={[{ counts: summary.counts }]} />
          </>
        )}
      </QueryView>
      {onRestore ? (
        <CardList>
          <ListRow
            title="Restore from a backup"
            subtitle="Replaces what is on this phone"
            icon="time"
            iconColor="indigo"
            hasChevron
            onPress={onRestore}
          />
        </CardList>
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({ statusTexts: { flex: 1 } });
