import { InvoiceDetailScreen } from "../../screens/invoices/InvoiceDetailScreen";
import { InvoiceExportScreen } from "../../screens/invoices/InvoiceExportScreen";
import { InvoiceListScreen } from "../../screens/invoices/InvoiceListScreen";
import { PaymentFormScreen } from "../../screens/invoices/PaymentFormScreen";
import { UnsentInvoicesScreen } from "../../screens/invoices/UnsentInvoicesScreen";
import { FORM_OPTIONS } from "../screenOptions";

export const invoiceRoutes = {
  tab: { name: "Invoices", component: InvoiceListScreen },
  screens: [
    { name: "InvoiceDetail", component: InvoiceDetailScreen },
    { name: "PaymentForm", component: PaymentFormScreen, options: FORM_OPTIONS },
    { name: "UnsentInvoices", component: UnsentInvoicesScreen },
    { name: "InvoiceExport", component: InvoiceExportScreen },
  ],
};
