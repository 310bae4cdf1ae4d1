import { InvoiceDetailScreen } from "../../screens/invoices/InvoiceDetailScreen";
import { InvoiceExportScreen } from "../../screens/invoices/InvoiceExportScreen";
import { InvoiceListScreen } from "../../screens/invoices/InvoiceListScreen";
import { PaymentFormScreen } from "../../screens/invoices/PaymentFormScreen";
import { UnsentInvoicesScreen } from "../../screens/invoices/UnsentInvoicesScreen";
import { FORM_OPTIONS } from "../screenOptions";

export const invoiceRoutes = {
  tab: { name: "Invoices", getComponent: () => InvoiceListScreen },
  screens: [
    { name: "InvoiceDetail", getComponent: () => InvoiceDetailScreen },
    { name: "PaymentForm", getComponent: () => PaymentFormScreen, options: FORM_OPTIONS },
    { name: "UnsentInvoices", getComponent: () => UnsentInvoicesScreen },
    { name: "InvoiceExport", getComponent: () => InvoiceExportScreen },
  ],
};
