import { summarizeAutomaticInvoices } from "../../database/repositories/contractRepository";
import { getSetting, putSetting } from "../../database/repositories/settingRepository";

const LAST_SEEN_NUMBER_KEY = "lastSeenAutomaticInvoiceNumber";

/** Returns `{ invoiceCount, afterInvoiceNumber, lastInvoiceNumber }` for automatic invoices not seen yet. */
export function getUnseenBilling({ database }) {
  return database.runQuery(async (handle) => {
    const afterInvoiceNumber = await getSetting(handle, LAST_SEEN_NUMBER_KEY, 0);
    return { ...(await summarizeAutomaticInvoices(handle, afterInvoiceNumber)), afterInvoiceNumber };
  });
}

export function markBillingSeen({ database }, { lastInvoiceNumber }) {
  return database.runTransaction((handle) => putSetting(handle, LAST_SEEN_NUMBER_KEY, lastInvoiceNumber));
}
