import { useState } from "react";

import { EmptyState, IconButton, PagedList, Screen, SearchField, SegmentedControl } from "../../components";
import { getInvoiceSummary, listInvoices } from "../../services/invoices/listInvoices";
import { usePagedServiceQuery, useServiceQuery } from "../../state/useServiceQuery";
import { InvoiceRow } from "./InvoiceRow";
import { ReceivablesCard } from "./ReceivablesCard";
import { UnsentInvoicesBanner } from "./UnsentInvoicesBanner";

const FILTER_OPTIONS = [
  { value: "open", label: "Open" },
  { value: "overdue", label: "Overdue" },
  { value: "paid", label: "Paid" },
  { value: "void", label: "Void" },
];

const EMPTY_FILTER_TEXTS = {
  open: { title: "Nothing is owed", message: "Every invoice is settled. New ones wait here until they are paid." },
  overdue: { title: "Nothing is overdue", message: "An open invoice shows here the day after it falls due." },
  paid: { title: "No paid invoices yet", message: "Open an invoice and add its payments. Once paid, it moves here." },
  void: { title: "No void invoices", message: "An invoice that you void keeps its number and stays here." },
};

const renderInvoice = (invoice) => <InvoiceRow invoice={invoice} />;

export function InvoiceListScreen({ navigation }) {
  const [filter, setFilter] = useState("open");
  const [searchText, setSearchText] = useState("");
  const isSearching = searchText.trim() !== "";
  const query = usePagedServiceQuery(listInvoices, isSearching ? { searchText } : { filter });
  const { hasInvoices = true, receivables = [] } = useServiceQuery(getInvoiceSummary).data ?? {};

  function renderEmptyState() {
    if (!hasInvoices) {
      return (
        <EmptyState
          illustration="invoices"
          title="No invoices yet"
          message="Open an accepted estimate and convert it to an invoice. Contracts raise their own each month."
          action={{ title: "Go to estimates", onPress: () => navigation.navigate("Estimates") }}
        />
      );
    }
    if (isSearching) {
      return (
        <EmptyState
          illustration="search"
          title="No invoices match"
          message="Try a customer’s name, the job, or an invoice or quote number."
          secondaryAction={{ title: "Show all invoices", onPress: () => setSearchText("") }}
        />
      );
    }
    return <EmptyState illustration="invoices" isCompact {...EMPTY_FILTER_TEXTS[filter]} />;
  }

  const headerButtons = (
    <>
      <IconButton icon="stats-chart-outline" label="Reports" onPress={() => navigation.navigate("Reports")} />
      <IconButton
        icon="download-outline"
        label="Export for bookkeeper"
        onPress={() => navigation.navigate("InvoiceExport")}
      />
    </>
  );
  const toolbar = (
    <>
      <SearchField placeholder="Search all invoices" value={searchText} onChange={setSearchText} />
      {!isSearching && (
        <SegmentedControl role="tab" label="Status" options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
      )}
    </>
  );
  const listHeader = (
    <>
      <UnsentInvoicesBanner />
      {receivables.map((entry) => (
        <ReceivablesCard key={entry.currency} receivables={entry} />
      ))}
    </>
  );

  return (
    <Screen title="Invoices" header="large" layout="list" headerRight={headerButtons} toolbar={hasInvoices && toolbar}>
      <PagedList
        query={query}
        renderRow={renderInvoice}
        header={!isSearching && listHeader}
        empty={renderEmptyState()}
      />
    </Screen>
  );
}
