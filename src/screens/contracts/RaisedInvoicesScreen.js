import { EmptyState, Notice, PagedList, Screen } from "../../components";
import { listInvoices } from "../../services/invoices/listInvoices";
import { usePagedServiceQuery } from "../../state/useServiceQuery";
import { InvoiceRow } from "../invoices/InvoiceRow";

export function RaisedInvoicesScreen({ route }) {
  const query = usePagedServiceQuery(listInvoices, { automaticAfterNumber: route.params.afterInvoiceNumber });
  return (
    <Screen title="New invoices" subtitle="Raised from your contracts" layout="list">
      <PagedList
        query={query}
        header={<Notice tone="blue" message="Nothing has been sent yet. Open an invoice to share or email it." />}
        renderRow={(invoice) => <InvoiceRow invoice={invoice} />}
        empty={
          <EmptyState illustration="invoices" title="All voided" message="You can bill again from each contract." />
        }
      />
    </Screen>
  );
}
