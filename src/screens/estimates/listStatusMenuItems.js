import { isActionAllowed } from "../../domain/estimates/estimateStatus";

/** Lists the status changes that `estimate` allows, in the shape of action menu items and list rows. */
export function listStatusMenuItems(estimate, actions) {
  const isAllowed = (action) => isActionAllowed(estimate, action);
  return [
    isAllowed("send") && { title: "Mark sent", icon: "paper-plane-outline", onPress: actions.markSent },
    isAllowed("accept") && {
      title: "Mark accepted",
      subtitle: "For a yes by phone or text",
      icon: "checkmark-circle-outline",
      color: "green",
      onPress: actions.markAccepted,
    },
    isAllowed("decline") && {
      title: "Mark declined",
      icon: "close-circle-outline",
      color: "red",
      onPress: actions.markDeclined,
    },
    isAllowed("extend") &&
      estimate.status !== "draft" && {
        title: "Extend",
        icon: "hourglass-outline",
        color: "amber",
        onPress: actions.extendValidity,
      },
    isAllowed("reopen") && { title: "Reopen", icon: "refresh-outline", onPress: actions.reopenEstimate },
  ].filter(Boolean);
}
