import { useState } from "react";

import {
  FloatingActionButton,
  IconButton,
  PagedList,
  QueryView,
  Screen,
  SearchField,
  SegmentedControl,
} from "../../components";
import { ESTIMATE_STATUS_LABELS } from "../../domain/estimates/estimateStatus";
import { getEstimateSummary, listEstimates } from "../../services/estimates/listEstimates";
import { usePagedServiceQuery, useServiceQuery } from "../../state/useServiceQuery";
import { UnsentInvoicesBanner } from "../invoices/UnsentInvoicesBanner";
import { ReminderBanner } from "../reminders/ReminderBanner";
import { useReminderBanners } from "../reminders/useReminderBanners";
import { EstimateListEmptyState } from "./EstimateListEmptyState";
import { EstimateRow } from "./EstimateRow";
import { EstimateSummaryCard } from "./EstimateSummaryCard";

const STATUS_OPTIONS = Object.entries(ESTIMATE_STATUS_LABELS).map(([value, label]) => ({ value, label }));

export function EstimateListScreen({ navigation }) {
  const [status, setStatus] = useState("draft");
  const [typedText, setTypedText] = useState("");
  const searchText = typedText.trim();
  const isSearching = searchText !== "";
  const estimatesQuery = usePagedServiceQuery(listEstimates, { status, searchText });
  const summaryQuery = useServiceQuery(getEstimateSummary, { status });
  const reminders = useReminderBanners();
  const hasEstimates = summaryQuery.data?.hasEstimates;

  const startEstimate = () => navigation.navigate("CustomerPicker", { purpose: "newEstimate" });

  function renderList(summary) {
    const header = (
      <>
        <UnsentInvoicesBanner />
        {reminders.length > 0 ? <ReminderBanner reminders={reminders} /> : null}
        {summary.totals.length > 0 ? <EstimateSummaryCard {...summary} /> : null}
      </>
    );
    return (
      <PagedList
        key={status}
        query={estimatesQuery}
        header={isSearching ? null : header}
        renderRow={(estimate) => <EstimateRow estimate={estimate} />}
        empty={
          <EstimateListEmptyState
            {...summary}
            searchText={searchText}
            onCreate={startEstimate}
            onClearSearch={() => setTypedText("")}
          />
        }
      />
    );
  }

  // A search covers every status, so the tabs are hidden while it lasts.
  const toolbar = (
    <>
      <SearchField placeholder="Search customers" value={typedText} onChange={setTypedText} />
      {isSearching ? null : (
        <SegmentedControl role="tab" label="Status" options={STATUS_OPTIONS} value={status} onChange={setStatus} />
      )}
    </>
  );

  return (
    <Screen
      title="Estimates"
      header="large"
      layout="list"
      headerRight={
        <IconButton icon="stats-chart-outline" label="Reports" onPress={() => navigation.navigate("Reports")} />
      }
      toolbar={toolbar}
      floatingAction={
        hasEstimates || isSearching ? <FloatingActionButton title="New estimate" onPress={startEstimate} /> : null
      }
    >
      <QueryView query={summaryQuery}>{renderList}</QueryView>
    </Screen>
  );
}
