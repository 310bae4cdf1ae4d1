import { contractsTable } from "../../database/tables";
import { getInitialLastBilledMonth, includesMonth } from "../../domain/contracts/billingMonths";
import { toMonth } from "../../utils/dates";
import { getCurrentDate } from "../clock";
import { billContract } from "./billContracts";
import { listUnbilledCharges } from "./manualBilling";
import { rescheduleVisits } from "./scheduleVisits";

function getActivationChanges(contract, currentDate) {
  const month = toMonth(currentDate);
  const initialMonth = getInitialLastBilledMonth(contract, currentDate);
  return {
    isActive: true,
    lastBilledMonth: contract.lastBilledMonth > initialMonth ? contract.lastBilledMonth : initialMonth,
    pausedMonths: contract.pausedMonths.filter((pausedMonth) => pausedMonth !== month),
  };
}

function getDeactivationChanges(contract, currentDate) {
  const month = toMonth(currentDate);
  const isMonthOwed = contract.startDate <= currentDate && includesMonth(contract, month);
  return { isActive: false, pausedMonths: isMonthOwed ? [...contract.pausedMonths, month] : contract.pausedMonths };
}

/** Switches a contract on or off, and returns the charges that "Bill now" can then bill. */
export function setContractActive(context, { contractId, isActive }) {
  return context.database.runTransaction(async (handle) => {
    const currentDate = getCurrentDate(context);
    const previous = await billContract(handle, context, contractId);
    if (previous.isActive === isActive) return listUnbilledCharges(handle, context, previous);

    const changes = isActive
      ? getActivationChanges(previous, currentDate)
      : getDeactivationChanges(previous, currentDate);
    await contractsTable.update(handle, contractId, changes);
    const contract = { ...previous, ...changes };
    await rescheduleVisits(handle, context, contract, currentDate);
    return listUnbilledCharges(handle, context, contract);
  });
}
