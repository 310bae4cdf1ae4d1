import { findContractsDueForBilling } from "../../database/repositories/contractRepository";
import { contractsTable } from "../../database/tables";
import { getLastEndedMonth, listUnbilledMonths } from "../../domain/contracts/billingMonths";
import { getCurrentDate } from "../clock";
import { invoiceEndedMonths } from "./contractInvoices";
import { extendSchedules } from "./scheduleVisits";

/** Bills one contract's ended months, and returns the contract with its new `lastBilledMonth`. */
export async function billEndedMonths(handle, context, contract) {
  const months = listUnbilledMonths(contract, getCurrentDate(context));
  if (months.length === 0) return contract;
  await invoiceEndedMonths(handle, context, contract, months);
  const lastBilledMonth = months.at(-1);
  await contractsTable.update(handle, contract.id, { lastBilledMonth });
  return { ...contract, lastBilledMonth };
}

/** Generates upcoming visits and raises every invoice that is due. Running it again adds nothing. */
export function billContracts(context) {
  return context.database.runTransaction(async (handle) => {
    await extendSchedules(handle, context);
    for (const contract of await findContractsDueForBilling(handle, getLastEndedMonth(getCurrentDate(context)))) {
      await billEndedMonths(handle, context, contract);
    }
  });
}
