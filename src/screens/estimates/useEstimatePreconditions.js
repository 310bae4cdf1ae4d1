import { useNavigation } from "@react-navigation/native";

import { showToast } from "../../components";
import { isPastValidUntil } from "../../domain/estimates/estimateStatus";
import { findReadinessProblem } from "../../domain/estimates/readiness";
import { extendEstimate } from "../../services/estimates/estimateStatus";
import { getEstimateRecord } from "../../services/estimates/getEstimateRecord";
import { useServiceRunner } from "../../state/ServiceProvider";
import { useCurrentDate } from "../../state/useCurrentDate";
import { formatDate } from "../../utils/dates";
import { askForValidUntil, confirmFixingProblem } from "./estimateDialogs";
import { openEstimateRoute } from "./estimateNavigation";

/**
 * The checks before an estimate is sent, presented or accepted, and the actions that make them pass. They read the
 * stored record, because a tap can come before the screen has refetched the last edit.
 */
export function useEstimatePreconditions(estimateId) {
  const navigation = useNavigation();
  const runService = useServiceRunner();
  const currentDate = useCurrentDate();
  const loadRecord = () => runService(getEstimateRecord, { estimateId });

  function openProblem({ lineItemId }) {
    if (lineItemId) navigation.navigate("LineItemForm", { estimateId, lineItemId });
    else openEstimateRoute(navigation, "EstimateEditor", { estimateId, initialTab: "lines" });
  }

  /** Resolves to whether the estimate was extended. */
  async function extendValidity() {
    const { estimate } = await loadRecord();
    const validUntil = await askForValidUntil(estimate, currentDate);
    if (validUntil === null) return false;
    await runService(extendEstimate, { estimateId, validUntil, includesVariants: true });
    showToast({ message: `Valid until ${formatDate(validUntil, estimate.currency, "monthDay")}` });
    return true;
  }

  /** Resolves to whether the estimate is complete and in date. If it is not, the user is led to the cause. */
  async function ensureOfferable() {
    const record = await loadRecord();
    const problem = findReadinessProblem(record);
    if (problem) {
      if (await confirmFixingProblem(problem)) openProblem(problem);
      return false;
    }
    const isOutdated = record.estimate.status === "expired" || isPastValidUntil(record.estimate, currentDate);
    return isOutdated ? extendValidity() : true;
  }

  return { openProblem, extendValidity, ensureOfferable };
}
