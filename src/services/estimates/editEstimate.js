import { deleteEmptyOptionGroups, findPricedContent } from "../../database/repositories/estimateContentRepository";
import { findMeasurements } from "../../database/repositories/measurementRepository";
import { estimatesTable } from "../../database/tables";
import { calculateEstimateTotals } from "../../domain/estimates/calculateEstimateTotals";
import { assertLineItemLimits } from "../../domain/lineItems/lineItem";
import { NO_AMOUNT } from "../../domain/pricing/calculateTotals";
import { generateScopeText } from "../../domain/scope/generateScopeText";
import { RuleError } from "../../utils/RuleError";
import { normalizeSearchText } from "../../utils/searchText";
import { getTimestamp } from "../clock";
import { loadEstimate, loadEstimateRecord } from "./getEstimateRecord";

/** A discount that depends on an option is removed with that option. */
function getOrphanedDiscountChanges({ discountOptionGroupId }, optionGroups) {
  const isOrphaned = discountOptionGroupId !== null && !optionGroups.some(({ id }) => id === discountOptionGroupId);
  return isOrphaned ? { discount: NO_AMOUNT, discountOptionGroupId: null } : {};
}

/** A generated scope of work follows the lines until the owner edits it, so it never states an old quantity. */
async function getScopeChanges(handle, estimate, content) {
  if (estimate.scopeText === "" || estimate.isScopeEdited) return {};
  const measurements = await findMeasurements(handle, estimate.measurementSetId);
  return { scopeText: generateScopeText({ ...content, estimate, measurements }) };
}

/** Stores `changes` with the totals and search text that follow from them and from `content`, and records activity. */
export function storeTotals(handle, context, { estimate, content, changes = {} }) {
  const changedEstimate = { ...estimate, ...changes };
  const totals = calculateEstimateTotals({ ...content, estimate: changedEstimate });
  return estimatesTable.update(handle, estimate.id, {
    ...changes,
    searchText: normalizeSearchText(changedEstimate.title),
    subtotalCents: totals.subtotalCents,
    taxCents: totals.taxCents,
    totalCents: totals.totalCents,
    lastActivityAt: getTimestamp(context),
  });
}

/** Checks the limits and stores the totals of an unlocked estimate after its content changed. */
export async function reconcileEstimate(handle, context, estimateId) {
  await deleteEmptyOptionGroups(handle, estimateId);
  const estimate = await loadEstimate(handle, estimateId);
  const content = await findPricedContent(handle, estimateId);
  assertLineItemLimits(content.lineItems);
  const changes = {
    ...getOrphanedDiscountChanges(estimate, content.optionGroups),
    ...(await getScopeChanges(handle, estimate, content)),
  };
  await storeTotals(handle, context, { estimate, content, changes });
}

export function assertUnlocked({ id, snapshotId }) {
  if (snapshotId === null) return;
  throw new RuleError(`estimate ${id} is locked by snapshot ${snapshotId}`, {
    userMessage: "This estimate was accepted, so it is locked. To change the work, create a variant.",
    code: "locked",
  });
}

/** Runs `applyChanges(handle, record)` in one transaction and returns its result. Refuses an accepted estimate. */
export function editEstimate(context, estimateId, applyChanges, transactionOptions) {
  return context.database.runTransaction(async (handle) => {
    const record = await loadEstimateRecord(handle, estimateId);
    assertUnlocked(record.estimate);
    const result = await applyChanges(handle, record);
    await reconcileEstimate(handle, context, estimateId);
    return result;
  }, transactionOptions);
}
