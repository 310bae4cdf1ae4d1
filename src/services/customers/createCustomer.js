import { customersTable } from "../../database/tables";
import { normalizeSearchText } from "../../utils/searchText";
import { getTimestamp } from "../clock";

export function buildCustomerSearchText({ name, siteAddress = "", phone = "" }) {
  return normalizeSearchText(`${name} ${siteAddress} ${phone}`);
}

/** Returns the id of the new customer. */
export async function createCustomer(context, { name, phone = "", email = "", siteAddress = "", notes = "" }) {
  const customer = { id: context.device.ids.createId(), name, phone, email, siteAddress, notes };
  const row = { ...customer, searchText: buildCustomerSearchText(customer), createdAt: getTimestamp(context) };
  await context.database.runTransaction((handle) => customersTable.insert(handle, row));
  return customer.id;
}
