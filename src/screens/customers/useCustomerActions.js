import { useNavigation } from "@react-navigation/native";
import { CANCEL_ACTION, showActionMenu, showConfirm, showDialog, showToast } from "../../components";
import { isContractRunning } from "../../domain/contracts/contractStatus";
import { deleteCustomer, restoreCustomer, setCustomerArchived } from "../../services/customers/editCustomer";
import { createEstimate } from "../../services/estimates/createEstimate";
import { useServiceRunner } from "../../state/ServiceProvider";
import { useCurrentDate } from "../../state/useCurrentDate";

/** Resolves to "open", "archive" or null. */
function askAboutRunningContract({ title }) {
  return showDialog({
    title: "Their contract is still on",
    message: `“${title}” keeps its visits and invoices until you switch it off, even if they are archived.`,
    icon: "repeat",
    tone: "amber",
    actions: [
      { title: "Open contract", value: "open", variant: "primary" },
      { title: "Archive anyway", value: "archive", variant: "tinted" },
      CANCEL_ACTION,
    ],
  });
}

export function useCustomerActions({ customer, contracts, hasHistory }) {
  const navigation = useNavigation();
  const runService = useServiceRunner();
  const currentDate = useCurrentDate();
  const customerId = customer.id;

  const editCustomer = () => navigation.navigate("CustomerForm", { customerId });
  const unarchiveCustomer = () => runService(setCustomerArchived, { customerId, isArchived: false });

  async function archiveCustomer() {
    const contract = contracts.find((item) => isContractRunning(item, currentDate));
    const answer = contract ? await askAboutRunningContract(contract) : "archive";
    if (answer === "open") navigation.navigate("ContractDetail", { contractId: contract.id });
    if (answer !== "archive") return;
    await runService(setCustomerArchived, { customerId, isArchived: true });
    showToast({ message: `${customer.name} archived`, onUndo: unarchiveCustomer });
  }

  async function offerArchive() {
    const isConfirmed = await showConfirm({
      title: "Archive instead?",
      message: `${customer.name} has estimates, invoices or contracts, so they can’t be deleted. Archiving takes them off your customer list and keeps the records.`,
      confirmTitle: "Archive",
      icon: "archive",
    });
    if (isConfirmed) await archiveCustomer();
  }

  async function deleteWithUndo() {
    const deletedCustomer = await runService(deleteCustomer, { customerId });
    navigation.goBack();
    showToast({
      message: `${customer.name} deleted`,
      onUndo: () => runService(restoreCustomer, { customer: deletedCustomer }),
    });
  }

  async function startEstimate() {
    navigation.push("EstimateEditor", { estimateId: await runService(createEstimate, { customerId }) });
  }

  function openMenu() {
    const isDeleteOffered = !(hasHistory && customer.isArchived);
    return showActionMenu({
      title: customer.name,
      actions: [
        { title: "Edit customer", icon: "create-outline", onPress: editCustomer },
        !customer.isArchived && {
          title: "New contract",
          icon: "calendar-outline",
          onPress: () => navigation.navigate("ContractForm", { customerId }),
        },
        customer.isArchived
          ? { title: "Unarchive", icon: "arrow-undo-outline", onPress: unarchiveCustomer }
          : { title: "Archive", icon: "archive-outline", onPress: archiveCustomer },
        isDeleteOffered && {
          title: "Delete customer",
          icon: "trash-outline",
          isDestructive: true,
          onPress: hasHistory ? offerArchive : deleteWithUndo,
        },
      ],
    });
  }

  return { editCustomer, unarchiveCustomer, startEstimate, openMenu };
}
