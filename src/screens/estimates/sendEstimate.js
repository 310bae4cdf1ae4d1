import { playHaptic, showToast } from "../../components";
import { isEstimateSendable, markEstimateSent } from "../../services/estimates/estimateStatus";
import { getEstimateRecord } from "../../services/estimates/getEstimateRecord";
import { recordEstimateActivity } from "../../services/estimates/recordEstimateActivity";
import { requestNotificationPermissionIfUseful } from "../../services/reminders/notificationPermission";
import { confirmDocumentSent } from "../documents/confirmDocumentSent";

/** Marks an estimate sent. Its reminders start now, so this is when the notification permission becomes useful. */
export async function sendEstimate(runService, params) {
  await runService(markEstimateSent, params);
  playHaptic("save");
  showToast({ message: "Marked as sent" });
  await runService(requestNotificationPermissionIfUseful);
}

export async function offerMarkEstimateSent(runService, { estimateId, includesVariants }) {
  await runService(recordEstimateActivity, { estimateId });
  if (!(await runService(isEstimateSendable, { estimateId, includesVariants }))) return;
  const { customer } = await runService(getEstimateRecord, { estimateId });
  const isSent = await confirmDocumentSent(
    customer.name,
    "If you sent it, it moves to Sent, where you can see when to follow up.",
  );
  if (isSent) await sendEstimate(runService, { estimateId, includesVariants });
}
