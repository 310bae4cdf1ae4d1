import { customersTable } from "../../database/tables";
import { RuleError } from "../../utils/RuleError";
import { buildCustomerSearchText } from "./createCustomer";
import { loadCustomerRecord } from "./getCustomerRecord";

/** `values` is the output of `customerSchema`. */
export function updateCustomer({ database }, { customerId, values }) {
  const changes = { ...values, searchText: buildCustomerSearchText(values) };
  return database.runTransaction((handle) => customersTable.update(handle, customerId, changes));
}

export function setCustomerArchived({ database }, { customerId, isArchived }) {
  return database.runTransaction((handle) => customersTable.update(handle, customerId, { isArchived }));
}

/** Returns the deleted row, which `restoreCustomer` takes. */
export function deleteCustomer({ database }, { customerId }) {
  return database.runTransaction(async (handle) => {
    const { customer, hasHistory } = await loadCustomerRecord(handle, customerId);
    if (hasHistory) {
      throw new RuleError(`customerId ${customerId} is referenced by estimates, invoices or contracts`, {
        userMessage: `${customer.name} has estimates, invoices or contracts. Archive them instead.`,
      });
    }
    await customersTable.remove(handle, customerId);
    return customer;
  });
}

export function restoreCustomer({ database }, { customer }) {
  return database.runTransaction((handle) => customersTable.insert(handle, customer));
}
