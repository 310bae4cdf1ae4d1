import { playHaptic, showToast } from "../../components";
import { isEstimateSendable, markEstimateSent } from "../../services/estimates/estimateStatus";
import { getEstimateRecord } from "../../services/estimates/getEstimateRecord";
import { recordEstimateActivity } from "../../services/estimates/recordEstimateActivity";
import { requestNotificationPermissionIfUseful } from "../../services/reminders/notificationPermission";
import { useServiceRunner } from "../../state/ServiceProvider";
import { confirmSentAfterShare } from "./estimateDialogs";

/** Marks an estimate sent. Its reminders start now, so this is when the notification permission becomes useful. */
export async function sendEstimate(runService, params) {
  await runService(markEstimateSent, params);
  playHaptic("save");
  showToast({ message: "Marked as sent" });
  await runService(requestNotificationPermissionIfUseful);
}

/** Returns the step that follows Share or Email. Neither reports whether anything was sent, so the user is asked. */
export function useAfterShare() {
  const runService = useServiceRunner();
  return async function handleShared({ estimateId, includesVariants }) {
    await runService(recordEstimateActivity, { estimateId });
    if (!(await runService(isEstimateSendable, { estimateId, includesVariants }))) return;
    const record = await runService(getEstimateRecord, { estimateId });
    if (await confirmSentAfterShare(record)) await sendEstimate(runService, { estimateId, includesVariants });
  };
}
