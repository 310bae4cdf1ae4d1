import { findCustomerPage, findNewestCustomers, hasAnyCustomer } from "../../database/repositories/customerRepository";

export function listCustomers({ database }, { isArchived = false, searchText = "", afterRow, limit }) {
  return database.runQuery((handle) => findCustomerPage(handle, { isArchived, searchText, afterRow, limit }));
}

/** Returns the active customers that match `searchText`, or the newest ones when it is blank. */
export function suggestCustomers({ database }, { searchText, limit }) {
  return database.runQuery((handle) =>
    searchText.trim() === ""
      ? findNewestCustomers(handle, limit)
      : findCustomerPage(handle, { isArchived: false, searchText, limit }),
  );
}

export function getCustomerSummary({ database }) {
  return database.runQuery(async (handle) => ({
    hasActive: await hasAnyCustomer(handle, { isArchived: false }),
    hasArchived: await hasAnyCustomer(handle, { isArchived: true }),
  }));
}
