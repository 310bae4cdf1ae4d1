import { useState } from "react";

import { showConfirm } from "../../components";
import { countOutdatedContracts, updateOutdatedContracts } from "../../services/contracts/profileChanges";
import { countDraftsInPreviousCurrency, updateDraftCurrency } from "../../services/estimates/draftCurrency";
import { useServiceRunner } from "../../state/ServiceProvider";
import { useBusinessProfile } from "../../state/useBusinessProfile";
import { formatCount, joinWithAnd } from "../../utils/text";

/** Returns the step after a save that offers the profile's new `field`, "currency" or "taxes", to the work in hand. */
export function useWorkUpdateOffer(field) {
  const runService = useServiceRunner();
  const [previousProfile] = useState(useBusinessProfile());
  const contractParams = { field, previousProfile };
  const draftParams = { previousCurrency: previousProfile.currency };

  return async function offerWorkUpdate() {
    const contractCount = await runService(countOutdatedContracts, contractParams);
    const draftCount = await runService(countDraftsInPreviousCurrency, draftParams);
    const subjects = [
      contractCount > 0 && formatCount(contractCount, "contract"),
      draftCount > 0 && formatCount(draftCount, "draft"),
    ].filter(Boolean);
    if (subjects.length === 0) return;

    const isConfirmed = await showConfirm({
      icon: "swap-horizontal",
      title: `Change ${joinWithAnd(subjects)} too?`,
      message: `Otherwise only new work gets the new ${field}. Prices stay as you typed them, and issued invoices never change.`,
      confirmTitle: "Yes, change",
      cancelTitle: "Only new work",
    });
    if (!isConfirmed) return;
    await runService(updateOutdatedContracts, contractParams);
    if (draftCount > 0) await runService(updateDraftCurrency, draftParams);
  };
}
