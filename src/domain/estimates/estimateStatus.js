import { RuleError } from "../../utils/RuleError";

export const ESTIMATE_STATUS_LABELS = {
  draft: "Draft",
  sent: "Sent",
  accepted: "Accepted",
  declined: "Declined",
  expired: "Expired",
};

export const isEstimateOpen = (estimate) => estimate.status === "draft" || estimate.status === "sent";
const isUndecided = (estimate) => isEstimateOpen(estimate) || estimate.status === "expired";

/** Whether this is the accepted estimate of its job that no variant has replaced. */
export function isCurrentAccepted({ status, replacedByEstimateId }) {
  return status === "accepted" && replacedByEstimateId === null;
}

/** Whether the customer holds a copy with another total. */
export function isChangedSinceSent({ status, sentTotalCents, totalCents }) {
  return status === "sent" && sentTotalCents !== null && sentTotalCents !== totalCents;
}

const ACTION_PRECONDITIONS = {
  send: (estimate) => estimate.status === "draft" || isChangedSinceSent(estimate),
  accept: isEstimateOpen,
  decline: isUndecided,
  extend: isUndecided,
  reopen: (estimate) => estimate.status === "declined" && estimate.snapshotId === null,
  cancel: isCurrentAccepted,
  delete: (estimate) => estimate.status === "draft",
};

/** `action` is a key of ACTION_PRECONDITIONS. */
export function isActionAllowed(estimate, action) {
  return ACTION_PRECONDITIONS[action](estimate);
}

export function assertActionAllowed(estimate, action) {
  if (isActionAllowed(estimate, action)) return;
  throw new RuleError(`action ${action} is not allowed for estimate ${estimate.id} with status ${estimate.status}`, {
    userMessage: `This estimate is now under ${ESTIMATE_STATUS_LABELS[estimate.status]}, so that can’t be done. Nothing was changed.`,
    code: "invalidStatus",
  });
}

export function isPastValidUntil(estimate, currentDate) {
  return estimate.validUntil < currentDate;
}

export function isOnOffer(estimate, currentDate) {
  return isEstimateOpen(estimate) && !isPastValidUntil(estimate, currentDate);
}
