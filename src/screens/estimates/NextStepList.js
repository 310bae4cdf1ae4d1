import { useNavigation } from "@react-navigation/native";

import { CardList, ListRow, SectionHeader } from "../../components";
import { isActionAllowed } from "../../domain/estimates/estimateStatus";
import { listIncludedLineItems } from "../../domain/lineItems/options";
import { getJobContractId } from "../../services/contracts/readContracts";
import { useServiceQuery } from "../../state/useServiceQuery";
import { listStatusMenuItems } from "./listStatusMenuItems";

function listAcceptedJobItems(record, contractId, navigation) {
  const params = { estimateId: record.estimate.id };
  const hasMaintenance = listIncludedLineItems(record).some((line) => line.section === "maintenance");
  return [
    {
      title: "Order list",
      subtitle: "Materials and quantities, without prices",
      icon: "cart-outline",
      onPress: () => navigation.navigate("OrderList", params),
    },
    contractId && {
      title: "Open contract",
      subtitle: "It invoices the maintenance each month",
      icon: "calendar-outline",
      color: "indigo",
      onPress: () => navigation.navigate("ContractDetail", { contractId }),
    },
    hasMaintenance &&
      contractId === null && {
        title: "Start a contract",
        subtitle: "From the maintenance lines",
        icon: "calendar-outline",
        color: "indigo",
        onPress: () => navigation.navigate("ContractForm", params),
      },
  ].filter(Boolean);
}

/** `mainActionTitle` is the action in the bottom bar, which is not repeated here. */
export function NextStepList({ record, actions, mainActionTitle }) {
  const navigation = useNavigation();
  const isAcceptedJob = isActionAllowed(record.estimate, "cancel");
  const { customerId, measurementSetId } = record.estimate;
  const { data: contractId } = useServiceQuery(
    getJobContractId,
    { customerId, measurementSetId },
    { isEnabled: isAcceptedJob },
  );
  const items = isAcceptedJob
    ? listAcceptedJobItems(record, contractId, navigation)
    : listStatusMenuItems(record.estimate, actions).filter(({ title }) => title !== mainActionTitle);
  if (items.length === 0) return null;
  return (
    <>
      <SectionHeader title={isAcceptedJob ? "Do the job" : "Status"} />
      <CardList>
        {items.map(({ color = "blue", ...item }) => (
          <ListRow key={item.title} label={item.title} iconColor={color} hasChevron {...item} />
        ))}
      </CardList>
    </>
  );
}
