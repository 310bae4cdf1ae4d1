import { findBusinessProfile } from "../../database/repositories/businessProfileRepository";
import { findContractInvoicePeriods } from "../../database/repositories/invoiceRepository";
import { countDoneVisits } from "../../database/repositories/visitRepository";
import { contractsTable, customersTable } from "../../database/tables";
import { getInitialLastBilledMonth, listAddedPastMonths } from "../../domain/contracts/billingMonths";
import { sumContractLines } from "../../domain/contracts/contractLines";
import { addMonthsToMonth, getLastDateOfMonth, toMonth } from "../../utils/dates";
import { RuleError } from "../../utils/RuleError";
import { getCurrentDate, getTimestamp } from "../clock";
import { billContract } from "./billContracts";
import { invoiceEndedMonths } from "./contractInvoices";
import { insertScheduledVisits, rescheduleVisits } from "./scheduleVisits";

// terms: { title, billing, lineItems, taxes, schedule, startDate, endDate }.
// firstBillingMonth: an ended month from which the owner chose to bill, or null.

/** Returns the id of the new contract. `currency` defaults to the profile's. */
export function createContract(context, params) {
  const { customerId, measurementSetId = null, terms, currency, firstBillingMonth = null } = params;
  return context.database.runTransaction(async (handle) => {
    const currentDate = getCurrentDate(context);
    const contract = {
      ...terms,
      id: context.device.ids.createId(),
      customerId,
      measurementSetId,
      currency: currency ?? (await findBusinessProfile(handle)).currency,
      amountCents: sumContractLines(terms.lineItems),
      isActive: true,
      lastBilledMonth: firstBillingMonth
        ? addMonthsToMonth(firstBillingMonth, -1)
        : getInitialLastBilledMonth(terms, currentDate),
      scheduledThroughDate: currentDate,
      createdAt: getTimestamp(context),
      searchText: (await customersTable.findById(handle, customerId)).searchText,
    };
    await contractsTable.insert(handle, contract);
    await rescheduleVisits(handle, context, contract, `${firstBillingMonth ?? toMonth(currentDate)}-01`);
    await billContract(handle, context, contract.id);
    return contract.id;
  });
}

export async function hasBillingHistory(handle, contractId) {
  const invoicePeriods = await findContractInvoicePeriods(handle, contractId);
  return invoicePeriods.length > 0 || (await countDoneVisits(handle, contractId)) > 0;
}

async function assertBillingChangeAllowed(handle, previous, { billing }) {
  if (billing === previous.billing || !(await hasBillingHistory(handle, previous.id))) return;
  throw new RuleError(`billing cannot change from ${previous.billing} to ${billing} after a visit or invoice`, {
    userMessage: "This contract already has visits or invoices. To bill another way, end it and start a new one.",
  });
}

async function billAddedMonths(handle, context, contract, months) {
  const ranges = months.map((month) => ({ contract, firstDate: `${month}-01`, lastDate: getLastDateOfMonth(month) }));
  await insertScheduledVisits(handle, ranges);
  await invoiceEndedMonths(handle, context, [{ contract, months }]);
}

/** Ended months are billed at the previous terms first, so an edit applies from the current month on. */
export function updateContract(context, { contractId, terms, firstBillingMonth = null }) {
  return context.database.runTransaction(async (handle) => {
    const currentDate = getCurrentDate(context);
    const previous = await billContract(handle, context, contractId);
    await assertBillingChangeAllowed(handle, previous, terms);

    const hasNewDates = terms.startDate !== previous.startDate || terms.endDate !== previous.endDate;
    const changes = {
      ...terms,
      amountCents: sumContractLines(terms.lineItems),
      lastBilledMonth: hasNewDates ? getInitialLastBilledMonth(terms, currentDate) : previous.lastBilledMonth,
    };
    await contractsTable.update(handle, contractId, changes);

    const contract = { ...previous, ...changes };
    await rescheduleVisits(handle, context, contract, currentDate);
    if (firstBillingMonth !== null) {
      const addedMonths = listAddedPastMonths(terms, previous, currentDate);
      await billAddedMonths(
        handle,
        context,
        contract,
        addedMonths.filter((month) => month >= firstBillingMonth),
      );
    }
  });
}

export function deleteContract({ database }, { contractId }) {
  return database.runTransaction(async (handle) => {
    if (await hasBillingHistory(handle, contractId)) {
      throw new RuleError(`contract ${contractId} has done visits or invoices`, {
        userMessage: "This contract has visits or invoices, so it stays on record. Switch it off instead.",
      });
    }
    await contractsTable.remove(handle, contractId);
  });
}
