import { useState } from "react";

import { showConfirm } from "../../components";
import { countOutdatedContracts, updateOutdatedContracts } from "../../services/contracts/profileChanges";
import { useServiceRunner } from "../../state/ServiceProvider";
import { useBusinessProfile } from "../../state/useBusinessProfile";
import { formatCount } from "../../utils/text";

/** Returns the step after a save that offers the profile's new `field`, "currency" or "taxes", to running contracts. */
export function useContractUpdateOffer(field) {
  const runService = useServiceRunner();
  const [previousProfile] = useState(useBusinessProfile());
  const params = { field, previousProfile };

  return async function offerContractUpdate() {
    const contractCount = await runService(countOutdatedContracts, params);
    if (contractCount === 0) return;

    const isConfirmed = await showConfirm({
      icon: "swap-horizontal",
      title: `Change ${formatCount(contractCount, "contract")} too?`,
      message: `Otherwise only new work gets the new ${field}. Prices stay as you typed them, and issued invoices never change.`,
      confirmTitle: "Yes, change",
      cancelTitle: "Only new work",
    });
    if (isConfirmed) await runService(updateOutdatedContracts, params);
  };
}
