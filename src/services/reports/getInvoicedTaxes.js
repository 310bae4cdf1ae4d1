import { sumInvoicedTaxByName } from "../../database/repositories/reportRepository";

/** Returns `{ name, amountCents }` for each tax. `scope` is `{ currency, startDate, endDate }`. */
export function getInvoicedTaxes({ database }, scope) {
  return database.runQuery((handle) => sumInvoicedTaxByName(handle, scope));
}
