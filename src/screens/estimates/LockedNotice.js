import { Notice } from "../../components";
import { formatDate } from "../../utils/dates";
import { useEstimateActions } from "./useEstimateActions";

function describeAcceptance({ acceptedDate, estimate: { currency, signerName, acceptanceNote } }) {
  const date = formatDate(acceptedDate, currency, "monthDay");
  return signerName ? `Signed ${date} by ${signerName}.` : `Accepted ${date}: “${acceptanceNote}”.`;
}

export function LockedNotice({ record }) {
  const { startVariant } = useEstimateActions(record);
  return (
    <Notice
      tone="amber"
      icon="lock-closed"
      message={`${describeAcceptance(record)} To change the work, create a variant.`}
      action={{ title: "Create variant", onPress: startVariant }}
    />
  );
}
