import { playHaptic, showToast } from "../../components";
import { isActionAllowed } from "../../domain/estimates/estimateStatus";
import { findReadinessProblem } from "../../domain/estimates/readiness";
import { markEstimateSent, recordEstimateActivity } from "../../services/estimates/estimateStatus";
import { getEstimateRecord } from "../../services/estimates/getEstimateRecord";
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
    const record = await runService(getEstimateRecord, { estimateId });
    if (!isActionAllowed(record.estimate, "send") || findReadinessProblem(record)) return;
    if (await confirmSentAfterShare(record)) await sendEstimate(runService, { estimateId, includesVariants });
  };
}
