import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { Button, EmptyState, IconButton, PagedList, QueryScreen, Screen, SegmentedControl } from "../../components";
import { listContractVisits } from "../../services/contracts/listVisits";
import { getContractRecord } from "../../services/contracts/readContracts";
import { listInvoices } from "../../services/invoices/listInvoices";
import { useCurrentDate } from "../../state/useCurrentDate";
import { usePagedServiceQuery, useServiceQuery } from "../../state/useServiceQuery";
import { InvoiceRow } from "../invoices/InvoiceRow";
import { ContractSummary } from "./ContractSummary";
import { useContractActions } from "./useContractActions";
import { VisitRow } from "./VisitRow";

const VIEW_OPTIONS = [
  { value: "log", label: "Visit log" },
  { value: "upcoming", label: "Coming up" },
  { value: "invoices", label: "Invoices" },
];

const EMPTY_STATES = {
  log: { illustration: "contracts", title: "No visits so far", message: "Each visit shows here from its day on." },
  upcoming: { illustration: "contracts", title: "Nothing coming up", message: "Add a visit, or change the schedule." },
  invoices: { illustration: "invoices", title: "No invoices yet", message: "The first is raised when the month ends." },
};

function ContractDetail({ record }) {
  const navigation = useNavigation();
  const currentDate = useCurrentDate();
  const actions = useContractActions(record);
  const [view, setView] = useState("log");
  const contractId = record.contract.id;
  const isInvoiceView = view === "invoices";
  const visitQuery = usePagedServiceQuery(listContractVisits, { contractId, isUpcoming: view === "upcoming" });
  const invoiceQuery = usePagedServiceQuery(listInvoices, { contractId }, { isEnabled: isInvoiceView });

  return (
    <Screen
      title={record.customer.name}
      subtitle={record.contract.title}
      layout="list"
      headerRight={<IconButton icon="ellipsis-horizontal" label="More actions" onPress={actions.openMenu} />}
      bottomBar={
        <Button
          title="Add visit"
          icon="add"
          onPress={() => navigation.navigate("VisitForm", { contractId, customerName: record.customer.name })}
        />
      }
    >
      <PagedList
        query={isInvoiceView ? invoiceQuery : visitQuery}
        header={
          <>
            <ContractSummary record={record} actions={actions} currentDate={currentDate} />
            <SegmentedControl role="tab" label="View" options={VIEW_OPTIONS} value={view} onChange={setView} />
          </>
        }
        renderRow={(item) =>
          isInvoiceView ? (
            <InvoiceRow invoice={item} />
          ) : (
            <VisitRow visit={item} currentDate={currentDate} isInContractLog />
          )
        }
        empty={<EmptyState {...EMPTY_STATES[view]} isCompact />}
      />
    </Screen>
  );
}

export function ContractDetailScreen({ route }) {
  const query = useServiceQuery(getContractRecord, { contractId: route.params.contractId });
  return (
    <QueryScreen query={query} title="Contract">
      {(record) => <ContractDetail record={record} />}
    </QueryScreen>
  );
}
