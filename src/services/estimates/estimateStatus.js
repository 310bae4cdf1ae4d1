import { findBusinessProfile } from "../../database/repositories/businessProfileRepository";
import { findPricedContent } from "../../database/repositories/estimateContentRepository";
import { findJobEstimates } from "../../database/repositories/estimateRepository";
import { estimatesTable } from "../../database/tables";
import { assertActionAllowed, isActionAllowed, isPastValidUntil } from "../../domain/estimates/estimateStatus";
import { assertEstimateReady, findReadinessProblem } from "../../domain/estimates/readiness";
import { addDaysToDate } from "../../utils/dates";
import { RuleError } from "../../utils/RuleError";
import { getCurrentDate, getTimestamp } from "../clock";
import { voidJobInvoice } from "../invoices/voidInvoice";
import { updateEstimateFromMeasurements } from "../measurements/applyMeasurementChanges";
import { loadEstimate } from "./getEstimateRecord";

/**
 * Calls `getChanges(handle, estimate)` and stores its result, for one estimate or, with `includesVariants`, for
 * every variant of its job that allows `action`. A variant for which it returns null stays unchanged.
 */
function changeStatus(context, { estimateId, includesVariants = false }, action, getChanges) {
  return context.database.runTransaction(async (handle) => {
    const estimate = await loadEstimate(handle, estimateId);
    if (!includesVariants) assertActionAllowed(estimate, action);
    const candidates = includesVariants ? await findJobEstimates(handle, estimate.measurementSetId) : [estimate];
    for (const variant of candidates.filter((candidate) => isActionAllowed(candidate, action))) {
      const changes = await getChanges(handle, variant);
      if (changes)
        await estimatesTable.update(handle, variant.id, { ...changes, lastActivityAt: getTimestamp(context) });
    }
  });
}

function assertNotPast(validUntil, currentDate) {
  if (validUntil >= currentDate) return;
  throw new RuleError(`validUntil must be ${currentDate} or later, received ${validUntil}`, {
    userMessage: "The valid-until date has passed. Choose today or a later date.",
    code: "pastValidUntil",
  });
}

async function isReadyAndValid(handle, estimate, currentDate) {
  const problem = findReadinessProblem(await findPricedContent(handle, estimate.id));
  return problem === null && !isPastValidUntil(estimate, currentDate);
}

/** Whether `markEstimateSent` would accept these parameters and change an estimate. */
export function isEstimateSendable(context, { estimateId, includesVariants = false }) {
  const currentDate = getCurrentDate(context);
  return context.database.runQuery(async (handle) => {
    const estimate = await loadEstimate(handle, estimateId);
    if (isActionAllowed(estimate, "send")) return isReadyAndValid(handle, estimate, currentDate);
    for (const variant of includesVariants ? await findJobEstimates(handle, estimate.measurementSetId) : []) {
      if (isActionAllowed(variant, "send") && (await isReadyAndValid(handle, variant, currentDate))) return true;
    }
    return false;
  });
}

/** With `includesVariants`, the job's other variants are sent too, except those that are unfinished or outdated. */
export function markEstimateSent(context, params) {
  const currentDate = getCurrentDate(context);
  return changeStatus(context, params, "send", async (handle, estimate) => {
    if (estimate.id !== params.estimateId && !(await isReadyAndValid(handle, estimate, currentDate))) return null;
    assertEstimateReady({ estimate, ...(await findPricedContent(handle, estimate.id)) });
    assertNotPast(estimate.validUntil, currentDate);
    return { status: "sent", sentAt: getTimestamp(context), sentTotalCents: estimate.totalCents };
  });
}

export function declineEstimate(context, params) {
  const changes = { status: "declined", declineReason: "customer", decidedDate: getCurrentDate(context) };
  return changeStatus(context, params, "decline", () => changes);
}

/** Sets `validUntil`, and returns an expired estimate to Sent. A variant that is valid for longer keeps its date. */
export async function extendEstimate(context, { validUntil, ...params }) {
  assertNotPast(validUntil, getCurrentDate(context));
  await changeStatus(context, params, "extend", (handle, estimate) => {
    if (estimate.id !== params.estimateId && estimate.validUntil >= validUntil) return null;
    return { validUntil, status: estimate.status === "draft" ? "draft" : "sent", decidedDate: null };
  });
}

/** Returns a declined estimate to Sent, or to Draft if it was never sent. A past `validUntil` restarts from today. */
export function reopenEstimate(context, { estimateId }) {
  const currentDate = getCurrentDate(context);
  return changeStatus(context, { estimateId }, "reopen", async (handle, estimate) => {
    const { validDays } = await findBusinessProfile(handle);
    const isDraft = estimate.sentAt === null;
    if (isDraft) await updateEstimateFromMeasurements(handle, context, estimateId);
    return {
      status: isDraft ? "draft" : "sent",
      declineReason: null,
      decidedDate: null,
      validUntil: isPastValidUntil(estimate, currentDate) ? addDaysToDate(currentDate, validDays) : estimate.validUntil,
    };
  });
}

/** Moves an accepted job to Declined. It keeps its snapshot and payments, and its invoice is voided. */
export function cancelEstimate(context, { estimateId }) {
  return changeStatus(context, { estimateId }, "cancel", async (handle, estimate) => {
    await voidJobInvoice(handle, estimate.measurementSetId);
    return { status: "declined", declineReason: "cancelled", decidedDate: getCurrentDate(context) };
  });
}
