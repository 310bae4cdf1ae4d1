import {
  findContractInvoicePeriods,
  findInvoice,
  findVoidInvoicesWithPayments,
} from "../../database/repositories/invoiceRepository";
import { moveInvoicePayments } from "../../database/repositories/paymentRepository";
import { findUnbilledVisits } from "../../database/repositories/visitRepository";
import { contractsTable } from "../../database/tables";
import { listManuallyBillableMonths } from "../../domain/contracts/billingMonths";
import { createMonthCharge, createVisitsCharge } from "../../domain/contracts/charges";
import { RuleError } from "../../utils/RuleError";
import { getCurrentDate } from "../clock";
import { updateInvoiceBalance } from "../payments/account";
import { invoiceCharges } from "./contractInvoices";
import { loadContract } from "./loadContract";

/** Lists what "Bill now" can bill, before tax: one `{ periodMonth }` a month, or one `{ visits }` for all visits. */
export async function listUnbilledCharges(handle, context, contract) {
  const invoicePeriods = await findContractInvoicePeriods(handle, contract.id);
  const months = listManuallyBillableMonths(contract, invoicePeriods, getCurrentDate(context));
  const visits = await findUnbilledVisits(handle, contract.id);
  const charges = [...months.map((month) => createMonthCharge(contract, month)), createVisitsCharge(visits)];
  return charges.filter((charge) => charge.amountCents > 0);
}

/** Moves the payments of the void invoices that `invoice` replaces: those of its month, or any for visits. */
async function transferVoidPayments(handle, invoice) {
  for (const voidInvoice of await findVoidInvoicesWithPayments(handle, invoice.contractId)) {
    if (invoice.currency !== voidInvoice.currency) continue;
    if (invoice.periodMonth !== null && invoice.periodMonth !== voidInvoice.periodMonth) continue;
    await moveInvoicePayments(handle, { fromInvoiceId: voidInvoice.id, toInvoiceId: invoice.id });
    await updateInvoiceBalance(handle, { invoiceId: voidInvoice.id });
  }
  await updateInvoiceBalance(handle, { invoiceId: invoice.id });
}

/** Bills one month of a monthly contract, or all unbilled visits if `periodMonth` is null. Returns the invoice. */
export function billNow(context, { contractId, periodMonth = null }) {
  return context.database.runTransaction(async (handle) => {
    const contract = await loadContract(handle, contractId);
    const charges = await listUnbilledCharges(handle, context, contract);
    const charge = charges.find((candidate) => candidate.periodMonth === periodMonth);
    if (!charge) {
      throw new RuleError(`contract ${contractId} has no unbilled charge for periodMonth ${periodMonth}`, {
        userMessage: "There is nothing left to bill here.",
        code: "nothingToBill",
      });
    }
    const [invoiceId] = await invoiceCharges(handle, context, [{ contract, charge }], { isAutomatic: false });
    await transferVoidPayments(handle, await findInvoice(handle, invoiceId));
    return findInvoice(handle, invoiceId);
  });
}

export function setMonthWaived({ database }, { contractId, periodMonth, isWaived }) {
  return database.runTransaction(async (handle) => {
    const otherMonths = (await loadContract(handle, contractId)).waivedMonths.filter((month) => month !== periodMonth);
    const waivedMonths = isWaived ? [...otherMonths, periodMonth] : otherMonths;
    await contractsTable.update(handle, contractId, { waivedMonths });
  });
}
