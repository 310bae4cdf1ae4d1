import { countCustomers, findCustomerPage, findNewestCustomers } from "../../database/repositories/customerRepository";

export function listCustomers({ database }, { isArchived = false, searchText = "", offset, limit }) {
  return database.runQuery((handle) => findCustomerPage(handle, { isArchived, searchText, offset, limit }));
}

/** Returns the active customers that match `searchText`, or the newest ones when it is blank. */
export function suggestCustomers({ database }, { searchText, limit }) {
  return database.runQuery((handle) =>
    searchText.trim() === ""
      ? findNewestCustomers(handle, limit)
      : findCustomerPage(handle, { isArchived: false, searchText, offset: 0, limit }),
  );
}

/** Returns `{ activeCount, archivedCount }`. */
export function getCustomerCounts({ database }) {
  return database.runQuery(countCustomers);
}
