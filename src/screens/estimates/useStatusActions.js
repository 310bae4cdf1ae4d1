import { useNavigation } from "@react-navigation/native";

import { playHaptic, showToast } from "../../components";
import { formatQuoteNumber } from "../../domain/documentNumbers";
import { isActionAllowed } from "../../domain/estimates/estimateStatus";
import { findReadinessProblem } from "../../domain/estimates/readiness";
import { acceptEstimate } from "../../services/estimates/acceptEstimate";
import { deleteDraftEstimate } from "../../services/estimates/deleteDraftEstimate";
import {
  cancelEstimate,
  declineEstimate,
  markEstimateSent,
  recordEstimateActivity,
  reopenEstimate,
} from "../../services/estimates/estimateStatus";
import { listJobVariants } from "../../services/estimates/listEstimates";
import { requestNotificationPermissionIfUseful } from "../../services/reminders/notificationPermission";
import { useServiceRunner } from "../../state/ServiceProvider";
import {
  askForVariantScope,
  confirmDraftDeletion,
  confirmJobCancellation,
  confirmSentAfterShare,
  promptAcceptanceNote,
} from "./estimateDialogs";
import { closeEstimateRoutes } from "./estimateNavigation";

/** The status changes of an estimate, each with its question and its confirmation. */
export function useStatusActions(record, { ensureOfferable }) {
  const navigation = useNavigation();
  const runService = useServiceRunner();
  const { estimate } = record;
  const estimateId = estimate.id;
  const quoteNumber = formatQuoteNumber(estimate.quoteNumber);

  async function applyChange(service, params, message) {
    await runService(service, { estimateId, ...params });
    playHaptic("save");
    showToast({ message });
  }

  /** Resolves to `includesVariants`, or null if cancelled. Asks only when `action` applies to several variants. */
  async function chooseVariantScope(action, dialog) {
    const variants = await runService(listJobVariants, { measurementSetId: estimate.measurementSetId });
    const variantCount = variants.filter((variant) => isActionAllowed(variant, action)).length;
    return variantCount > 1 ? askForVariantScope({ ...dialog, estimate, variantCount }) : false;
  }

  async function send(includesVariants) {
    await applyChange(markEstimateSent, { includesVariants }, "Marked as sent");
    await runService(requestNotificationPermissionIfUseful);
  }

  return {
    async markSent() {
      if (!(await ensureOfferable())) return;
      const includesVariants = await chooseVariantScope("send", { title: "Which did you send?", icon: "paper-plane" });
      if (includesVariants !== null) await send(includesVariants);
    },
    /** The share sheet does not report whether anything was sent, so the user is asked. */
    async handleShared({ includesVariants }) {
      await runService(recordEstimateActivity, { estimateId });
      if (!isActionAllowed(estimate, "send") || findReadinessProblem(record)) return;
      if ((await confirmSentAfterShare(record)) && (await ensureOfferable())) await send(includesVariants);
    },
    async markAccepted() {
      if (!(await ensureOfferable())) return;
      const acceptanceNote = await promptAcceptanceNote(record);
      if (acceptanceNote === null) return;
      await applyChange(acceptEstimate, { acceptanceNote }, `${quoteNumber} accepted`);
      closeEstimateRoutes(navigation, { name: "EstimateDetail", params: { estimateId } });
    },
    async markDeclined() {
      const dialog = { title: "Which did they decline?", icon: "close-circle" };
      const includesVariants = await chooseVariantScope("decline", dialog);
      if (includesVariants !== null) await applyChange(declineEstimate, { includesVariants }, "Marked as declined");
    },
    reopen: () => applyChange(reopenEstimate, {}, `${quoteNumber} reopened`),
    async cancelJob() {
      if (await confirmJobCancellation()) await applyChange(cancelEstimate, {}, "Job cancelled");
    },
    async deleteDraft() {
      if (!(await confirmDraftDeletion(record))) return;
      await applyChange(deleteDraftEstimate, {}, `${quoteNumber} deleted`);
      closeEstimateRoutes(navigation);
    },
  };
}
