import { findInvoicedMonths } from "../../database/repositories/invoiceRepository";
import { findNeverInvoicedVisits } from "../../database/repositories/visitRepository";
import { visitsTable } from "../../database/tables";
import { buildChargeDraft, listChargesForMonths } from "../../domain/contracts/charges";
import { groupItems } from "../../utils/groupItems";
import { insertInvoices } from "../invoices/insertInvoice";

/** Issues an invoice for each `{ contract, charge }`, puts the charge's visits on it, and returns the invoice ids. */
export async function invoiceCharges(handle, context, contractCharges, { isAutomatic }) {
  const drafts = contractCharges.map(({ contract, charge }) => buildChargeDraft(contract, charge, { isAutomatic }));
  const invoiceIds = await insertInvoices(handle, context, drafts);
  const visitInvoiceIds = contractCharges.flatMap(({ charge }, index) =>
    (charge.visits ?? []).map((visit) => [visit.id, invoiceIds[index]]),
  );
  await visitsTable.updateColumn(handle, "invoiceId", visitInvoiceIds);
  return invoiceIds;
}

/**
 * Raises the automatic invoices of each `{ contract, months }`, except for a month that was waived or has had an
 * invoice, even a void one. All contracts are read and written together, in batches.
 */
export async function invoiceEndedMonths(handle, context, contractMonths) {
  const [firstMonth] = contractMonths.flatMap(({ months }) => months).sort();
  if (!firstMonth) return;
  const contractIds = contractMonths.map(({ contract }) => contract.id);
  const getContractId = (row) => row.contractId;
  const invoicesByContract = groupItems(await findInvoicedMonths(handle, contractIds, firstMonth), getContractId);
  const visitsByContract = groupItems(await findNeverInvoicedVisits(handle, contractIds), getContractId);

  const contractCharges = contractMonths.flatMap(({ contract, months }) => {
    const invoicedMonths = (invoicesByContract.get(contract.id) ?? []).map(({ periodMonth }) => periodMonth);
    const openMonths = months.filter(
      (month) => !invoicedMonths.includes(month) && !contract.waivedMonths.includes(month),
    );
    const charges = listChargesForMonths(contract, openMonths, visitsByContract.get(contract.id) ?? []);
    return charges.map((charge) => ({ contract, charge }));
  });
  await invoiceCharges(handle, context, contractCharges, { isAutomatic: true });
}
