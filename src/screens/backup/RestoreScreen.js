import { usePreventRemove } from "@react-navigation/native";
import { useEffect, useState } from "react";

import { Button, EmptyState, Notice, Screen, playHaptic, showConfirm, showDialog, showError } from "../../components";
import { getDataSummary } from "../../services/backup/backupStatus";
import { commitRestore } from "../../services/backup/commitRestore";
import { stageRestore } from "../../services/backup/stageRestore";
import { discardStagedRestore } from "../../services/backup/stagingArea";
import { discardTemporaryFile } from "../../services/files/discardTemporaryFile";
import { runForegroundWork } from "../../services/runForegroundWork";
import { useDevice } from "../../state/DeviceProvider";
import { useServiceRunner } from "../../state/ServiceProvider";
import { RestoreReview, formatBackupDate } from "./RestoreReview";
import { TransferFailure } from "./TransferFailure";
import { TransferProgress } from "./TransferProgress";
import { useTransfer } from "./useTransfer";

function RestoreIntroduction({ onChoose }) {
  return (
    <Screen
      title="Restore"
      bottomBar={<Button title="Choose a backup" icon="folder-open-outline" onPress={onChoose} />}
    >
      <EmptyState
        illustration="backup"
        title="Bring your business back"
        message="Choose the zip file that Spadework made. Its name starts with “Spadework backup”."
      >
        <Notice
          icon="shield-checkmark"
          message="You’ll see what the backup holds before anything on this phone changes."
        />
      </EmptyState>
    </Screen>
  );
}

function confirmReplacement(staged) {
  return showConfirm({
    title: "Replace everything?",
    message: `This phone will hold only what is in the backup of ${formatBackupDate(staged)}. This can’t be undone.`,
    icon: "swap-horizontal",
    confirmTitle: "Replace everything",
    isDestructive: true,
  });
}

export function RestoreScreen({ navigation }) {
  const { documentPicker } = useDevice();
  const runService = useServiceRunner();
  const { fraction, runTransfer, cancelTransfer } = useTransfer();
  const [state, setState] = useState({ step: "introduction" });

  usePreventRemove(state.step === "restoring", () => {});
  useEffect(() => () => void runService(discardStagedRestore), [runService]);

  async function chooseBackup() {
    const picked = await documentPicker.pickDocument();
    if (!picked) return;
    setState({ step: "checking" });
    try {
      const staged = await runTransfer((transfer) => runService(stageRestore, { ...transfer, uri: picked.uri }));
      setState({ step: "review", staged, currentSummary: await runService(getDataSummary) });
    } catch (error) {
      setState({ step: error.code === "cancelled" ? "introduction" : "failed", error });
    }
    await runService(discardTemporaryFile, picked.uri);
  }

  async function restoreBackup() {
    const { staged, currentSummary } = state;
    if (currentSummary && !(await confirmReplacement(staged))) return;
    setState({ step: "restoring" });
    try {
      await runTransfer(({ onProgress }) => runService(commitRestore, { staged, onProgress }));
    } catch (error) {
      setState({ step: "failed", error });
      return;
    }
    setState({ step: "restored" });
    playHaptic("save");
    // The backup may be old enough to have quotes to expire and months to bill.
    await runService(runForegroundWork).catch(showError);
    // A dialog, because at first run the navigator replaces this screen as soon as a profile exists.
    await showDialog({
      tone: "green",
      title: "Backup restored",
      message: `${staged.summary.businessName} is back as it was on ${formatBackupDate(staged)}.`,
    });
    if (currentSummary) navigation.popTo("Tabs", { screen: "Estimates" });
  }

  switch (state.step) {
    case "checking":
      return (
        <TransferProgress
          title="Checking the backup"
          message="Reading every record and photo."
          fraction={fraction}
          onCancel={cancelTransfer}
        />
      );
    case "review":
      return (
        <RestoreReview
          staged={state.staged}
          currentSummary={state.currentSummary}
          onBackUpFirst={() => navigation.push("Backup", { isBeforeRestore: true })}
          onRestore={restoreBackup}
        />
      );
    case "restoring":
    case "restored":
      return (
        <TransferProgress
          title="Restoring"
          message="Putting your records and photos back."
          fraction={state.step === "restored" ? 1 : fraction}
        />
      );
    case "failed":
      return (
        <TransferFailure
          screenTitle="Restore"
          title="Nothing was restored"
          error={state.error}
          retryTitle="Choose a backup"
          onRetry={chooseBackup}
        />
      );
    default:
      return <RestoreIntroduction onChoose={chooseBackup} />;
  }
}
