import { useNavigation, useRoute } from "@react-navigation/native";

import { showActionMenu, showConfirm, showToast } from "../../components";
import { formatQuoteNumber } from "../../domain/documentNumbers";
import { isActionAllowed } from "../../domain/estimates/estimateStatus";
import { suggestVariantLabel } from "../../domain/estimates/variants";
import { createVariant, duplicateEstimate } from "../../services/estimates/copyEstimate";
import { listJobVariants } from "../../services/estimates/listEstimates";
import { recordEstimateActivity } from "../../services/estimates/recordEstimateActivity";
import { useServiceRunner } from "../../state/ServiceProvider";
import { askForDuplicateCustomer, confirmVariantOfLocked, promptVariantLabel } from "./estimateDialogs";
import { closeEstimateRoutes, openEstimateRoute } from "./estimateNavigation";
import { listStatusMenuItems } from "./listStatusMenuItems";
import { useEstimatePreconditions } from "./useEstimatePreconditions";
import { useStatusActions } from "./useStatusActions";

/** Everything that the editor and the detail screen can do with an estimate as a whole. */
export function useEstimateActions(record) {
  const navigation = useNavigation();
  const route = useRoute();
  const runService = useServiceRunner();
  const preconditions = useEstimatePreconditions(record.estimate.id);
  const statusActions = { ...useStatusActions(record, preconditions), extendValidity: preconditions.extendValidity };
  const { estimate, isLocked } = record;
  const estimateId = estimate.id;

  async function chooseVariantLabel() {
    if (isLocked) return estimate.variantLabel;
    const variants = await runService(listJobVariants, { measurementSetId: estimate.measurementSetId });
    return promptVariantLabel(suggestVariantLabel(variants));
  }

  async function startVariant() {
    const variantLabel = await chooseVariantLabel();
    if (variantLabel === null) return;
    const variantId = await runService(createVariant, { estimateId, variantLabel });
    showToast({ message: `Variant of ${formatQuoteNumber(estimate.quoteNumber)} created` });
    navigation.push("EstimateEditor", { estimateId: variantId, initialTab: "lines" });
  }

  async function duplicateAsNewJob() {
    const choice = await askForDuplicateCustomer(record);
    if (choice === "other") navigation.navigate("CustomerPicker", { purpose: "duplicateEstimate", estimateId });
    if (choice !== "same") return;
    const copyId = await runService(duplicateEstimate, { estimateId, customerId: estimate.customerId });
    closeEstimateRoutes(navigation, { name: "EstimateEditor", params: { estimateId: copyId } });
  }

  async function editEstimate() {
    if (!isLocked) openEstimateRoute(navigation, "EstimateEditor", { estimateId, initialTab: "lines" });
    else if (await confirmVariantOfLocked(record)) await startVariant();
  }

  async function presentEstimate() {
    if (estimate.status === "declined") {
      const message = "It was declined. Reopen it to present it again.";
      if (await showConfirm({ title: "Reopen this estimate?", message, confirmTitle: "Reopen", icon: "refresh" })) {
        await statusActions.reopenEstimate();
      }
    } else if (await preconditions.ensureOfferable()) {
      await runService(recordEstimateActivity, { estimateId });
      navigation.navigate("Present", { estimateId });
    }
  }

  /** `screenItems` are the calling screen's own menu items. The detail screen lists the status changes itself. */
  function openMenu(screenItems = []) {
    const openDetail = () => openEstimateRoute(navigation, "EstimateDetail", { estimateId });
    const editorItems = [
      { title: "Preview and share", icon: "share-outline", onPress: openDetail },
      ...listStatusMenuItems(estimate, statusActions),
    ];
    const { cancelJob, deleteDraft } = statusActions;
    return showActionMenu({
      title: formatQuoteNumber(estimate.quoteNumber),
      actions: [
        ...(route.name === "EstimateDetail" ? [] : editorItems),
        ...screenItems,
        { title: "Create variant", icon: "git-branch-outline", onPress: startVariant },
        { title: "Duplicate as a new job", icon: "copy-outline", onPress: duplicateAsNewJob },
        isActionAllowed(estimate, "cancel") && {
          title: "Cancel job",
          icon: "ban-outline",
          isDestructive: true,
          onPress: cancelJob,
        },
        isActionAllowed(estimate, "delete") && {
          title: "Delete draft",
          icon: "trash-outline",
          isDestructive: true,
          onPress: deleteDraft,
        },
      ],
    });
  }

  return {
    ...statusActions,
    openProblem: preconditions.openProblem,
    startVariant,
    editEstimate,
    presentEstimate,
    openMenu,
  };
}
