import { findContractInvoicePeriods } from "../../database/repositories/invoiceRepository";
import { findUnbilledVisits } from "../../database/repositories/visitRepository";
import { visitsTable } from "../../database/tables";
import { buildMonthInvoiceLines, buildVisitInvoiceLines, sumContractLines } from "../../domain/contracts/contractLines";
import { formatMonth, toMonth } from "../../utils/dates";
import { insertContractInvoice } from "../invoices/insertInvoice";

/** Returns the invoice, or null if the lines come to zero. */
function issueContractInvoice(handle, context, contract, { lineItems, periodMonth, isAutomatic }) {
  if (sumContractLines(lineItems) === 0) return null;
  const { id: contractId, customerId, currency, taxes } = contract;
  const title = periodMonth ? `${contract.title}, ${formatMonth(periodMonth)}` : contract.title;
  const params = { contractId, customerId, currency, taxes, title, lineItems, periodMonth, isAutomatic };
  return insertContractInvoice(handle, context, params);
}

export function invoiceMonth(handle, context, contract, { periodMonth, isAutomatic }) {
  const lineItems = buildMonthInvoiceLines(contract);
  return issueContractInvoice(handle, context, contract, { lineItems, periodMonth, isAutomatic });
}

export async function invoiceVisits(handle, context, contract, { visits, periodMonth, isAutomatic }) {
  const lineItems = buildVisitInvoiceLines(visits, contract.currency);
  const invoice = await issueContractInvoice(handle, context, contract, { lineItems, periodMonth, isAutomatic });
  if (!invoice) return null;
  for (const visit of visits) await visitsTable.update(handle, visit.id, { invoiceId: invoice.id });
  return invoice;
}

/** Raises the automatic invoice of each month, unless the month was waived or has had an invoice, even a void one. */
export async function invoiceEndedMonths(handle, context, contract, months) {
  const invoicedMonths = (await findContractInvoicePeriods(handle, contract.id)).map(({ periodMonth }) => periodMonth);
  const settledMonths = new Set([...invoicedMonths, ...contract.waivedMonths]);
  for (const periodMonth of months.filter((month) => !settledMonths.has(month))) {
    if (contract.billing === "monthly") {
      await invoiceMonth(handle, context, contract, { periodMonth, isAutomatic: true });
    } else {
      const unbilledVisits = await findUnbilledVisits(handle, contract.id);
      // A visit with an invoiceId was released by a void, and waits for "Bill now".
      const visits = unbilledVisits.filter((visit) => visit.invoiceId === null && toMonth(visit.date) <= periodMonth);
      await invoiceVisits(handle, context, contract, { visits, periodMonth, isAutomatic: true });
    }
  }
}
