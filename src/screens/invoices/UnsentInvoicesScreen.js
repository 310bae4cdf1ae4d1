import { Button, EmptyState, Notice, PagedList, Screen } from "../../components";
import { formatInvoiceNumber } from "../../domain/documentNumbers";
import { listInvoices } from "../../services/invoices/listInvoices";
import { usePagedServiceQuery } from "../../state/useServiceQuery";
import { useDocumentActions } from "../documents/useDocumentActions";
import { InvoiceRow } from "./InvoiceRow";

function SendButton({ invoice }) {
  const { sharePdf, emailPdf } = useDocumentActions("invoice", { invoiceId: invoice.id });
  const invoiceNumber = formatInvoiceNumber(invoice.invoiceNumber);
  return invoice.customerEmail ? (
    <Button title={`Email ${invoiceNumber}`} icon="mail-outline" onPress={emailPdf} />
  ) : (
    <Button title={`Share ${invoiceNumber}`} icon="share-outline" onPress={sharePdf} />
  );
}

/** The main action sends the first invoice, which then leaves the list. */
export function UnsentInvoicesScreen({ navigation }) {
  const query = usePagedServiceQuery(listInvoices, { filter: "unsent" });
  const [firstInvoice] = query.items;
  return (
    <Screen title="Invoices to send" layout="list" bottomBar={firstInvoice && <SendButton invoice={firstInvoice} />}>
      <PagedList
        query={query}
        header={
          firstInvoice && <Notice tone="blue" message="Send them in turn from the top, or open one to check it." />
        }
        renderRow={(invoice) => <InvoiceRow invoice={invoice} />}
        empty={
          <EmptyState
            illustration="invoices"
            title="All sent"
            message="They wait under Invoices until they are paid."
            action={{ title: "Done", onPress: () => navigation.goBack() }}
          />
        }
      />
    </Screen>
  );
}
