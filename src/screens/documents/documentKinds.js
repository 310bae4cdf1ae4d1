import { buildEstimateDocument } from "../../services/documents/buildEstimateDocument";
import { buildInvoiceDocument } from "../../services/invoices/buildInvoiceDocument";
import { offerMarkEstimateSent } from "../estimates/sendEstimate";
import { offerMarkInvoiceSent } from "../invoices/offerMarkInvoiceSent";

/** Route params cannot hold functions, so a document is named by its kind. */
export const DOCUMENT_KINDS = {
  estimate: { buildDocument: buildEstimateDocument, offerMarkSent: offerMarkEstimateSent },
  invoice: { buildDocument: buildInvoiceDocument, offerMarkSent: offerMarkInvoiceSent },
};
