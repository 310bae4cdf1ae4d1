import { Button, CardList, ListRow, Notice, Screen } from "../../components";
import { formatByteCount } from "../../utils/byteCount";
import { formatDate, toDateString } from "../../utils/dates";
import { MissingFilesNotice } from "./MissingFilesNotice";
import { RecordCountTable } from "./RecordCountTable";

export function formatBackupDate({ createdAt, summary }) {
  return formatDate(toDateString(new Date(createdAt)), summary.currency, "long");
}

/** `currentSummary` is null at first run, when there is nothing to replace. */
export function RestoreReview({ staged, currentSummary, onBackUpFirst, onRestore }) {
  const { summary } = staged;
  const columns = currentSummary
    ? [
        { title: "This phone", counts: currentSummary.counts },
        { title: "Backup", counts: summary.counts },
      ]
    : [{ counts: summary.counts }];

  return (
    <Screen title="Restore" bottomBar={<Button title="Restore this backup" onPress={onRestore} />}>
      <CardList>
        <ListRow
          title={summary.businessName}
          subtitle={`Backup of ${formatBackupDate(staged)} · ${formatByteCount(summary.byteCount)}`}
          icon="shield-checkmark"
          iconColor="green"
        />
      </CardList>
      {currentSummary ? (
        <Notice
          tone="amber"
          icon="warning"
          message="Restoring replaces everything on this phone. Work that isn’t in the backup will be gone."
          action={{ title: "Back up this phone first", onPress: onBackUpFirst }}
        />
      ) : null}
      <MissingFilesNotice missingFileCount={staged.missingFileCount} />
      <RecordCountTable columns={columns} />
    </Screen>
  );
}
