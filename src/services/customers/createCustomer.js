import { customersTable } from "../../database/tables/businessTables";
import { normalizeSearchText } from "../../utils/searchText";
import { getTimestamp } from "../clock";

export function buildCustomerSearchText({ name, siteAddress = "", phone = "" }) {
  return normalizeSearchText(`${name} ${siteAddress} ${phone}`);
}

/** Returns the id of the new customer. */
export async function insertCustomer(handle, context, { name, phone = "", email = "", siteAddress = "", notes = "" }) {
  const customer = { id: context.device.ids.createId(), name, phone, email, siteAddress, notes };
  await customersTable.insert(handle, {
    ...customer,
    searchText: buildCustomerSearchText(customer),
    createdAt: getTimestamp(context),
  });
  return customer.id;
}

export function createCustomer(context, fields) {
  return context.database.runTransaction((handle) => insertCustomer(handle, context, fields));
}
