import { findContractsDueForBilling } from "../../database/repositories/contractRepository";
import { contractsTable } from "../../database/tables";
import { getLastEndedMonth, listUnbilledMonths } from "../../domain/contracts/billingMonths";
import { getCurrentDate } from "../clock";
import { invoiceEndedMonths } from "./contractInvoices";
import { loadContract } from "./loadContract";
import { extendSchedules } from "./scheduleVisits";

async function billEndedMonths(handle, context, contracts) {
  const currentDate = getCurrentDate(context);
  const contractMonths = contracts
    .map((contract) => ({ contract, months: listUnbilledMonths(contract, currentDate) }))
    .filter(({ months }) => months.length > 0);
  await invoiceEndedMonths(handle, context, contractMonths);
  const lastBilledMonths = contractMonths.map(({ contract, months }) => [contract.id, months.at(-1)]);
  await contractsTable.updateColumn(handle, "lastBilledMonth", lastBilledMonths);
}

/** Bills one contract's ended months, and returns the contract with its new `lastBilledMonth`. */
export async function billContract(handle, context, contractId) {
  await billEndedMonths(handle, context, [await loadContract(handle, contractId)]);
  return loadContract(handle, contractId);
}

/** Generates upcoming visits and raises every invoice that is due. Running it again adds no invoice. */
export function billContracts(context) {
  return context.database.runTransaction(async (handle) => {
    await extendSchedules(handle, context);
    const contracts = await findContractsDueForBilling(handle, getLastEndedMonth(getCurrentDate(context)));
    await billEndedMonths(handle, context, contracts);
  });
}
