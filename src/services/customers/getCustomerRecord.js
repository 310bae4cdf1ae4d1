import { findCustomerHistory } from "../../database/repositories/customerRepository";
import { customersTable } from "../../database/tables";

/** Returns `{ customer, estimates, invoices, contracts, hasHistory }`, or null for an unknown `customerId`. */
export async function loadCustomerRecord(handle, customerId) {
  const customer = await customersTable.findById(handle, customerId);
  if (!customer) return null;
  const history = await findCustomerHistory(handle, customerId);
  return { customer, ...history, hasHistory: Object.values(history).some((rows) => rows.length > 0) };
}

export function getCustomerRecord({ database }, { customerId }) {
  return database.runQuery((handle) => loadCustomerRecord(handle, customerId));
}
