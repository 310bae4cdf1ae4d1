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
import { BillingBanner } from "./BillingBanner";
import { ContractRow } from "./ContractRow";
import { VisitAgenda } from "./VisitAgenda";
import { WeekSummaryCard } from "./WeekSummaryCard";

const VIEW_OPTIONS = [
  { value: "week", label: "This week" },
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

function WeekAgenda({ undecidedVisitCount, onOpenUndecided }) {
  return (
    <VisitAgenda
      listVisits={listWeekVisits}
      header={
        <>
          <WeekSummaryCard />
          <BillingBanner />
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
          title="No visits this week"
          message="Visits from your contracts show here, Monday to Sunday."
          isCompact
        />
      }
    />
  );
}

export function ContractListScreen({ navigation }) {
  const [view, setView] = useState("week");
  const overviewQuery = useServiceQuery(getContractOverview);
  const newContractAction = {
    title: "New contract",
    icon: "add",
    onPress: () => navigation.navigate("CustomerPicker", { purpose: "newContract" }),
  };

  function renderScreen({ contractCount, undecidedVisitCount }) {
    if (contractCount === 0) {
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
        {view === "week" ? (
          <WeekAgenda
            undecidedVisitCount={undecidedVisitCount}
            onOpenUndecided={() => navigation.navigate("UndecidedVisits")}
          />
        ) : (
          <ContractList />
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
