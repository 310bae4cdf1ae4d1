import { formatMonth, toMonth } from "../../utils/dates";
import { buildContractWork } from "../invoices/invoiceWork";
import { buildMonthInvoiceLines, buildVisitInvoiceLines, sumContractLines } from "./contractLines";
import { sumCents } from "../../utils/money";

// A charge is what one invoice of a contract bills: { periodMonth, visits, amountCents }, before tax.
// `visits` is null for a month of a monthly contract. `periodMonth` is null for visits that are billed on request.

export function createMonthCharge(contract, periodMonth) {
  return { periodMonth, visits: null, amountCents: contract.amountCents };
}

export function createVisitsCharge(visits, periodMonth = null) {
  return { periodMonth, visits, amountCents: sumCents(visits, (visit) => sumContractLines(visit.lineItems)) };
}

/** Lists the charge of each of `months`, in ascending order. A visit goes on the first that is not before it. */
export function listChargesForMonths(contract, months, visitsToBill) {
  const charges = [];
  let remainingVisits = visitsToBill;
  for (const month of months) {
    const visits = remainingVisits.filter((visit) => toMonth(visit.date) <= month);
    const charge =
      contract.billing === "monthly" ? createMonthCharge(contract, month) : createVisitsCharge(visits, month);
    if (charge.amountCents === 0) continue;
    charges.push(charge);
    remainingVisits = remainingVisits.filter((visit) => toMonth(visit.date) > month);
  }
  return charges;
}

/** Returns the draft of the invoice that bills `charge`. */
export function buildChargeDraft(contract, { periodMonth, visits }, { isAutomatic }) {
  const { id: contractId, customerId, currency, taxes } = contract;
  const lineItems = visits ? buildVisitInvoiceLines(visits, currency) : buildMonthInvoiceLines(contract);
  const title = periodMonth ? `${contract.title}, ${formatMonth(periodMonth)}` : contract.title;
  const work = buildContractWork({ lineItems, taxes, currency });
  return { customerId, contractId, periodMonth, isAutomatic, title, currency, work };
}
