import { buildEstimateDocument } from "../../services/documents/buildEstimateDocument";
import { buildInvoiceDocument } from "../../services/invoices/buildInvoiceDocument";

/** Route params cannot hold functions, so a document is named by its kind. */
export const DOCUMENT_BUILDERS = { estimate: buildEstimateDocument, invoice: buildInvoiceDocument };
