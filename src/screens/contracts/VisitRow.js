import { useNavigation } from "@react-navigation/native";
import { memo } from "react";

import { Badge, CheckboxRow, IconButton, showActionMenu, showToast } from "../../components";
import { formatInvoiceNumber } from "../../domain/documentNumbers";
import { setVisitStatus } from "../../services/contracts/editVisit";
import { useServiceRunner } from "../../state/ServiceProvider";
import { formatDate } from "../../utils/dates";

function getVisitBadge(visit, currentDate) {
  if (visit.isBilled) return { label: formatInvoiceNumber(visit.invoiceNumber), tone: "green" };
  if (visit.status === "skipped") return { label: "Skipped", tone: "neutral" };
  if (visit.status === "planned" && visit.date < currentDate) return { label: "Not ticked", tone: "amber" };
  return null;
}

/** One tap ticks the visit. In a contract's own log the row is titled by its date, elsewhere by its customer. */
export const VisitRow = memo(function VisitRow({ visit, currentDate, isInContractLog = false, hasTickUndo = false }) {
  const navigation = useNavigation();
  const runService = useServiceRunner();
  const { id: visitId, contractId, customerName, status, isBilled } = visit;
  const dateText = formatDate(visit.date, visit.currency, "weekday");
  const visitName = isInContractLog ? dateText : `${customerName}, ${dateText}`;
  const badge = getVisitBadge(visit, currentDate);

  const saveStatus = (nextStatus) => runService(setVisitStatus, { visitId, status: nextStatus });

  async function saveStatusWithUndo(nextStatus, message) {
    await saveStatus(nextStatus);
    showToast({ message, onUndo: () => saveStatus(status) });
  }

  function tickVisit(isDone) {
    if (isDone && hasTickUndo) return saveStatusWithUndo("done", "Visit done");
    return saveStatus(isDone ? "done" : "planned");
  }

  function openMenu() {
    return showActionMenu({
      title: visitName,
      actions: [
        status === "planned" && {
          title: "Skip visit",
          subtitle: "Rained out, or not needed",
          icon: "rainy-outline",
          onPress: () => saveStatusWithUndo("skipped", "Visit skipped"),
        },
        status === "skipped" && { title: "Put back", icon: "arrow-undo-outline", onPress: () => saveStatus("planned") },
        !isBilled && {
          title: "Move to another day",
          icon: "calendar-outline",
          onPress: () => navigation.navigate("VisitForm", { visitId, customerName, date: visit.date }),
        },
        isBilled && {
          title: "Open invoice",
          icon: "receipt-outline",
          onPress: () => navigation.navigate("InvoiceDetail", { invoiceId: visit.invoiceId }),
        },
        !isInContractLog && {
          title: "Open contract",
          icon: "repeat-outline",
          onPress: () => navigation.navigate("ContractDetail", { contractId }),
        },
        !isInContractLog && {
          title: "Open customer",
          subtitle: "Call, text or read your notes",
          icon: "person-outline",
          onPress: () => navigation.navigate("CustomerDetail", { customerId: visit.customerId }),
        },
      ],
    });
  }

  return (
    <CheckboxRow
      label={visitName}
      title={isInContractLog ? dateText : customerName}
      subtitle={isInContractLog ? null : [visit.title, visit.siteAddress].filter(Boolean).join("\n")}
      titleAccessory={badge && <Badge {...badge} />}
      value={status === "done"}
      onChange={tickVisit}
      accessory={
        <IconButton icon="ellipsis-horizontal" variant="plain" label={`More for ${visitName}`} onPress={openMenu} />
      }
    />
  );
});
