import { Notice } from "../../components";
import { isChangedSinceSent } from "../../domain/estimates/estimateStatus";
import { formatMoney } from "../../utils/money";

export function ChangedSinceSentNotice({ record: { estimate, customer }, action }) {
  if (!isChangedSinceSent(estimate)) return null;
  return (
    <Notice
      tone="amber"
      icon="paper-plane"
      title="Changed since you sent it"
      message={`${customer.name} has a copy for ${formatMoney(estimate.sentTotalCents)}. Share it again to give them the new total.`}
      action={action}
    />
  );
}
