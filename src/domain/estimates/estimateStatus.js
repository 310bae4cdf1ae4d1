import { RuleError } from "../../utils/RuleError";

export const ESTIMATE_STATUS_LABELS = {
  draft: "Draft",
  sent: "Sent",
  accepted: "Accepted",
  declined: "Declined",
  expired: "Expired",
};

export const isOpen = (estimate) => estimate.status === "draft" || estimate.status === "sent";
const isUndecided = (estimate) => isOpen(estimate) || estimate.status === "expired";

/** Whether the customer holds a copy with another total. */
export function isChangedSinceSent({ status, sentTotalCents, totalCents }) {
  return status === "sent" && sentTotalCents !== null && sentTotalCents !== totalCents;
}

const ACTION_PRECONDITIONS = {
  send: (estimate) => estimate.status === "draft" || isChangedSinceSent(estimate),
  accept: isOpen,
  decline: isUndecided,
  extend: isUndecided,
  reopen: (estimate) => estimate.status === "declined" && estimate.snapshotId === null,
  cancel: (estimate) => estimate.status === "accepted" && estimate.replacedByEstimateId === null,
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
