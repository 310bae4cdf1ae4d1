import { useNavigation } from "@react-navigation/native";

import { showActionMenu, showConfirm, showToast } from "../../components";
import { describeCharge } from "../../domain/contracts/contractStatus";
import { billNow, setMonthWaived } from "../../services/contracts/manualBilling";
import { deleteContract } from "../../services/contracts/saveContract";
import { setContractActive } from "../../services/contracts/setContractActive";
import { useServiceRunner } from "../../state/ServiceProvider";
import { formatMonth } from "../../utils/dates";
import { formatMoney, sumCents } from "../../utils/money";
import { joinWithAnd } from "../../utils/text";

export function useContractActions({ contract, customer, hasBillingHistory }) {
  const navigation = useNavigation();
  const runService = useServiceRunner();
  const contractId = contract.id;

  async function billCharges(charges) {
    const invoices = [];
    for (const { periodMonth } of charges) invoices.push(await runService(billNow, { contractId, periodMonth }));
    navigation.navigate("InvoiceDetail", { invoiceId: invoices.at(-1).id });
  }

  async function waiveMonth(periodMonth) {
    const saveWaiver = (isWaived) => runService(setMonthWaived, { contractId, periodMonth, isWaived });
    await saveWaiver(true);
    showToast({ message: `${formatMonth(periodMonth)} won’t be billed`, onUndo: () => saveWaiver(false) });
  }

  async function setActive(isActive) {
    const charges = await runService(setContractActive, { contractId, isActive });
    if (isActive || charges.length === 0) return;
    const owedAmount = formatMoney(sumCents(charges, (charge) => charge.amountCents));
    const isConfirmed = await showConfirm({
      icon: "receipt",
      title: "Bill what is owed?",
      message: `${owedAmount} for ${joinWithAnd(charges.map(describeCharge))} is not on an invoice yet.`,
      confirmTitle: "Bill now",
      cancelTitle: "Not now",
    });
    if (isConfirmed) await billCharges(charges);
  }

  async function confirmDeletion() {
    const isConfirmed = await showConfirm({
      title: "Delete this contract?",
      message: "Its planned visits go with it. This can’t be undone.",
      confirmTitle: "Delete contract",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runService(deleteContract, { contractId });
    navigation.goBack();
  }

  function openMenu() {
    return showActionMenu({
      title: contract.title,
      actions: [
        {
          title: "Edit contract",
          icon: "create-outline",
          onPress: () => navigation.navigate("ContractForm", { contractId }),
        },
        {
          title: "Open customer",
          icon: "person-outline",
          onPress: () => navigation.navigate("CustomerDetail", { customerId: customer.id }),
        },
        !hasBillingHistory && {
          title: "Delete contract",
          icon: "trash-outline",
          isDestructive: true,
          onPress: confirmDeletion,
        },
      ],
    });
  }

  return { billCharges, waiveMonth, setActive, openMenu };
}
