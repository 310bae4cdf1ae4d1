import { useState } from "react";

import {
  EmptyState,
  FloatingActionButton,
  Notice,
  PagedList,
  QueryScreen,
  Screen,
  SearchField,
  SegmentedControl,
} from "../../components";
import { listWeekVisits } from "../../services/contracts/listVisits";
import { getContractOverview, listContracts } from "../../services/contracts/readContracts";
import { useCurrentDate } from "../../state/useCurrentDate";
import { usePagedServiceQuery, useServiceQuery } from "../../state/useServiceQuery";
import { formatCount } from "../../utils/text";
import { UnsentInvoicesBanner } from "../invoices/UnsentInvoicesBanner";
import { ContractRow } from "./ContractRow";
import { VisitAgenda } from "./VisitAgenda";
import { WeekSummaryCard } from "./WeekSummaryCard";

const VIEW_OPTIONS = [
  { value: "thisWeek", label: "This week" },
  { value: "nextWeek", label: "Next week" },
  { value: "contracts", label: "All contracts" },
];

function ContractList() {
  const currentDate = useCurrentDate();
  const [searchText, setSearchText] = useState("");
  const query = usePagedServiceQuery(listContracts, { searchText });
  return (
    <PagedList
      query={query}
      header={<SearchField value={searchText} onChange={setSearchText} placeholder="Search customers" />}
      renderRow={(contract) => <ContractRow contract={contract} currentDate={currentDate} />}
      empty={<EmptyState illustration="search" title="No match" message="Try another name or street." isCompact />}
    />
  );
}

function WeekAgenda({ isNextWeek, undecidedVisitCount, onOpenUndecided }) {
  return (
    <VisitAgenda
      listVisits={listWeekVisits}
      params={{ weekOffset: isNextWeek ? 1 : 0 }}
      header={
        <>
          {!isNextWeek && <WeekSummaryCard />}
          <UnsentInvoicesBanner />
          {undecidedVisitCount > 0 && (
            <Notice
              tone="amber"
              icon="help-circle"
              message={`${formatCount(undecidedVisitCount, "past visit")} not ticked or skipped.`}
              action={{ title: "Review past visits", onPress: onOpenUndecided }}
            />
          )}
        </>
      }
      empty={
        <EmptyState
          illustration="contracts"
          title={isNextWeek ? "No visits next week" : "No visits this week"}
          message="Visits from your contracts show here, Monday to Sunday."
          isCompact
        />
      }
    />
  );
}

export function ContractListScreen({ navigation }) {
  const [view, setView] = useState("thisWeek");
  const overviewQuery = useServiceQuery(getContractOverview);
  const newContractAction = {
    title: "New contract",
    icon: "add",
    onPress: () => navigation.navigate("CustomerPicker", { purpose: "newContract" }),
  };

  function renderScreen({ hasContracts, undecidedVisitCount }) {
    if (!hasContracts) {
      return (
        <Screen title="Contracts" header="large">
          <EmptyState
            illustration="contracts"
            title="No contracts yet"
            message="Set up regular mowing or upkeep once. Tick off the visits, and each month’s invoice is raised for you."
            action={newContractAction}
          />
        </Screen>
      );
    }
    return (
      <Screen
        title="Contracts"
        header="large"
        layout="list"
        toolbar={<SegmentedControl role="tab" label="View" options={VIEW_OPTIONS} value={view} onChange={setView} />}
        floatingAction={<FloatingActionButton {...newContractAction} />}
      >
        {view === "contracts" ? (
          <ContractList />
        ) : (
          <WeekAgenda
            isNextWeek={view === "nextWeek"}
            undecidedVisitCount={undecidedVisitCount}
            onOpenUndecided={() => navigation.navigate("UndecidedVisits")}
          />
        )}
      </Screen>
    );
  }

  return (
    <QueryScreen query={overviewQuery} title="Contracts" header="large">
      {renderScreen}
    </QueryScreen>
  );
}
