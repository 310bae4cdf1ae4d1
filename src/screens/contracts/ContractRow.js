import { useNavigation } from "@react-navigation/native";
import { memo } from "react";

import { Avatar, Badge, ListRow } from "../../components";
import { BILLING_LABELS, getContractBadge } from "../../domain/contracts/contractStatus";
import { describeSchedule } from "../../domain/contracts/schedule";
import { formatMoney } from "../../utils/money";

export const ContractRow = memo(function ContractRow({ contract, currentDate }) {
  const navigation = useNavigation();
  const badge = getContractBadge(contract, currentDate);
  return (
    <ListRow
      left={<Avatar name={contract.customerName} />}
      title={contract.customerName}
      titleAccessory={badge.tone === "green" ? null : <Badge {...badge} />}
      subtitle={`${contract.title} · ${describeSchedule(contract.schedule)}`}
      value={formatMoney(contract.amountCents)}
      valueCaption={BILLING_LABELS[contract.billing]}
      onPress={() => navigation.navigate("ContractDetail", { contractId: contract.id })}
    />
  );
});
