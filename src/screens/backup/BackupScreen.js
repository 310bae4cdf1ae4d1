import { useState } from "react";

import {
  Button,
  CardList,
  EmptyState,
  ListRow,
  Screen,
  playHaptic,
  showActionMenu,
  showConfirm,
} from "../../components";
import { recordBackup } from "../../services/backup/backupStatus";
import { createBackup } from "../../services/backup/createBackup";
import { saveBackup, shareBackup } from "../../services/backup/saveBackup";
import { useDevice } from "../../state/DeviceProvider";
import { useServiceRunner } from "../../state/ServiceProvider";
import { formatByteCount } from "../../utils/byteCount";
import { BackupOverview } from "./BackupOverview";
import { MissingFilesNotice } from "./MissingFilesNotice";
import { TransferFailure } from "./TransferFailure";
import { TransferProgress } from "./TransferProgress";
import { useTransfer } from "./useTransfer";

function confirmSharedBackup() {
  return showConfirm({
    title: "Was the backup saved?",
    message: "Spadework can’t see what the other app did with it.",
    icon: "archive",
    confirmTitle: "Yes, it’s saved",
    cancelTitle: "Not saved",
  });
}

function BackupSuccess({ backup, onDone }) {
  return (
    <Screen title="Backup" bottomBar={<Button title="Done" onPress={onDone} />}>
      <EmptyState
        illustration="backup"
        title="Backup saved"
        message="It is safest off this phone: on a computer, a USB stick or your own drive."
      />
      <MissingFilesNotice missingFileCount={backup.missingFileCount} />
      <CardList>
        <ListRow
          title={backup.fileName}
          subtitle={formatByteCount(backup.byteCount)}
          icon="archive"
          iconColor="green"
        />
      </CardList>
    </Screen>
  );
}

export function BackupScreen({ navigation, route }) {
  const { files } = useDevice();
  const runService = useServiceRunner();
  const { fraction, runTransfer, cancelTransfer } = useTransfer();
  const [state, setState] = useState({ step: "overview" });

  /** `deliverBackup(backup)` resolves to whether the archive is now stored outside the app. */
  async function runBackup(deliverBackup) {
    setState({ step: "packing" });
    try {
      await runTransfer(async (transfer) => {
        const backup = await runService(createBackup, transfer);
        setState({ step: "saving" });
        const isSaved = await deliverBackup(backup);
        if (isSaved) playHaptic("save");
        setState({ step: isSaved ? "saved" : "overview", backup });
      });
    } catch (error) {
      setState({ step: error.code === "cancelled" ? "overview" : "failed", error });
    }
  }

  async function backUpToDirectory() {
    const directoryUri = await files.pickDirectory();
    if (!directoryUri) return;
    await runBackup(async (backup) => {
      await runService(saveBackup, { backup, directoryUri });
      return true;
    });
  }

  function backUpToShareSheet() {
    return runBackup(async (backup) => {
      await runService(shareBackup, { backup });
      const isSaved = await confirmSharedBackup();
      if (isSaved) await runService(recordBackup, { backup });
      return isSaved;
    });
  }

  function chooseDestination() {
    return showActionMenu({
      title: "Where should it go?",
      actions: [
        {
          title: "Save to a folder",
          subtitle: "Files, a drive or a USB stick",
          icon: "folder-open",
          onPress: backUpToDirectory,
        },
        {
          title: "Send with another app",
          subtitle: "To a computer, or by email",
          icon: "share",
          onPress: backUpToShareSheet,
        },
      ],
    });
  }

  switch (state.step) {
    case "packing":
      return (
        <TransferProgress
          title="Making your backup"
          message="Packing your records and photos."
          fraction={fraction}
          onCancel={cancelTransfer}
        />
      );
    case "saving":
      return <TransferProgress title="Saving your backup" message="A lot of photos can take a minute." fraction={1} />;
    case "saved":
      return <BackupSuccess backup={state.backup} onDone={() => navigation.goBack()} />;
    case "failed":
      return (
        <TransferFailure
          screenTitle="Backup"
          title="The backup wasn’t saved"
          error={state.error}
          retryTitle="Try again"
          onRetry={chooseDestination}
        />
      );
    default: {
      const openRestore = route.params?.isBeforeRestore ? undefined : () => navigation.navigate("Restore");
      return <BackupOverview onBackUp={chooseDestination} onRestore={openRestore} />;
    }
  }
}
