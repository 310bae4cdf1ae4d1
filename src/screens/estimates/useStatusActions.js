import { useNavigation } from "@react-navigation/native";

import { playHaptic, showToast } from "../../components";
import { formatQuoteNumber } from "../../domain/documentNumbers";
import { isActionAllowed } from "../../domain/estimates/estimateStatus";
import { acceptEstimate } from "../../services/estimates/acceptEstimate";
import { deleteDraftEstimate } from "../../services/estimates/deleteDraftEstimate";
import { cancelEstimate, declineEstimate, reopenEstimate } from "../../services/estimates/estimateStatus";
import { listJobVariants } from "../../services/estimates/listEstimates";
import { useServiceRunner } from "../../state/ServiceProvider";
import {
  askForVariantScope,
  confirmDraftDeletion,
  confirmJobCancellation,
  promptAcceptanceNote,
} from "./estimateDialogs";
import { closeEstimateRoutes } from "./estimateNavigation";
import { sendEstimate } from "./sendEstimate";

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

  return {
    async markSent() {
      if (!(await ensureOfferable())) return;
      const includesVariants = await chooseVariantScope("send", { title: "Which did you send?", icon: "paper-plane" });
      if (includesVariants !== null) await sendEstimate(runService, { estimateId, includesVariants });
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
    reopenEstimate: () => applyChange(reopenEstimate, {}, `${quoteNumber} reopened`),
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
